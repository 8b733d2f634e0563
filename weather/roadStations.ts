import type { County } from './counties';
import type { Point } from './geo';
import type { RoadReading } from './road';
import table from './tables/road-stations.json';
import { fold } from './text';

/** A station that only the feed knows has no county, and may have no position. */
export interface RoadStation extends Partial<Point> {
  /** Also its name. */
  id: string;
  county?: County;
}

export const BUNDLED_ROAD_STATIONS = table as readonly Required<RoadStation>[];

let byName: Map<string, Required<RoadStation>> | undefined;

export function findBundledRoadStation(name: string): Required<RoadStation> | undefined {
  byName ??= new Map(BUNDLED_ROAD_STATIONS.map((station) => [fold(station.id), station]));
  return byName.get(fold(name));
}

/** The stations of the last reply. The bundled table is years old, and serves until there is one. */
export function roadStations(readings: readonly RoadReading[] | undefined): readonly RoadStation[] {
  if (!readings) return BUNDLED_ROAD_STATIONS;
  return readings.map(({ stationId, lat, lon }) => ({
    id: stationId,
    county: findBundledRoadStation(stationId)?.county,
    lat,
    lon,
  }));
}
