import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { sources } from '@/sources';
import { type RoadReading, RoadReadingSchema } from '@/weather/road';
import { nearestCameras, type RoadCamera, RoadCameraSchema } from '@/weather/roadCameras';
import type { RoadStation } from '@/weather/roadStations';

import { type CacheRules, someRows } from '../cacheRule';

/** Every station's reading. */
export const roadQuery = queryOptions({
  queryKey: ['road'],
  queryFn: (): Promise<RoadReading[]> => sources.road.fetch({ now: Date.now() }),
});

/** The few cameras near one station. The rest of the reply is not worth storing. */
export function camerasQuery(station: RoadStation): UseQueryOptions<RoadCamera[]> {
  return {
    queryKey: ['cameras', station.id],
    queryFn: async () => nearestCameras(station, await sources.cameras.fetch({ now: Date.now() })),
  };
}

export const roadCache: CacheRules = {
  road: { revive: someRows(RoadReadingSchema) },
  cameras: { revive: someRows(RoadCameraSchema), keep: 3 },
};
