import { onlineManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { forecastQuery } from '@/storage/feeds/forecast';
import { observationsQuery } from '@/storage/feeds/observations';
import type { ForecastDay } from '@/weather/forecast';
import { isFarAhead, isOld } from '@/weather/freshness';
import type { Observation } from '@/weather/observation';

import { useMinute } from './useMinute';

export type Staleness = 'offline' | 'failed' | 'old' | 'ahead';

export interface Feed<Row> {
  /** The last good reply, however old. */
  rows: Row[] | undefined;
  /** There is nothing to show and the last attempt failed. */
  failed: boolean;
  /** Why the rows may not be current. */
  staleness: Staleness | undefined;
  /** Never rejects: a failure shows in the fields above. */
  refresh: () => Promise<unknown>;
}

/** The shell keeps the feeds fresh, so opening a screen does not ask a failing provider again. */
export const WATCH_ONLY = { refetchOnMount: false, retryOnMount: false };

const watchOnline = (notify: () => void): (() => void) => onlineManager.subscribe(notify);
const isOnline = (): boolean => onlineManager.isOnline();

/** `timeOf` gives the instant that the rows' age counts from, if they have one. */
export function useFeed<Row>(
  query: UseQueryResult<Row[]>,
  timeOf: (rows: Row[]) => string | undefined,
): Feed<Row> {
  const { data: rows, isError, refetch } = query;
  const online = useSyncExternalStore(watchOnline, isOnline);
  const now = useMinute();

  function staleness(): Staleness | undefined {
    if (!rows) return undefined;
    if (!online) return 'offline';
    if (isError) return 'failed';
    const time = timeOf(rows);
    if (!time || !isOld(time, now)) return undefined;
    return isFarAhead(time, now) ? 'ahead' : 'old';
  }

  return {
    rows,
    failed: isError && !rows,
    staleness: staleness(),
    refresh: () => refetch({ cancelRefetch: false }),
  };
}

export function useObservations(): Feed<Observation> {
  return useFeed(useQuery({ ...observationsQuery, ...WATCH_ONLY }), ([row]) => row?.measuredAt);
}

export function useForecast(): Feed<ForecastDay> {
  return useFeed(useQuery({ ...forecastQuery, ...WATCH_ONLY }), ([row]) => row?.fetchedAt);
}
