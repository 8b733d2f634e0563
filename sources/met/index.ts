import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Point } from '@/weather/geo';
import type { HourlyForecast, HourlyPoint } from '@/weather/hourly';
import { round } from '@/weather/units';

import { get, type HttpReply } from '../http';
import type { ReadOptions } from '../source';
import { readLocationforecast } from './locationforecast';

export const HOURLY_URL = 'https://api.met.no/weatherapi/locationforecast/2.0/compact';

const DEPRECATED = 203;
const NOT_MODIFIED = 304;
/** MET Norway refuses a more exact position. */
const DECIMALS = 4;
const USUAL_LIFETIME_MS = 30 * millisecondsInMinute;

/** Counted from the provider's `Date` too, so that a device whose clock is fast does not ask early. */
function expiryOf({ headers }: HttpReply, now: number): number {
  const expires = Date.parse(headers.get('expires') ?? '');
  const lifetime = expires - (Date.parse(headers.get('date') ?? '') || now);
  return lifetime > 0
    ? Math.min(Math.max(expires, now + lifetime), now + millisecondsInDay)
    : now + USUAL_LIFETIME_MS;
}

/** With the place's `previous` forecast, the provider sends a body only if there is a newer one. */
async function fetchHourly(
  options: ReadOptions,
  { lat, lon }: Point,
  previous?: HourlyForecast,
): Promise<HourlyForecast> {
  const reply = await get(
    `${HOURLY_URL}?lat=${round(lat, DECIMALS)}&lon=${round(lon, DECIMALS)}`,
    previous?.lastModified ? { 'If-Modified-Since': previous.lastModified } : {},
  );
  const expiresAt = expiryOf(reply, options.now);
  if (previous && reply.status === NOT_MODIFIED) return { ...previous, expiresAt };
  return {
    ...readLocationforecast(reply.text, options),
    expiresAt,
    lastModified: reply.headers.get('last-modified') ?? undefined,
    deprecated: reply.status === DEPRECATED,
  };
}

function parseHourly(reply: string, options: ReadOptions): HourlyPoint[] {
  return readLocationforecast(reply, options).points;
}

export const hourlySources = { hourly: { fetch: fetchHourly, parse: parseHourly } };
