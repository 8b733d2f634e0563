import type { Pollutant } from './air';
import type { County } from './counties';
import type { Point } from './geo';
import table from './tables/air-stations.json';

export interface AirStation extends Point {
  id: string;
  name: string;
  county: County;
  /** Where the station is named after a street or a district. */
  town?: string;
  pollutants: Pollutant[];
}

/** The stations that measure at least one of the four pollutants. */
export const AIR_STATIONS = table as readonly AirStation[];

export function findAirStation(id: string | undefined): AirStation | undefined {
  return AIR_STATIONS.find((station) => station.id === id);
}
