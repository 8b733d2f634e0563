import type { Camera, LatLng, Region } from 'react-native-maps';

import { BOUNDS, SPAN_DEG } from './projection';

/** At Google's zoom level 0 the world is this wide, and each level doubles it. */
const WORLD_WIDTH = 256;
const STEPS_PER_LEVEL = 4;

export const MIDDLE: LatLng = { latitude: 58.61, longitude: 25 };

/** Google's level for a zoom of ours, where 1 fits Estonia into the width. */
export function levelFor(zoom: number, width: number): number {
  return Math.log2((zoom * width * 360) / (SPAN_DEG * WORLD_WIDTH));
}

/** In steps, so that a pinch does not lay the labels out at every frame. Rounded down, they fit. */
export function zoomOf({ longitudeDelta }: Region): number {
  const steps = Math.floor(Math.log2(SPAN_DEG / longitudeDelta) * STEPS_PER_LEVEL + 0.05);
  return 2 ** (Math.max(0, steps) / STEPS_PER_LEVEL);
}

export function isOverEstonia(place: LatLng): boolean {
  const { latitude, longitude } = cameraOver(place, 0).center;
  return Math.hypot(latitude - place.latitude, longitude - place.longitude) < 0.1;
}

/** Looks straight down on the nearest place within Estonia's bounds. */
export function cameraOver({ latitude, longitude }: LatLng, level: number): Camera {
  const center = {
    latitude: Math.min(Math.max(latitude, BOUNDS.south), BOUNDS.north),
    longitude: Math.min(Math.max(longitude, BOUNDS.west), BOUNDS.east),
  };
  return { center, zoom: level, heading: 0, pitch: 0 };
}
