import type { FetchQueryOptions } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { FeedError } from '@/sources/feedError';
import { favourites } from '@/storage/favourites';
import { airQuery } from '@/storage/feeds/air';
import { forecastQuery } from '@/storage/feeds/forecast';
import { observationsQuery } from '@/storage/feeds/observations';
import { roadQuery } from '@/storage/feeds/road';
import { warningsQuery } from '@/storage/feeds/warnings';
import { homeStations } from '@/storage/homeStations';
import { queryClient } from '@/storage/queryClient';
import { settings } from '@/storage/settings';
import { RUN_SOURCES, type RunSource, type SourceNote, type WorkNote } from '@/storage/workLog';
import { widgetNeeds } from '@/widgets';

import { homeRoadReading } from './readStored';
import { enabledRules } from './rules';

/** The screens ask this often by themselves. */
const RECENT_MS = 10 * millisecondsInMinute;
const LONGEST_ROAD_WORD = 60;

interface Options {
  now: number;
  /** Takes a recent answer, or a recent failure, in place of asking again. */
  reuse: boolean;
}

async function neededSources(now: number): Promise<RunSource[]> {
  const chosen = settings.get();
  const needed = new Set([
    ...(favourites.get().length > 0 ? ['observations'] : []),
    ...enabledRules(chosen).flatMap((rule) => rule.needs(chosen, now)),
    ...(await widgetNeeds().catch(() => [])),
  ]);
  const { nearestRoadId, nearestAirId } = homeStations();
  if (!nearestRoadId) needed.delete('road');
  if (!nearestAirId) needed.delete('air');
  return RUN_SOURCES.filter((source) => needed.has(source));
}

async function update<Data>(
  query: FetchQueryOptions<Data, Error, Data, string[]>,
  { now, reuse }: Options,
): Promise<void> {
  const { queryKey } = query;
  const state = queryClient.getQueryState(queryKey);
  if (reuse && state?.fetchStatus === 'idle') {
    const isRecent = (time: number): boolean => Math.abs(now - time) < RECENT_MS;
    if (state.error && isRecent(state.errorUpdatedAt)) throw state.error;
    if (!state.isInvalidated && isRecent(state.dataUpdatedAt)) return;
  }
  // A stale time of zero would not do: after the clock is set back, stored data looks new.
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  await queryClient.fetchQuery(query);
}

function failureOf(error: unknown): Omit<SourceNote, 'source'> {
  return error instanceof FeedError
    ? { failure: error.kind, status: error.status }
    : { failure: 'malformed' };
}

/** Fetches, side by side, what the favourites, the enabled alerts and the placed widgets need. */
export async function updateSources(
  options: Options,
): Promise<Pick<WorkNote, 'sources' | 'unknownRoadWord'>> {
  const updates: Record<RunSource, () => Promise<void>> = {
    observations: () => update(observationsQuery, options),
    forecast: () => update(forecastQuery, options),
    warnings: () => update(warningsQuery, options),
    road: () => update(roadQuery, options),
    air: () => update(airQuery(homeStations().nearestAirId!), options),
  };
  const needed = await neededSources(options.now);
  const sources = await Promise.all(
    needed.map(async (source) => ({ source, ...(await updates[source]().catch(failureOf)) })),
  );
  const word = needed.includes('road') ? homeRoadReading()?.unfamiliarStatus : undefined;
  return { sources, unknownRoadWord: word?.slice(0, LONGEST_ROAD_WORD) };
}
