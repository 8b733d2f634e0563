import type { County } from './counties';
import { nearest, type Point } from './geo';
import table from './tables/weather-stations.json';

/** What a station reports. An `unlisted` one has no air temperature or a doubtful position. */
export type Measures =
  | 'everything'
  | 'allButWind'
  | 'allButVisibility'
  | 'temperatureAndWind'
  | 'temperature'
  | 'unlisted';

export interface Station extends Point {
  id: string;
  name: string;
  nameRu: string;
  county: County;
  measures: Measures;
  hasUV: boolean;
  hasArchive: boolean;
  /** Its code in the agency's archive, if it has one. */
  archiveCode?: string;
  /** May be empty, "0" or shared with another station. */
  wmoCode: string;
  /** The feed's present name for the station, then any former one. */
  feedNames: string[];
}

/** Every station of the observations feed. */
export const FEED_STATIONS = table as readonly Station[];

/** The stations that a person can pick. */
export const STATIONS: readonly Station[] = FEED_STATIONS.filter(
  (station) => station.measures !== 'unlisted',
);

const BY_ID = new Map(STATIONS.map((station) => [station.id, station]));

export function findStation(id: string): Station | undefined {
  return BY_ID.get(id);
}

/** A full weather station, as opposed to a harbour or river gauge. */
export function isMain({ measures }: Station): boolean {
  return measures === 'everything' || measures === 'allButWind' || measures === 'allButVisibility';
}

/** The nearest station that measures everything, unless this one does. */
export function fullerNeighbour(station: Station): Station | undefined {
  if (station.measures === 'everything') return undefined;
  return nearest(
    station,
    STATIONS.filter((other) => other.measures === 'everything'),
  );
}
