import { roadCondition, type RoadReading, unfamiliarCodes } from '@/weather/road';
import { findBundledRoadStation } from '@/weather/roadStations';

import { FeedError } from '../feedError';
import type { ReadOptions } from '../source';
import { readCamera } from './cameras';
import { type Feature, readLayer } from './layer';
import { readPosition } from './position';

type Measured = Pick<RoadReading, 'surfaceTempC' | 'airTempC' | 'condition' | 'unfamiliarStatus'>;

function readMeasured({ attributes }: Feature, { onUnknown }: ReadOptions): Measured {
  const status = { surface: attributes.road_status, aggregate: attributes.road_status_aggregate };
  const unfamiliar = unfamiliarCodes(status);
  unfamiliar.forEach((code) => onUnknown?.('road status', code));
  return {
    surfaceTempC: attributes.road_temp,
    airTempC: attributes.air_temp,
    condition: roadCondition(status),
    unfamiliarStatus: unfamiliar.join(', ') || undefined,
  };
}

function readReading(feature: Feature, options: ReadOptions): RoadReading | undefined {
  const { attributes, geometry } = feature;
  const camera = readCamera(feature, options);
  const stationId = attributes.closest_weather_station ?? attributes.site_name;
  const weatherTime = attributes.measurement_time ?? attributes.weather_time;
  const measuredAt = weatherTime ?? camera?.takenAt;
  if (!stationId || !measuredAt) return undefined;

  // The geometry of a camera's row is not the station's.
  const own = attributes.measurement_time ? readPosition(geometry) : undefined;
  const position = own ?? findBundledRoadStation(stationId);
  return {
    stationId,
    measuredAt,
    // A picture's time does not vouch for the weather beside it.
    ...(weatherTime ? readMeasured(feature, options) : { condition: 'unknown' }),
    cameraUrls: camera ? [camera.url] : [],
    lat: position?.lat,
    lon: position?.lon,
  };
}

/** One reading per station, from a reply of either layer. */
export function parseRoadReadings(reply: string, options: ReadOptions): RoadReading[] {
  const distanceOf = ({ attributes }: Feature): number => attributes.distance ?? Number.MAX_VALUE;
  const byStation = new Map<string, RoadReading>();

  for (const feature of readLayer(reply).sort((a, b) => distanceOf(a) - distanceOf(b))) {
    const reading = readReading(feature, options);
    if (!reading) continue;
    const earlier = byStation.get(reading.stationId);
    earlier?.cameraUrls.push(...reading.cameraUrls);
    if (!earlier || reading.measuredAt > earlier.measuredAt) {
      byStation.set(reading.stationId, { ...reading, cameraUrls: (earlier ?? reading).cameraUrls });
    }
  }

  if (byStation.size === 0) {
    throw new FeedError('malformed', 'the reply has no road reading with a name and a valid time');
  }
  return [...byStation.values()];
}
