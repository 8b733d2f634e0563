import { nearest, type Point } from './geo';
import { isMain, STATIONS } from './stations';
import airStations from './tables/air-stations.json';
import roadStations from './tables/road-stations.json';

export interface NearestIds {
  nearestWeatherId: string;
  nearestRoadId: string;
  nearestAirId: string;
}

/** Weather looks at main stations only: in a town centre the closest is usually a river gauge. */
export function nearestStations(from: Point): NearestIds {
  return {
    nearestWeatherId: nearest(from, STATIONS.filter(isMain)).id,
    nearestRoadId: nearest(from, roadStations).id,
    nearestAirId: nearest(from, airStations).id,
  };
}
