import type { Limits } from '@/weather/limits';
import { findPhenomenon, type Phenomenon } from '@/weather/phenomena';

import type { ReadOptions } from '../source';
import type { Fields } from './xml';

const DECIMAL = /^[-+−]?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;

/** Missing when the text is empty, is not a decimal number or is outside the limits. */
export function readNumber(text: string | undefined, limits: Limits): number | undefined {
  if (text === undefined || !DECIMAL.test(text)) return undefined;
  // Adding zero turns the feed's "-0.0" into a plain zero.
  const value = Number(text.replace(',', '.').replace('−', '-')) + 0;
  return value >= limits[0] && value <= limits[1] ? value : undefined;
}

export function readPhenomenon(fields: Fields, { onUnknown }: ReadOptions): Phenomenon | undefined {
  const code = fields.get('phenomenon');
  if (!code) return undefined;
  const phenomenon = findPhenomenon(code);
  if (!phenomenon) onUnknown?.('phenomenon', code);
  return phenomenon;
}

/** The lowest and highest of the values that are known. */
export function extremes(values: (number | undefined)[]): { min?: number; max?: number } {
  const known = values.filter((value) => value !== undefined);
  if (known.length === 0) return {};
  // Spreading a long list into Math.min would overflow the stack.
  return {
    min: known.reduce((a, b) => Math.min(a, b)),
    max: known.reduce((a, b) => Math.max(a, b)),
  };
}
