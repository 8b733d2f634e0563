import { queryOptions } from '@tanstack/react-query';

import { sources } from '@/sources';
import { keepOwnFields, type Warning, WarningSchema } from '@/weather/warning';

import { type CacheRules, someRows } from '../cacheRule';

export const warningsQuery = queryOptions({
  queryKey: ['warnings'],
  queryFn: async ({ client, queryKey }): Promise<Warning[]> =>
    keepOwnFields(await sources.warnings.fetch({ now: Date.now() }), client.getQueryData(queryKey)),
});

export const warningsCache: CacheRules = {
  warnings: {
    // A list that was stored empty is a true answer. One that damage has emptied is not.
    revive: (stored) =>
      Array.isArray(stored) && stored.length === 0 ? stored : someRows(WarningSchema)(stored),
  },
};
