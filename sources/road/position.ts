import type { Point } from '@/weather/geo';
import { round } from '@/weather/units';

const DEGREES_PER_RADIAN = 180 / Math.PI;

// L-EST97 (EPSG:3301) is a Lambert conic projection of the GRS80 ellipsoid.
const CONE = 0.854175858087;
const SCALE_M = 11_473_298.038;
const ECCENTRICITY = 0.081819191043;
const APEX = { x: 500_000, y: 6_375_000 + 4_020_205.479 };
const CENTRAL_MERIDIAN = 24;
const ROUNDS = 5;

function fromLambert(x: number, y: number): Point {
  const [east, south] = [x - APEX.x, APEX.y - y];
  const t = (Math.hypot(east, south) / SCALE_M) ** (1 / CONE);
  let latitude = 1;
  for (let i = 0; i < ROUNDS; i++) {
    const flattened = ECCENTRICITY * Math.sin(latitude);
    const correction = ((1 - flattened) / (1 + flattened)) ** (ECCENTRICITY / 2);
    latitude = Math.PI / 2 - 2 * Math.atan(t * correction);
  }
  return {
    lat: latitude * DEGREES_PER_RADIAN,
    lon: CENTRAL_MERIDIAN + (Math.atan2(east, south) / CONE) * DEGREES_PER_RADIAN,
  };
}

/** Metres can arrive labelled as degrees, so the size decides. A place far from Estonia is none. */
export function readPosition({ x, y }: { x?: number; y?: number }): Point | undefined {
  if (x === undefined || y === undefined) return undefined;
  const { lat, lon } = x > 180 ? fromLambert(x, y) : { lat: y, lon: x };
  const nearEstonia = lat > 56 && lat < 61 && lon > 20 && lon < 30;
  return nearEstonia ? { lat: round(lat, 5), lon: round(lon, 5) } : undefined;
}
