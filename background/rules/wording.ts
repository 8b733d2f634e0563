import type { Locale } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { inTallinn } from '@/weather/time';

/** A sentence that dates the data. It carries the day unless it is shown on that same day. */
export function dataTime(
  locale: Locale,
  data: 'forecast' | 'warnings' | 'reading',
  instant: string,
  shownAt: number,
): string {
  const { date, clock } = inTallinn(instant);
  const when =
    date === inTallinn(shownAt).date
      ? locale.t('alerts.when.today', { clock })
      : locale.t('alerts.when.dated', { clock, date: formatDate(locale, date) });
  return locale.t(`alerts.dataTime.${data}`, { when });
}

export function lines(...texts: (string | false | undefined)[]): string {
  return texts.filter(Boolean).join('\n');
}
