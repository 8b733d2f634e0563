import type { Locale } from '@/i18n';
import { ALERT_SETTINGS, type AlertKind } from '@/storage/settings';

import type { Channel } from './tray';

/** A channel has the name of its toggle in Settings. */
export function channelOf({ t }: Locale, kind: AlertKind): Channel {
  return { kind, name: t(`notifications.${ALERT_SETTINGS[kind]}`) };
}
