import type { Locale } from '@/i18n';
import { formatMoment, formatTime } from '@/i18n/dates';
import { formatAmount, MISSING, unbroken } from '@/i18n/numbers';
import { type AirReading, type Pollutant, POLLUTANTS } from '@/weather/air';
import { inTallinn } from '@/weather/time';
import { round } from '@/weather/units';

import type { Pair } from '../now/pairs';

/** The same in every language. The typeface has no subscript digits. */
const SYMBOLS: Record<Pollutant, string> = { pm25: 'PM2.5', pm10: 'PM10', no2: 'NO2', o3: 'O3' };

export function listPollutants(pollutants: readonly Pollutant[]): string {
  return pollutants.map((pollutant) => SYMBOLS[pollutant]).join(', ');
}

export function pollutantPairs(
  locale: Locale,
  reading: AirReading | undefined,
  now: number,
): Pair[] {
  const { t } = locale;
  return POLLUTANTS.map((pollutant) => {
    const symbol = SYMBOLS[pollutant];
    const name = `${symbol} (${t(`air.pollutants.${pollutant}`)})`;
    const [value, time] = [reading?.[pollutant], reading?.times[pollutant]];
    if (value === undefined || !time) {
      return { label: symbol, value: MISSING, spoken: `${name} ${t('common.noData')}` };
    }

    const count = round(value, value < 10 ? 1 : 0);
    const amount = formatAmount(locale, count);
    const today = inTallinn(time).date === inTallinn(now).date;
    const measured = formatMoment(locale, 'measuredExactly', time, now);
    return {
      label: symbol + (today ? ' · ' : '\n') + formatTime(locale, time, now),
      value: amount,
      unit: unbroken(` ${t('air.unit')}`),
      spoken: `${name} ${t('air.spokenUnit', { count, amount })}. ${measured}`,
    };
  });
}
