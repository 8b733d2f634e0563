import { tray } from '@/background/systemTray';
import { localeFor } from '@/i18n';
import { openStorage } from '@/storage';
import { cacheWritten } from '@/storage/cache';
import { observationsQuery } from '@/storage/feeds/observations';
import { recordHistory } from '@/storage/history';
import { queryClient } from '@/storage/queryClient';
import { ALERT_KINDS, settings } from '@/storage/settings';
import { logWork, type Trigger, type WorkEntry } from '@/storage/workLog';
import { updateWidgets } from '@/widgets';

import { type AlertMeans, applyRules } from './alerts';
import { channelOf } from './channels';
import { updateSources } from './feeds';
import { openNotifier } from './notifier';
import { readStored } from './readStored';
import { run } from './run';

const clock = (): number => Date.now();

const alertMeans: AlertMeans = {
  clock,
  read: () => readStored(),
  openNotifier() {
    const locale = localeFor(settings.get());
    const channels = ALERT_KINDS.map((kind) => channelOf(locale, kind));
    return openNotifier(tray, channels, clock);
  },
};

/** The run, on the device's clock, sources, storage and notifications. Never rejects. */
export function refresh(trigger: Trigger): Promise<WorkEntry> {
  return run(trigger, {
    ...alertMeans,
    openStorage,
    updateSources: () => updateSources({ now: clock(), reuse: trigger === 'app' }),
    publish: () =>
      Promise.all([
        cacheWritten(),
        recordHistory(queryClient.getQueryData(observationsQuery.queryKey) ?? []),
        updateWidgets(),
      ]),
    log: logWork,
  });
}

/** Brings the bookings into line with the settings. Fetches and sends nothing; never rejects. */
export async function rebook(): Promise<void> {
  await applyRules(alertMeans, 'bookOnly').catch(() => undefined);
}
