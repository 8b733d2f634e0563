import { queryOptions } from '@tanstack/react-query';

import { sources } from '@/sources';
import { type Observation, ObservationSchema } from '@/weather/observation';

import { type CacheRules, someRows } from '../cacheRule';
import { recordHistory } from '../history';

export const observationsQuery = queryOptions({
  queryKey: ['observations'],
  queryFn: async (): Promise<Observation[]> => {
    const observations = await sources.observations.fetch({ now: Date.now() });
    void recordHistory(observations);
    return observations;
  },
});

export const observationsCache: CacheRules = {
  observations: { revive: someRows(ObservationSchema) },
};
