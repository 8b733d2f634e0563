import { type Place, PLACES } from './forecast';
import { nearest, type Point } from './geo';
import { findStation } from './stations';

/** A weather station in each of the forecast's six places. */
export const PLACE_STATIONS: Record<Place, string> = {
  Harku: 'tallinn-harku',
  Jõhvi: 'johvi',
  Tartu: 'tartu',
  Pärnu: 'parnu',
  Kuressaare: 'kuressaare-linn',
  Türi: 'turi',
};

export function nearestPlace(from: Point): Place {
  const places = PLACES.map((place) => ({ ...findStation(PLACE_STATIONS[place])!, place }));
  return nearest(from, places).place;
}
