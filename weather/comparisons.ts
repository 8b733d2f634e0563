import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { normTempC } from './norms';
import type { Observation } from './observation';
import { round } from './units';

const PAST_BASES = ['yesterday', 'yearAgo'] as const;
export const BASES = [...PAST_BASES, 'norm'] as const;

type PastBasis = (typeof PAST_BASES)[number];
/** What the temperature is compared with. */
export type Basis = (typeof BASES)[number];

export type PastTemperature = Required<Pick<Observation, 'stationId' | 'measuredAt' | 'tempC'>>;

/** What is known of one station's past. */
export interface Past {
  /** The agency's temperatures, by the full hour in milliseconds. */
  archived: Record<string, number>;
  stored: PastTemperature[];
}

export interface Difference {
  verdict: 'warmer' | 'colder' | 'same';
  /** Rounded to tenths, with no sign. */
  degrees: number;
}

const SAME_WITHIN_C = 1;
const TOLERANCE_MS = millisecondsInHour / 2;

/** Days since 1970. Both the archive and the stored history go by the UTC day. */
export function utcDay(time: number): number {
  return Math.floor(time / millisecondsInDay);
}

/** Exactly half past rounds down. */
export function nearestHour(measuredAt: string): number {
  return Math.ceil(Date.parse(measuredAt) / millisecondsInHour - 0.5) * millisecondsInHour;
}

/** The full hours to compare with. They are reckoned in UTC, so a clock change keeps the sun's hour. */
export function pastHours(measuredAt: string): Record<PastBasis, number> {
  const hour = new Date(nearestHour(measuredAt));
  const [month, day] = [hour.getUTCMonth(), hour.getUTCDate()];
  const leapDay = month === 1 && day === 29;
  return {
    yesterday: hour.getTime() - millisecondsInDay,
    yearAgo: Date.UTC(hour.getUTCFullYear() - 1, month, leapDay ? 28 : day, hour.getUTCHours()),
  };
}

function pastMoment(measuredAt: string, basis: PastBasis): number {
  return pastHours(measuredAt)[basis] + Date.parse(measuredAt) - nearestHour(measuredAt);
}

/** The first and last times at which a stored reading counts, for each past basis. */
export function pastWindows(measuredAt: string): number[] {
  return PAST_BASES.map((basis) => pastMoment(measuredAt, basis)).flatMap((moment) => [
    moment - TOLERANCE_MS,
    moment + TOLERANCE_MS,
  ]);
}

/** The reading closest to the moment. The archive's wins a tie, as the agency has checked it. */
function pastTempC(measuredAt: string, basis: PastBasis, past: Past): number | undefined {
  const hour = pastHours(measuredAt)[basis];
  const moment = pastMoment(measuredAt, basis);
  let tempC = past.archived[hour];
  let closest = tempC === undefined ? Infinity : Math.abs(hour - moment);
  for (const reading of past.stored) {
    const gap = Math.abs(Date.parse(reading.measuredAt) - moment);
    if (gap <= TOLERANCE_MS && gap < closest) [tempC, closest] = [reading.tempC, gap];
  }
  return tempC;
}

/** Undefined where there is no true value to compare with. */
export function compare(
  { stationId, measuredAt, tempC }: Observation,
  basis: Basis,
  past: Past,
): Difference | undefined {
  const thenC =
    basis === 'norm'
      ? normTempC(stationId, nearestHour(measuredAt))
      : pastTempC(measuredAt, basis, past);
  if (tempC === undefined || thenC === undefined) return undefined;
  // Rounded first: 2.2 − 1.2 is a little over 1 in binary.
  const degrees = round(Math.abs(tempC - thenC), 1);
  if (degrees <= SAME_WITHIN_C) return { verdict: 'same', degrees };
  return { verdict: tempC > thenC ? 'warmer' : 'colder', degrees };
}
