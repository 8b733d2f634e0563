import * as v from 'valibot';

import {
  airReading,
  type AirReading,
  type Measurement,
  type Pollutant,
  POLLUTANTS,
} from '@/weather/air';
import { validRows } from '@/weather/fields';
import { LIMITS } from '@/weather/limits';
import { fromTallinn } from '@/weather/time';

import { FeedError } from '../feedError';
import { parseJson } from '../json';
import { jsonField, jsonNumber } from '../jsonFields';
import { limited } from '../rowLimit';
import type { ReadOptions } from '../source';

export const INDICATORS: Record<Pollutant, number> = { pm25: 23, pm10: 21, no2: 3, o3: 6 };

const id = v.nonOptional(jsonNumber([0, Number.MAX_SAFE_INTEGER]));
const wallTime = jsonField((text) => {
  const time = fromTallinn(text.slice(0, 10), text.slice(11));
  return time >= LIMITS.epochMs[0] ? time : undefined;
});

const RowSchema = v.object({
  id: v.optional(v.unknown()),
  station: id,
  indicator: id,
  measured: v.nonOptional(wallTime),
  value: jsonNumber(LIMITS.pollutantUgm3),
});

export type StationMeasurement = Measurement & { stationId: string };

/** The rows that have a value of one of the four pollutants, and do not lie in the future. */
export function readMeasurements(reply: string, options: ReadOptions): StationMeasurement[] {
  const what = 'a list of air measurements';
  const list = parseJson(v.array(v.unknown()), reply, what);
  const rows = validRows(RowSchema, limited(list));
  if (rows.length === 0 && list.length > 0) {
    throw new FeedError('malformed', `the reply is not ${what} with stations and valid times`);
  }
  // Averaged replies have these, along with zeros as padding and gases in another unit.
  if (rows.some((row) => row.id === null)) options.onUnknown?.('row id', 'null');
  const unpadded = rows.filter((row) => row.id !== null || row.value !== 0);

  return unpadded.flatMap(({ station, indicator, measured, value }) => {
    const pollutant = POLLUTANTS.find((candidate) => INDICATORS[candidate] === indicator);
    if (!pollutant || value === undefined || measured > options.now) return [];
    return {
      stationId: String(station),
      pollutant,
      // A little below zero is the instrument's noise.
      value: Math.max(0, value),
      measuredAt: new Date(measured).toISOString(),
    };
  });
}

/** Each station's newest values. Of two with one time, as when the clocks go back, the later row. */
export function newestReadings(measurements: StationMeasurement[]): AirReading[] {
  const byStation = new Map<string, Partial<Record<Pollutant, Measurement>>>();
  for (const measurement of measurements) {
    const { stationId, pollutant, measuredAt } = measurement;
    const newest = byStation.get(stationId) ?? {};
    if (measuredAt >= (newest[pollutant]?.measuredAt ?? '')) newest[pollutant] = measurement;
    byStation.set(stationId, newest);
  }
  return [...byStation].map(([stationId, newest]) =>
    airReading(
      stationId,
      POLLUTANTS.flatMap((pollutant) => newest[pollutant] ?? []),
    ),
  );
}

export function parseAirReadings(reply: string, options: ReadOptions): AirReading[] {
  return newestReadings(readMeasurements(reply, options));
}
