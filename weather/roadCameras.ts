import * as v from 'valibot';

import { instant, maybeNumber } from './fields';
import { distanceKm, hasPosition } from './geo';
import type { RoadStation } from './roadStations';

/** Each picture is five megapixels, and there are no thumbnails. */
const MOST_CAMERAS = 4;
/** The provider itself pairs a camera with a station up to 37 km away. */
const FARTHEST_KM = 40;

export const RoadCameraSchema = v.object({
  /** Stays the same while the URL changes with each picture. */
  id: v.string(),
  place: v.string(),
  url: v.string(),
  takenAt: v.optional(instant),
  /** The road station that `distanceKm` counts from. */
  stationId: v.optional(v.string()),
  distanceKm: maybeNumber,
  lat: maybeNumber,
  lon: maybeNumber,
});

export type RoadCamera = v.InferOutput<typeof RoadCameraSchema>;

function distanceFrom(station: RoadStation, camera: RoadCamera): number {
  if (camera.stationId === station.id && camera.distanceKm !== undefined) return camera.distanceKm;
  return hasPosition(station) && hasPosition(camera) ? distanceKm(station, camera) : Infinity;
}

export function nearestCameras(station: RoadStation, cameras: readonly RoadCamera[]): RoadCamera[] {
  return cameras
    .map((camera) => ({
      ...camera,
      stationId: station.id,
      distanceKm: distanceFrom(station, camera),
    }))
    .filter((camera) => camera.distanceKm <= FARTHEST_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, MOST_CAMERAS);
}
