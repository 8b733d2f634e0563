import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { type Language, LANGUAGES } from '@/i18n/languages';
import { sources } from '@/sources';
import {
  type ForecastDay,
  ForecastDaySchema,
  keepIssueTime,
  type Wording,
  WordingSchema,
} from '@/weather/forecast';

import { type CacheRules, someRows } from '../cacheRule';

export const forecastQuery = queryOptions({
  queryKey: ['forecast'],
  queryFn: async ({ client, queryKey }): Promise<ForecastDay[]> =>
    keepIssueTime(await sources.forecast.fetch({ now: Date.now() }), client.getQueryData(queryKey)),
});

/** The agency's own text. The English one needs no request: it comes with the forecast. */
export function wordingQuery(language: Language): UseQueryOptions<Wording[]> {
  return {
    queryKey: ['wording', language],
    queryFn: () => sources.forecast.fetchWording({ now: Date.now() }, language),
  };
}

export const forecastCache: CacheRules = {
  forecast: { revive: someRows(ForecastDaySchema) },
  wording: { revive: someRows(WordingSchema), keep: LANGUAGES.length },
};
