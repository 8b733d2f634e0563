import * as v from 'valibot';

import { instant, maybeNumber, maybePhenomenon } from './fields';

export const ObservationSchema = v.object({
  stationId: v.string(),
  /** An estimate: the feed stamps the request, not the measurement. */
  measuredAt: instant,
  tempC: maybeNumber,
  windMs: maybeNumber,
  gustMs: maybeNumber,
  windDirDeg: maybeNumber,
  humidityPct: maybeNumber,
  pressureHpa: maybeNumber,
  visibilityKm: maybeNumber,
  uvIndex: maybeNumber,
  phenomenon: maybePhenomenon,
  /** In the last hour. */
  precipMm: maybeNumber,
  waterTempC: maybeNumber,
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
