import { queryOptions, skipToken } from '@tanstack/react-query';

import { sources } from '@/sources';
import { type Area, type Warning, WarningSchema, withOwnFields } from '@/weather/warning';

import { type CacheRules, someRows } from '../cacheRule';
import { notificationLog } from '../notificationLog';

function notifiedIds(): string[] {
  return notificationLog
    .get()
    .filter(({ kind, state }) => kind === 'warning' && state === 'sent')
    .map(({ key }) => key);
}

/**
 * For watching: the areas that have no all-clear, as the last reply held a warning that could not
 * be read. It is not stored, because a stored reply gives no all-clear anywhere.
 */
export const unreadAreasQuery = queryOptions<Area[]>({
  queryKey: ['unreadAreas'],
  queryFn: skipToken,
});

export const warningsQuery = queryOptions({
  queryKey: ['warnings'],
  queryFn: async ({ client, queryKey }): Promise<Warning[]> => {
    const unread = new Set<Area>();
    const fresh = await sources.warnings.fetch({
      now: Date.now(),
      onUnread: (areas) => areas.forEach((area) => unread.add(area)),
    });
    client.setQueryData(unreadAreasQuery.queryKey, [...unread]);
    return withOwnFields(fresh, client.getQueryData(queryKey) ?? [], notifiedIds());
  },
});

export const warningsCache: CacheRules = {
  warnings: {
    // A list that was stored empty is a true answer. One that damage has emptied is not.
    revive: (stored) =>
      Array.isArray(stored) && stored.length === 0 ? stored : someRows(WarningSchema)(stored),
  },
};
