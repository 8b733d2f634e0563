import type { Locale } from '@/i18n';
import { formatDayName } from '@/i18n/dates';
import { formatTemperature, speakQuantity } from '@/i18n/numbers';
import type { HourlyPoint } from '@/weather/hourly';
import { readSymbol } from '@/weather/hourlySymbols';
import { inTallinn } from '@/weather/time';
import { precipitation, windSpeed } from '@/weather/units';

export function symbolName({ t }: Locale, code: string | undefined): string | undefined {
  const symbol = readSymbol(code);
  if (!symbol) return undefined;
  const weather = t(`hourly.symbols.${symbol.kind}`);
  return symbol.strength ? t(`hourly.${symbol.strength}`, { weather }) : weather;
}

/** "15:00" or "tomorrow 06:00" */
function speakTime(locale: Locale, time: string, now: number): string {
  const { date, clock } = inTallinn(time);
  if (date === inTallinn(now).date) return clock;
  return `${formatDayName(locale, date, now).toLowerCase()} ${clock}`;
}

/** One column as a phrase. What is missing is left out. */
export function speakHour(locale: Locale, point: HourlyPoint, now: number): string {
  const { t, windUnit } = locale;
  const { time, symbol, tempC, windMs, precipMm } = point;
  const fall = precipMm === undefined ? undefined : precipitation(precipMm);
  return [
    speakTime(locale, time, now),
    symbolName(locale, symbol),
    tempC !== undefined && formatTemperature(tempC),
    windMs !== undefined &&
      t('hourly.spoken.wind', { speed: speakQuantity(locale, windSpeed(windMs, windUnit)) }),
    fall &&
      (fall.amount > 0
        ? t('hourly.spoken.precipitation', { amount: speakQuantity(locale, fall) })
        : t('hourly.spoken.dry')),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The chart as a sentence: its extremes, in the order in which they come. */
export function speakChart(locale: Locale, points: HourlyPoint[], now: number): string {
  const { t } = locale;
  const known = points.flatMap(({ time, tempC }) => (tempC === undefined ? [] : { time, tempC }));
  if (known.length === 0) return t('common.noData');
  const coldest = known.reduce((best, next) => (next.tempC < best.tempC ? next : best));
  const warmest = known.reduce((best, next) => (next.tempC > best.tempC ? next : best));
  const [low, high] = [formatTemperature(coldest.tempC), formatTemperature(warmest.tempC)];
  if (low === high) return t('hourly.spoken.flat', { value: low });

  const course = known.indexOf(coldest) < known.indexOf(warmest) ? 'rising' : 'falling';
  return t(`hourly.spoken.${course}`, {
    low,
    high,
    lowAt: speakTime(locale, coldest.time, now),
    highAt: speakTime(locale, warmest.time, now),
  });
}
