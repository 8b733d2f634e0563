import * as v from 'valibot';

import { instant, maybeWithin } from './fields';
import { isWithin } from './freshness';
import { LIMITS } from './limits';

export const POLLUTANTS = ['pm25', 'pm10', 'no2', 'o3'] as const;
/** From best to worst. */
export const AIR_CLASSES = ['very_good', 'good', 'moderate', 'poor', 'very_poor'] as const;

export type Pollutant = (typeof POLLUTANTS)[number];
export type AirClass = (typeof AIR_CLASSES)[number];

export const AirReadingSchema = v.object({
  stationId: v.string(),
  /** The time of the newest value. */
  measuredAt: instant,
  ...v.entriesFromList(POLLUTANTS, maybeWithin(LIMITS.pollutantUgm3)),
  /** When each value was measured. */
  times: v.object(v.entriesFromList(POLLUTANTS, v.optional(instant))),
  indexClass: v.picklist(AIR_CLASSES),
});

export type AirReading = v.InferOutput<typeof AirReadingSchema>;

export interface Measurement {
  pollutant: Pollutant;
  /** In µg/m³. */
  value: number;
  measuredAt: string;
}

/** Where good, moderate, poor and very poor begin. The publisher's own, not the European index. */
const LOWER_BOUNDS: Record<Pollutant, number[]> = {
  pm25: [10, 15, 25, 50],
  pm10: [25, 50, 75, 100],
  no2: [50, 75, 150, 200],
  o3: [50, 75, 120, 180],
};

const FRESH_MINUTES = 180;

const isFresh = (measuredAt: string, at: number): boolean =>
  isWithin(FRESH_MINUTES, measuredAt, at);

const stepOf = ({ pollutant, value }: Measurement): number =>
  LOWER_BOUNDS[pollutant].filter((bound) => value >= bound).length;

/** From one measurement of each pollutant, and at least one. The worst recent one sets the class. */
export function airReading(stationId: string, measurements: Measurement[]): AirReading {
  const newest = Math.max(...measurements.map(({ measuredAt }) => Date.parse(measuredAt)));
  const recent = measurements.filter(({ measuredAt }) => isFresh(measuredAt, newest));
  return {
    stationId,
    measuredAt: new Date(newest).toISOString(),
    ...Object.fromEntries(measurements.map(({ pollutant, value }) => [pollutant, value])),
    times: Object.fromEntries(measurements.map((each) => [each.pollutant, each.measuredAt])),
    indexClass: AIR_CLASSES[Math.max(...recent.map(stepOf))]!,
  };
}

/** A reading more than three hours old says nothing about the air now. */
export function currentClass(reading: AirReading, now: number): AirClass | undefined {
  return isFresh(reading.measuredAt, now) ? reading.indexClass : undefined;
}

/** Whether a pollutant had a say in the reading's class. */
export function isCounted({ times, measuredAt }: AirReading, pollutant: Pollutant): boolean {
  const time = times[pollutant];
  return time !== undefined && isFresh(time, Date.parse(measuredAt));
}

/** The hazard level of a class that calls for care. */
export const AIR_HAZARDS: Partial<Record<AirClass, 2 | 3>> = { poor: 2, very_poor: 3 };
