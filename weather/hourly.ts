import { millisecondsInHour } from 'date-fns/constants';
import * as v from 'valibot';

import { instant, maybeWithin, validRows } from './fields';
import { LIMITS } from './limits';

const HOURS_SHOWN = 24;

const HourlyPointSchema = v.object({
  time: instant,
  tempC: maybeWithin(LIMITS.airC),
  windMs: maybeWithin(LIMITS.windMs),
  /** MET Norway's code. Like `precipMm`, it is for the hour that starts at `time`. */
  symbol: v.optional(v.string()),
  precipMm: maybeWithin(LIMITS.precipMm),
});

export const HourlyForecastSchema = v.object({
  /** Over two days of them, so that a day-old forecast still fills the strip. */
  points: v.pipe(
    v.unknown(),
    v.transform((rows) => validRows(HourlyPointSchema, rows)),
    v.nonEmpty(),
  ),
  /** When the provider made the forecast, which can be hours before it is fetched. */
  updatedAt: v.optional(instant),
  /** By the device's clock: the provider must not be asked again before this. */
  expiresAt: v.number(),
  lastModified: v.optional(v.string()),
  /** The provider has announced the end of this version of its service. */
  deprecated: v.boolean(),
});

export type HourlyPoint = v.InferOutput<typeof HourlyPointSchema>;
export type HourlyForecast = v.InferOutput<typeof HourlyForecastSchema>;

export function startOfHour(time: number): number {
  return time - (time % millisecondsInHour);
}

/** The hour under way and those after it. */
export function nextHours(points: HourlyPoint[], now: number): HourlyPoint[] {
  return points.filter(({ time }) => Date.parse(time) >= startOfHour(now)).slice(0, HOURS_SHOWN);
}

/** The same hours with no values, for the layout while the first forecast loads. */
export function blankHours(now: number): HourlyPoint[] {
  return Array.from({ length: HOURS_SHOWN }, (_, ahead) => ({
    time: new Date(startOfHour(now) + ahead * millisecondsInHour).toISOString(),
  }));
}
