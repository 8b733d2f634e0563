import { queryOptions } from '@tanstack/react-query';

import { sources } from '@/sources';
import { type Warning, WarningSchema, withOwnFields } from '@/weather/warning';

import { type CacheRules, someRows } from '../cacheRule';
import { notificationLog } from '../notificationLog';

function notifiedIds(): string[] {
  return notificationLog
    .get()
    .filter(({ kind, state }) => kind === 'warning' && state === 'sent')
    .map(({ key }) => key);
}

export const warningsQuery = queryOptions({
  queryKey: ['warnings'],
  queryFn: async ({ client, queryKey }): Promise<Warning[]> =>
    withOwnFields(
      await sources.warnings.fetch({ now: Date.now() }),
      client.getQueryData(queryKey) ?? [],
      notifiedIds(),
    ),
});

export const warningsCache: CacheRules = {
  warnings: {
    // A list that was stored empty is a true answer. One that damage has emptied is not.
    revive: (stored) =>
      Array.isArray(stored) && stored.length === 0 ? stored : someRows(WarningSchema)(stored),
  },
};
