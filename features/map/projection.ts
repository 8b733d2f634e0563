import type { Spot } from '@/components/zoom';
import type { Point } from '@/weather/geo';

/** Estonia with a margin. */
export const BOUNDS = { west: 21.7, east: 28.3, south: 57.42, north: 59.76 };
export const SPAN_DEG = BOUNDS.east - BOUNDS.west;
export const MAX_ZOOM = 32;

function mercatorDeg(lat: number): number {
  return (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;
}

/** From the north-west corner of the bounds, whose width is 1. It is Google's projection too. */
export function project({ lat, lon }: Point): Spot {
  return {
    x: (lon - BOUNDS.west) / SPAN_DEG,
    y: (mercatorDeg(BOUNDS.north) - mercatorDeg(lat)) / SPAN_DEG,
  };
}

export function mapHeight(width: number): number {
  return width * project({ lat: BOUNDS.south, lon: BOUNDS.east }).y;
}
