import type { County } from './counties';
import type { Point } from './geo';
import table from './tables/road-stations.json';
import { fold } from './text';

/** A station that only the feed knows has no county, and may have no position. */
export interface RoadStation extends Partial<Point> {
  /** Also its name. */
  id: string;
  county?: County;
}

/** Years old, and short of the newer stations. The feed's own list replaces it once fetched. */
export const BUNDLED_ROAD_STATIONS = table as readonly Required<RoadStation>[];

let byName: Map<string, Required<RoadStation>> | undefined;

export function findBundledRoadStation(name: string): Required<RoadStation> | undefined {
  byName ??= new Map(BUNDLED_ROAD_STATIONS.map((station) => [fold(station.id), station]));
  return byName.get(fold(name));
}
