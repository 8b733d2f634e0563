import { useQuery } from '@tanstack/react-query';

import { type Feed, useFeed, WATCH_ONLY } from '@/hooks/useFeed';
import { useMinute } from '@/hooks/useMinute';
import { useSetting } from '@/hooks/useSetting';
import { unreadAreasQuery, warningsQuery } from '@/storage/feeds/warnings';
import {
  currentWarnings,
  type MergedWarning,
  type Warning,
  type WarningScope,
  watchesAnyOf,
} from '@/weather/warning';

export interface WarningsFeed extends Feed<Warning> {
  /** When the last good reply came. */
  checkedAt: string | undefined;
  /** Only when `certain` does the lack of a warning mean that there is none. */
  knowledge: 'certain' | 'awaited' | 'unknown';
}

export function useWarnings(): WarningsFeed {
  const query = useQuery({
    ...warningsQuery,
    ...WATCH_ONLY,
    // Leaves `isStale` to mark a stored reply, which may have lost a damaged row.
    staleTime: Infinity,
  });
  const { data, dataUpdatedAt, isStale, isFetching, isError } = query;
  const checkedAt = data && new Date(dataUpdatedAt).toISOString();
  const feed = useFeed(query, () => checkedAt);

  if (!isStale && !feed.staleness) return { ...feed, checkedAt, knowledge: 'certain' };
  // A stored reply is refreshed as soon as the first screen is drawn.
  const awaited = (isFetching || isStale) && !isError;
  return { ...feed, checkedAt, knowledge: awaited ? 'awaited' : 'unknown' };
}

/** Whether a warning that could not be read may belong to this scope. */
export function useUnreadWarning(scope: WarningScope): boolean {
  return watchesAnyOf(scope, useQuery(unreadAreasQuery).data ?? []);
}

export function useHomeScope(): WarningScope {
  return { counties: useSetting('counties'), seaWarnings: useSetting('seaWarnings') };
}

/** Those in force at home, the highest level first. */
export function useActiveWarnings(): MergedWarning[] {
  return currentWarnings(useWarnings().rows ?? [], useHomeScope(), useMinute()).active;
}
