import { focusManager, type QueryState, type UseQueryOptions } from '@tanstack/react-query';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type * as v from 'valibot';

import { sources } from '@/sources';
import { validRows } from '@/weather/fields';
import { type HourlyForecast, HourlyForecastSchema } from '@/weather/hourly';
import type { Station } from '@/weather/stations';

import type { CacheRules } from '../cacheRule';
import { FAVOURITE_LIMIT } from '../favourites';
import { PauseSchema, unlessPaused } from './hourlyPause';
import { mustWait } from './wait';

const AFTER_FAILURE_MS = 2 * millisecondsInMinute;

interface Watched {
  state: QueryState<HourlyForecast>;
}

function untilNextLook({ state: { status, data, dataUpdatedAt } }: Watched): number {
  if (status === 'error' || !data) return AFTER_FAILURE_MS;
  return Math.max(0, data.expiresAt - dataUpdatedAt) + millisecondsInSecond;
}

function notJustFailed({ state }: Watched): boolean {
  return state.status !== 'error' || !mustWait(state.errorUpdatedAt + AFTER_FAILURE_MS, Date.now());
}

/**
 * For an open screen only: MET Norway forbids requests while the app is not in use. Whatever sets
 * the query off, a forecast that has not expired is its own answer.
 */
export function hourlyQuery(station: Station): UseQueryOptions<HourlyForecast> {
  return {
    queryKey: ['hourly', station.id],
    queryFn: ({ client, queryKey }) => {
      const now = Date.now();
      const held = client.getQueryData<HourlyForecast>(queryKey);
      if (held && mustWait(held.expiresAt, now)) return held;
      return unlessPaused(() => sources.hourly.fetch({ now }, station, held));
    },
    enabled: () => focusManager.isFocused(),
    staleTime: 0,
    refetchInterval: untilNextLook,
    refetchOnMount: (query) => notJustFailed(query) && 'always',
    retryOnMount: notJustFailed,
  };
}

const ifWhole = (schema: v.GenericSchema, stored: unknown): unknown =>
  validRows(schema, [stored])[0];

export const hourlyCache: CacheRules = {
  hourly: { revive: (stored) => ifWhole(HourlyForecastSchema, stored), keep: FAVOURITE_LIMIT },
  hourlyPause: { revive: (stored) => ifWhole(PauseSchema, stored) },
};
