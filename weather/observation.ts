import * as v from 'valibot';

import { instant, maybePhenomenon, maybeWithin } from './fields';
import { LIMITS } from './limits';

export const ObservationSchema = v.object({
  stationId: v.string(),
  /** An estimate: the feed stamps the request, not the measurement. */
  measuredAt: instant,
  tempC: maybeWithin(LIMITS.airC),
  windMs: maybeWithin(LIMITS.windMs),
  gustMs: maybeWithin(LIMITS.windMs),
  windDirDeg: maybeWithin(LIMITS.degrees),
  humidityPct: maybeWithin(LIMITS.humidityPct),
  pressureHpa: maybeWithin(LIMITS.pressureHpa),
  visibilityKm: maybeWithin(LIMITS.visibilityKm),
  uvIndex: maybeWithin(LIMITS.uvIndex),
  phenomenon: maybePhenomenon,
  /** In the last hour. */
  precipMm: maybeWithin(LIMITS.precipMm),
  waterTempC: maybeWithin(LIMITS.waterC),
  fetchedAt: instant,
});

export type Observation = v.InferOutput<typeof ObservationSchema>;

/** The measured part of an observation. Any of it can be missing. */
export type Readings = Omit<Observation, 'stationId' | 'measuredAt' | 'fetchedAt'>;

export function hasReadings({
  stationId,
  measuredAt,
  fetchedAt,
  ...readings
}: Observation): boolean {
  return Object.values(readings).some((value) => value !== undefined);
}

/** The UV index when it is 1 or more, compared before rounding. */
export function notableUv({ uvIndex }: Readings): number | undefined {
  return uvIndex !== undefined && uvIndex >= 1 ? uvIndex : undefined;
}
