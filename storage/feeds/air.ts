import { queryOptions } from '@tanstack/react-query';

import { sources } from '@/sources';
import { type AirReading, AirReadingSchema } from '@/weather/air';

import { type CacheRules, someRows } from '../cacheRule';

type AirQuery = ReturnType<typeof queryOptions<AirReading[], Error, AirReading[], string[]>>;

/** A list of the station's one reading. It is empty if nothing was measured yesterday or today. */
export function airQuery(stationId: string): AirQuery {
  return queryOptions({
    queryKey: ['air', stationId],
    queryFn: () => sources.air.fetch({ now: Date.now() }, stationId),
  });
}

export const airCache: CacheRules = {
  air: { revive: someRows(AirReadingSchema), keep: 5 },
};
