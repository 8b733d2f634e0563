import type { RoadCamera } from '@/weather/roadCameras';

import { FeedError } from '../feedError';
import type { ReadOptions } from '../source';
import { type Feature, readLayer } from './layer';
import { readPosition } from './position';

export const PICTURES_URL = 'https://tarktee.transpordiamet.ee/images/';

/** Plain names between single slashes and dots, which cannot lead out of the pictures' folder. */
const PICTURE_PATH = /^[\w-]+(?:[/.][\w-]+){1,9}$/;

export function readCamera(
  { attributes, geometry }: Feature,
  { onUnknown }: ReadOptions,
): RoadCamera | undefined {
  const { image_path: path, closest_weather_station: stationId } = attributes;
  const place = attributes.site_name ?? stationId;
  if (!path || !place) return undefined;
  if (!PICTURE_PATH.test(path)) {
    onUnknown?.('picture path', path);
    return undefined;
  }
  return {
    // "94/94_202609030626.jpg" is camera 94.
    id: path.slice(path.lastIndexOf('/') + 1).split(/[_.]/)[0]!,
    place,
    url: PICTURES_URL + path,
    takenAt: attributes.image_time,
    stationId,
    distanceKm: attributes.distance,
    ...readPosition(geometry),
  };
}

export function parseCameras(reply: string, options: ReadOptions): RoadCamera[] {
  const cameras = readLayer(reply).flatMap((feature) => readCamera(feature, options) ?? []);
  if (cameras.length === 0) throw new FeedError('malformed', 'the reply has no road cameras');
  return [...new Map(cameras.map((camera) => [camera.id, camera])).values()];
}
