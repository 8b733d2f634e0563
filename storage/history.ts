import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import * as v from 'valibot';

import { type PastTemperature, utcDay } from '@/weather/comparisons';
import { isFarAhead } from '@/weather/freshness';
import { numberWithin } from '@/weather/fields';
import { LIMITS } from '@/weather/limits';
import type { Observation } from '@/weather/observation';
import { round } from '@/weather/units';

import { favourites, isFavourite } from './favourites';
import { pack, unpack } from './format';

/**
 * Each UTC day is a value of its own, at most 9 kB for ten stations, so a write stays small.
 * The keys form a ring: a new day takes the place of the one this many days before it.
 */
const HISTORY_DAYS = 370;

const SheetSchema = v.object({
  /** Days since 1970. */
  day: v.number(),
  stations: v.array(v.string()),
  /** By minute of the day: tenths of a degree, in the order of `stations`. */
  rows: v.record(
    v.pipe(v.string(), v.regex(/^\d{1,4}$/)),
    v.fallback(v.array(v.nullable(v.number())), () => []),
  ),
});

const TemperatureSchema = numberWithin(LIMITS.airC);

type Sheet = v.InferOutput<typeof SheetSchema>;

const keyOf = (day: number): string => `selge.history.${day % HISTORY_DAYS}`;

async function readSheet(day: number): Promise<Sheet> {
  const stored = v.safeParse(SheetSchema, unpack(await AsyncStorage.getItem(keyOf(day))));
  return stored.success && stored.output.day === day
    ? stored.output
    : { day, stations: [], rows: {} };
}

async function addToSheet(day: number, observations: Observation[]): Promise<void> {
  const sheet = await readSheet(day);
  const before = pack(sheet);
  for (const { stationId, measuredAt, tempC } of observations) {
    const time = Date.parse(measuredAt);
    if (tempC === undefined || utcDay(time) !== day) continue;
    if (!sheet.stations.includes(stationId)) sheet.stations.push(stationId);
    const row = (sheet.rows[Math.floor((time % millisecondsInDay) / millisecondsInMinute)] ??= []);
    row[sheet.stations.indexOf(stationId)] = round(tempC * 10);
  }
  const after = pack(sheet);
  if (after !== before) await AsyncStorage.setItem(keyOf(day), after);
}

async function recordFavourites(observations: Observation[]): Promise<void> {
  await favourites.load();
  // In the ring, a day that has not come would take the place of one that is still needed.
  const wanted = observations.filter(
    ({ stationId, measuredAt }) => isFavourite(stationId) && !isFarAhead(measuredAt, Date.now()),
  );
  for (const day of new Set(wanted.map(({ measuredAt }) => utcDay(Date.parse(measuredAt))))) {
    await addToSheet(day, wanted);
  }
}

let lastRecord = Promise.resolve();

/** Keeps the favourites' temperatures. Never rejects: a storage fault costs only this reading. */
export function recordHistory(observations: Observation[]): Promise<void> {
  lastRecord = lastRecord.then(() => recordFavourites(observations)).catch(() => undefined);
  return lastRecord;
}

/** A station's readings on the UTC days of the given times. Rejects when storage cannot be read. */
export async function readHistory(stationId: string, times: number[]): Promise<PastTemperature[]> {
  const sheets = await Promise.all([...new Set(times.map(utcDay))].map(readSheet));
  return sheets.flatMap(({ day, stations, rows }) =>
    Object.entries(rows).flatMap(([minute, row]) => {
      const tenths = row[stations.indexOf(stationId)];
      if (typeof tenths !== 'number' || !v.is(TemperatureSchema, tenths / 10)) return [];
      const time = day * millisecondsInDay + Number(minute) * millisecondsInMinute;
      return { stationId, measuredAt: new Date(time).toISOString(), tempC: tenths / 10 };
    }),
  );
}
