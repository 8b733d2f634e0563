import { AIR_STATIONS } from './airStations';
import { hasPosition, nearest, type Point } from './geo';
import type { RoadReading } from './road';
import { BUNDLED_ROAD_STATIONS } from './roadStations';
import { isMain, STATIONS } from './stations';

export interface NearestIds {
  nearestWeatherId: string;
  nearestRoadId: string;
  nearestAirId: string;
}

/**
 * Weather looks at main stations only: in a town centre the closest is usually a river gauge.
 * Road looks at the stations that have a reading, once there are any.
 */
export function nearestStations(from: Point, road: readonly RoadReading[] = []): NearestIds {
  const live = road.filter(hasPosition);
  return {
    nearestWeatherId: nearest(from, STATIONS.filter(isMain)).id,
    nearestRoadId:
      live.length > 0 ? nearest(from, live).stationId : nearest(from, BUNDLED_ROAD_STATIONS).id,
    nearestAirId: nearest(from, AIR_STATIONS).id,
  };
}
