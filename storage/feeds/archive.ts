import { onlineManager, queryOptions, skipToken } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import * as v from 'valibot';

import { sources } from '@/sources';
import { nearestHour, pastHours, utcDay } from '@/weather/comparisons';
import { numberWithin } from '@/weather/fields';
import { LIMITS } from '@/weather/limits';
import type { Observation } from '@/weather/observation';
import { findStation } from '@/weather/stations';

import { type CacheRules, someRows } from '../cacheRule';
import { favourites } from '../favourites';
import { queryClient } from '../queryClient';
import { mustWait } from './wait';

const ASK_AGAIN_MS = 30 * millisecondsInMinute;

/** What the archive has given for one station. */
const ExtractSchema = v.object({
  stationId: v.string(),
  /** The UTC day of the observation that it was last asked for, whatever came of that. */
  day: v.number(),
  askAgainAt: v.number(),
  /** By the full hour, in milliseconds. */
  temperatures: v.record(v.string(), numberWithin(LIMITS.airC)),
});

type Extract = v.InferOutput<typeof ExtractSchema>;

/** For watching. `completeArchive` fills it, as what to ask for depends on what is missing. */
export const archiveQuery = queryOptions<Extract[]>({ queryKey: ['archive'], queryFn: skipToken });

const extracts = (): Extract[] => queryClient.getQueryData(archiveQuery.queryKey) ?? [];

export function extractOf(stationId: string, all = extracts()): Extract | undefined {
  return all.find((extract) => extract.stationId === stationId);
}

/** Whether the archive has answered, or failed, for this observation's day. */
export function wasAsked(extract: Extract | undefined, measuredAt: string): boolean {
  return extract?.day === utcDay(nearestHour(measuredAt));
}

function isDue(stationId: string, measuredAt: string): boolean {
  if (!findStation(stationId)?.hasArchive) return false;
  const extract = extractOf(stationId);
  if (wasAsked(extract, measuredAt) && mustWait(extract?.askAgainAt, Date.now())) return false;
  const hours = Object.values(pastHours(measuredAt));
  return hours.some((hour) => extract?.temperatures[hour] === undefined);
}

/** The new rows over those already held, for the two days that the observation needs. */
function merged(
  stationId: string,
  rows: Observation[],
  measuredAt: string,
): Extract['temperatures'] {
  const days = Object.values(pastHours(measuredAt)).map(utcDay);
  const all = { ...extractOf(stationId)?.temperatures };
  for (const row of rows) {
    if (row.stationId === stationId) all[Date.parse(row.measuredAt)] = row.tempC!;
  }
  return Object.fromEntries(
    Object.entries(all).filter(([hour]) => days.includes(utcDay(Number(hour)))),
  );
}

async function askForMissing({ stationId, measuredAt }: Observation): Promise<void> {
  const wanted = new Set([stationId, ...favourites.get().map((favourite) => favourite.stationId)]);
  const due = [...wanted].filter((id) => isDue(id, measuredAt));
  if (due.length === 0) return;

  // A failure only leaves lines hidden.
  const rows = await sources.archive.fetch({ now: Date.now() }, due, measuredAt).catch(() => []);
  const day = utcDay(nearestHour(measuredAt));
  // An attempt without a network has cost the agency nothing.
  const askAgainAt = Date.now() + (onlineManager.isOnline() ? ASK_AGAIN_MS : 0);
  queryClient.setQueryData(archiveQuery.queryKey, [
    ...extracts().filter((extract) => !due.includes(extract.stationId)),
    ...due.map((id) => ({
      stationId: id,
      day,
      askAgainAt,
      temperatures: merged(id, rows, measuredAt),
    })),
  ]);
}

let lastRequest = Promise.resolve();

/** Asks, in one request, for what this station and the favourites lack. Never rejects. */
export function completeArchive(observation: Observation): Promise<void> {
  lastRequest = lastRequest.then(() => askForMissing(observation));
  return lastRequest;
}

export const archiveCache: CacheRules = { archive: { revive: someRows(ExtractSchema) } };
