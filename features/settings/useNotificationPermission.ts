import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { rebook } from '@/background';
import { channelOf } from '@/background/channels';
import { tray } from '@/background/systemTray';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/i18n';
import { ALERT_KINDS, type AlertKind } from '@/storage/settings';

interface Permission {
  /** The kinds that the system would not show. */
  blocked: AlertKind[];
  ask: (kind: AlertKind) => Promise<void>;
}

async function findBlocked(locale: Locale): Promise<AlertKind[]> {
  const allowed = await Promise.all(
    ALERT_KINDS.map((kind) => tray.allows(channelOf(locale, kind)).catch(() => false)),
  );
  return ALERT_KINDS.filter((_, index) => !allowed[index]);
}

/** Looks again on each return to the app, as the user may have been to the system's settings. */
export function useNotificationPermission(): Permission {
  const locale = useLocale();
  const [blocked, setBlocked] = useState<AlertKind[]>([]);

  useEffect(() => {
    const look = (): void => void findBlocked(locale).then(setBlocked);
    look();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => listener.remove();
  }, [locale]);

  async function ask(kind: AlertKind): Promise<void> {
    setBlocked([]);
    await tray.ask(channelOf(locale, kind)).catch(() => undefined);
    setBlocked(await findBlocked(locale));
    // Nothing could be booked while the prompt was up.
    await rebook();
  }

  return { blocked, ask };
}
