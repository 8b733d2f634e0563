import { ageInMinutes, isFarAhead } from '@/weather/freshness';
import { inTallinn, middayOf, shiftDate } from '@/weather/time';

import type { Locale } from '.';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const MONTHS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

export function weekdayOf(date: string): (typeof WEEKDAYS)[number] {
  return WEEKDAYS[middayOf(date).getUTCDay()]!;
}

function partsOf({ t }: Locale, date: string): { weekday: string; day: number; month: string } {
  const midday = middayOf(date);
  return {
    weekday: t(`weekdays.${weekdayOf(date)}`),
    day: midday.getUTCDate(),
    month: t(`months.${MONTHS[midday.getUTCMonth()]!}`),
  };
}

/** "Thu 7 Jan" */
export function formatDate(locale: Locale, date: string): string {
  return locale.t('time.date', partsOf(locale, date));
}

/** "Today", "Tomorrow" or "Sat 9" */
export function formatDayName(locale: Locale, date: string, now: number): string {
  const today = inTallinn(now).date;
  if (date === today) return locale.t('time.today');
  if (date === shiftDate(today, 1)) return locale.t('time.tomorrow');
  return locale.t('time.day', partsOf(locale, date));
}

/** "Thu 7 Jan, 14:20" */
export function formatDateTime(locale: Locale, instant: string | number): string {
  const { date, clock } = inTallinn(instant);
  return locale.t('time.dateAndClock', { clock, date: formatDate(locale, date) });
}

/** "14:20" today, and "Thu 7 Jan, 14:20" on any other day. */
export function formatTime(locale: Locale, instant: string | number, now: number): string {
  const { date, clock } = inTallinn(instant);
  return date === inTallinn(now).date ? clock : formatDateTime(locale, instant);
}

/**
 * When something happened: `measured` is an estimate ("about 14:20") and `measuredExactly` is not.
 * A time that is not today carries its day.
 */
export function formatMoment(
  locale: Locale,
  event: 'measured' | 'measuredExactly' | 'received' | 'checked',
  instant: string,
  now: number,
): string {
  const { date, clock } = inTallinn(instant);
  return date === inTallinn(now).date
    ? locale.t(`time.${event}Today`, { clock })
    : locale.t(`time.${event}On`, { clock, date: formatDate(locale, date) });
}

export function formatAge({ t }: Locale, instant: string, now: number): string {
  if (isFarAhead(instant, now)) return t('time.ahead');
  const minutes = ageInMinutes(instant, now);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) return t('time.justNow');
  if (hours < 2) return t('time.minutesAgo', { minutes });
  if (hours < 48) return t('time.hoursAgo', { hours });
  return t('time.daysAgo', { count: Math.floor(hours / 24) });
}

export function formatDuration({ t }: Locale, minutes: number): string {
  return t('time.duration', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export function speakDuration({ t }: Locale, minutes: number): string {
  return `${t('time.hours', { count: Math.floor(minutes / 60) })} ${t('time.minutes', { count: minutes % 60 })}`;
}
