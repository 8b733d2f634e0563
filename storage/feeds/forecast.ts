import { queryOptions } from '@tanstack/react-query';

import { sources } from '@/sources';
import { type ForecastDay, ForecastDaySchema, keepIssueTime } from '@/weather/forecast';

import { type CacheRules, someRows } from '../cacheRule';

export const forecastQuery = queryOptions({
  queryKey: ['forecast'],
  queryFn: async ({ client, queryKey }): Promise<ForecastDay[]> =>
    keepIssueTime(await sources.forecast.fetch({ now: Date.now() }), client.getQueryData(queryKey)),
});

export const forecastCache: CacheRules = { forecast: { revive: someRows(ForecastDaySchema) } };
