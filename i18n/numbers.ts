import { type Quantity, round } from '@/weather/units';

import type { Locale } from '.';

export const MISSING = '—';

const NO_BREAK_SPACE = '\u00a0';

/** Keeps a number and its unit, or a short phrase, on one line. */
export function unbroken(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

function localDigits({ language }: Locale, digits: string): string {
  return digits.replace('-', '−').replace('.', language === 'en' ? '.' : ',');
}

export function formatAmount(locale: Locale, amount: number): string {
  return localDigits(locale, String(amount));
}

/** "−3.4", and "0.0" where toFixed alone would give "-0.0". */
export function formatTenths(locale: Locale, value: number): string {
  return localDigits(locale, round(value, 1).toFixed(1));
}

function wholeDegrees(tempC: number, withPlus: boolean): string {
  const whole = round(tempC);
  if (whole < 0) return `−${-whole}`;
  return whole > 0 && withPlus ? `+${whole}` : `${whole}`;
}

export function formatTemperature(tempC: number | undefined, withPlus = false): string {
  return tempC === undefined ? MISSING : `${wholeDegrees(tempC, withPlus)}°`;
}

/** "12…18°" or "−2…+6°": the plus is written where there is frost to tell it from. */
export function formatTemperatureRange(
  minC: number,
  maxC: number,
  withPlus = round(minC) < 0,
): string {
  const top = formatTemperature(maxC, withPlus);
  return round(minC) === round(maxC) ? top : `${wholeDegrees(minC, withPlus)}…${top}`;
}

export function formatQuantity(locale: Locale, { amount, unit }: Quantity): string {
  return unbroken(`${formatAmount(locale, amount)} ${locale.t(`units.${unit}`)}`);
}

export function formatQuantityRange(locale: Locale, low: Quantity, high: Quantity): string {
  const top = formatQuantity(locale, high);
  return low.amount === high.amount ? top : `${formatAmount(locale, low.amount)}–${top}`;
}

/** "5 metres per second", for a screen reader. */
export function speakQuantity(locale: Locale, { amount, unit }: Quantity): string {
  return locale.t(`spokenUnits.${unit}`, { count: amount, amount: formatAmount(locale, amount) });
}
