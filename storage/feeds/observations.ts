import { queryOptions } from '@tanstack/react-query';

import { sources } from '@/sources';
import { type Observation, ObservationSchema } from '@/weather/observation';

import { type CacheRules, someRows } from '../cacheRule';

export const observationsQuery = queryOptions({
  queryKey: ['observations'],
  queryFn: (): Promise<Observation[]> => sources.observations.fetch({ now: Date.now() }),
});

export const observationsCache: CacheRules = {
  observations: { revive: someRows(ObservationSchema) },
};
