import { type QueryCacheNotifyEvent, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { hourlyQuery } from '@/storage/feeds/hourly';
import { queryClient } from '@/storage/queryClient';
import type { HourlyForecast } from '@/weather/hourly';
import type { Station } from '@/weather/stations';

/** A pull on Forecast fetches the agency's text, and gives failed hours another try with it. */
function retryWithForecast(event: QueryCacheNotifyEvent): void {
  const starts = event.type === 'updated' && event.action.type === 'fetch';
  if (!starts || event.query.queryKey[0] !== 'forecast') return;
  void queryClient.refetchQueries(
    { queryKey: ['hourly'], type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );
}

/** A tab stays mounted when it is left, so the query is watched only while the screen is open. */
export function useHourly(station: Station): UseQueryResult<HourlyForecast> {
  useEffect(() => queryClient.getQueryCache().subscribe(retryWithForecast), []);
  return useQuery({ ...hourlyQuery(station), subscribed: useIsFocused() });
}
