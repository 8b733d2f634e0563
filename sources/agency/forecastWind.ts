import type { Wind } from '@/weather/forecastFacts';
import { LIMITS } from '@/weather/limits';
import { fold } from '@/weather/text';
import { alongArc, type CompassPoint } from '@/weather/wind';

import type { ReadOptions } from '../source';
import { extremes, readNumber } from './values';
import { childrenNamed, type Fields, fieldsOf, type XmlElement } from './xml';

type Direction = CompassPoint | 'variable';

const DIRECTIONS = new Map<string, Direction>([
  ['north', 'N'],
  ['northeast', 'NE'],
  ['east', 'E'],
  ['southeast', 'SE'],
  ['south', 'S'],
  ['southwest', 'SW'],
  ['west', 'W'],
  ['northwest', 'NW'],
  ['variable', 'variable'],
]);

/** Reads "Southwest wind", "Southerly winds" and the like. */
function readDirection(fields: Fields, { onUnknown }: ReadOptions): Direction | undefined {
  const words = fields.get('direction');
  if (!words) return undefined;
  const direction = DIRECTIONS.get(fold(words).replace(/(?:erly|ern)?(?:winds?)?$/, ''));
  if (!direction) onUnknown?.('direction', words);
  return direction;
}

/** Joins the wind elements of a night or day. All of their sites are inland. */
export function readInlandWind(
  period: XmlElement | undefined,
  options: ReadOptions,
): Wind | undefined {
  const sites = childrenNamed(period, 'wind').map(fieldsOf);

  const speeds = (name: string): (number | undefined)[] =>
    sites.map((site) => readNumber(site.get(name), LIMITS.windMs));
  const lows = extremes(speeds('speedmin'));
  const highs = extremes(speeds('speedmax'));
  const all = extremes([lows.min, lows.max, highs.min, highs.max]);
  const named = sites.flatMap((site) => readDirection(site, options) ?? []);
  const points = named.filter((direction) => direction !== 'variable');

  const gustMs = extremes(speeds('gust')).max;
  if (named.length === 0 && (all.max ?? gustMs) === undefined) return undefined;

  return {
    directions: points.length < named.length ? 'variable' : alongArc(points),
    minMs: lows.min === undefined ? undefined : all.min,
    maxMs: highs.max === undefined ? undefined : all.max,
    gustMs,
  };
}
