import { onlineManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { forecastQuery, observationsQuery } from '@/storage/queries';
import type { ForecastDay } from '@/weather/forecast';
import { isOld } from '@/weather/freshness';
import type { Observation } from '@/weather/observation';

import { useMinute } from './useMinute';

export type Staleness = 'offline' | 'failed' | 'old';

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
const WATCH_ONLY = { refetchOnMount: false, retryOnMount: false };

const watchOnline = (notify: () => void): (() => void) => onlineManager.subscribe(notify);
const isOnline = (): boolean => onlineManager.isOnline();

function useFeed<Row>(query: UseQueryResult<Row[]>, timeOf: (row: Row) => string): Feed<Row> {
  const { data: rows, isError, refetch } = query;
  const online = useSyncExternalStore(watchOnline, isOnline);
  const now = useMinute();

  function staleness(): Staleness | undefined {
    if (!rows?.[0]) return undefined;
    if (!online) return 'offline';
    if (isError) return 'failed';
    return isOld(timeOf(rows[0]), now) ? 'old' : undefined;
  }

  return {
    rows,
    failed: isError && !rows,
    staleness: staleness(),
    refresh: () => refetch({ cancelRefetch: false }),
  };
}

export function useObservations(): Feed<Observation> {
  return useFeed(useQuery({ ...observationsQuery, ...WATCH_ONLY }), (row) => row.measuredAt);
}

export function useForecast(): Feed<ForecastDay> {
  return useFeed(useQuery({ ...forecastQuery, ...WATCH_ONLY }), (row) => row.fetchedAt);
}
