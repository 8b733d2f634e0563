import { findAirStation } from '@/weather/airStations';
import type { Point } from '@/weather/geo';
import { type NearestIds, nearestStations } from '@/weather/nearestStations';
import { findStation } from '@/weather/stations';

import { favourites } from './favourites';
import { roadQuery } from './feeds/road';
import { queryClient } from './queryClient';
import { settings } from './settings';

/** The nearest of each kind, with the road stations of the last reply. */
export function stationsNear(point: Point): NearestIds {
  return nearestStations(point, queryClient.getQueryData(roadQuery.queryKey));
}

/**
 * The user's stations: those found or picked, else those nearest to the first favourite, else none.
 * The road feed lists its own stations, so the road id can change when that feed has been fetched.
 */
export function homeStations(): Partial<NearestIds> {
  const saved = settings.get();
  const first = findStation(favourites.get()[0]?.stationId ?? '');
  const near = first && stationsNear(first);
  return {
    nearestWeatherId: findStation(saved.nearestWeatherId ?? '')?.id ?? near?.nearestWeatherId,
    nearestRoadId: saved.nearestRoadId || near?.nearestRoadId,
    nearestAirId: findAirStation(saved.nearestAirId)?.id ?? near?.nearestAirId,
  };
}
