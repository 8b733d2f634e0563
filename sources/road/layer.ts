import * as v from 'valibot';

import { validRows } from '@/weather/fields';
import { LIMITS } from '@/weather/limits';
import { findBundledRoadStation } from '@/weather/roadStations';

import { readNumber } from '../agency/values';
import { FeedError } from '../feedError';
import { parseJson } from '../json';
import { jsonField, jsonNumber, jsonText } from '../jsonFields';
import { limited } from '../rowLimit';

const ACROSS_ESTONIA_KM = [0, 400] as const;

const size = jsonNumber([0, 10_000_000]);
const code = jsonField((text) => text.toUpperCase().replace(/[ -]/g, '_'));
/** A saved choice must outlast a change of case or accents. */
const name = jsonField((text) => findBundledRoadStation(text)?.id ?? text.normalize());
const time = jsonField((text) => {
  const ms = readNumber(text, LIMITS.epochMs);
  return ms === undefined ? undefined : new Date(ms).toISOString();
});

/** A row of either layer: a camera's row has a copy of its closest station's reading. */
const FeatureSchema = v.object({
  attributes: v.object({
    site_name: name,
    measurement_time: time,
    road_temp: jsonNumber(LIMITS.roadC),
    air_temp: jsonNumber(LIMITS.airC),
    road_status: code,
    road_status_aggregate: code,
    closest_weather_station: name,
    weather_time: time,
    distance: jsonNumber(ACROSS_ESTONIA_KM),
    image_path: jsonText(),
    image_time: time,
  }),
  geometry: v.fallback(v.partial(v.object({ x: size, y: size })), {}),
});

export type Feature = v.InferOutput<typeof FeatureSchema>;

const ReplySchema = v.union([
  v.object({ error: v.nonNullish(v.unknown()) }),
  v.object({ features: v.array(v.unknown()), exceededTransferLimit: v.nullish(v.boolean()) }),
]);

/** The rows of an ArcGIS layer. That server reports its errors with HTTP 200. */
export function readLayer(reply: string): Feature[] {
  const layer = parseJson(ReplySchema, reply, 'a list of road stations or cameras');
  if ('error' in layer) {
    const { error } = layer;
    const which = v.is(v.object({ code: v.number() }), error) ? `error ${error.code}` : 'an error';
    throw new FeedError('status', `the provider reported ${which}`);
  }
  if (layer.exceededTransferLimit) {
    throw new FeedError('malformed', 'the provider cut the list short');
  }
  return validRows(FeatureSchema, limited(layer.features));
}
