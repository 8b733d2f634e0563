import type { HalfDay } from '@/weather/forecast';
import { isLimited, type Temperature } from '@/weather/forecastFacts';

import type { Locale } from '..';
import { formatTemperature, formatTemperatureRange } from '../numbers';
import { writeFigure, writeSpan } from './phrases';

/** The figure above a paragraph. An end that the feed lacks is a dash. */
export function writeHeadline({ minC, maxC }: HalfDay): string {
  if (minC !== undefined && maxC !== undefined) return formatTemperatureRange(minC, maxC);
  if (minC === undefined && maxC === undefined) return formatTemperature(undefined);
  return `${formatTemperature(minC)}…${formatTemperature(maxC)}`;
}

function writeValue(
  locale: Locale,
  { minC, maxC }: Temperature,
  withPlus: boolean,
): string | undefined {
  const format = (min: number, max: number): string => formatTemperatureRange(min, max, withPlus);
  if (minC === undefined || minC < (maxC ?? minC)) return writeSpan(locale, minC, maxC, format);
  const form = minC === maxC ? 'about' : 'downTo';
  return locale.t(`forecastText.temperature.${form}`, { value: format(minC, minC) });
}

function writeParts(locale: Locale, parts: Temperature[]): string {
  const withPlus = parts.some(({ minC, maxC }) => (minC ?? maxC ?? 0) < 0);
  return parts
    .flatMap((part, at) => {
      const value = writeValue(locale, part, withPlus);
      if (!value) return [];
      const figure = writeFigure(locale, value, part);
      // Two ranges with only a comma between them would run together.
      const abuts = at === 1 && !isLimited(parts[0]!) && value.includes('…');
      return abuts ? locale.t('forecastText.temperature.unlike', { figure }) : figure;
    })
    .join(', ');
}

/** The feed's range, split by area where the prose splits it. */
export function writeTemperature(
  locale: Locale,
  { minC, maxC, details }: HalfDay,
): string | undefined {
  const parts =
    writeParts(locale, details?.temperatures ?? []) ||
    writeSpan(locale, minC, maxC, formatTemperatureRange);
  return parts && locale.t('forecastText.temperature.sentence', { parts });
}
