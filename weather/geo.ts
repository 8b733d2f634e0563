export interface Point {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;

export function distanceKm(a: Point, b: Point): number {
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const h = haversine(b.lat - a.lat) + narrowing * haversine(b.lon - a.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(h));
}

/** `candidates` must not be empty. */
export function nearest<T extends Point>(from: Point, candidates: readonly T[]): T {
  return candidates.reduce((best, next) =>
    distanceKm(from, next) < distanceKm(from, best) ? next : best,
  );
}

export function hasPosition<T extends Partial<Point>>(place: T): place is T & Point {
  return place.lat !== undefined && place.lon !== undefined;
}
