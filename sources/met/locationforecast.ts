import * as v from 'valibot';

import { validRows } from '@/weather/fields';
import type { HourlyForecast, HourlyPoint } from '@/weather/hourly';
import { readSymbol } from '@/weather/hourlySymbols';
import { LIMITS } from '@/weather/limits';

import { FeedError } from '../feedError';
import { parseJson, timestamp } from '../json';
import { jsonField, jsonNumber } from '../jsonFields';
import { limited } from '../rowLimit';
import type { ReadOptions } from '../source';

/** A part that is absent or damaged is missing, and costs nothing else. */
function maybe<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

const ReplySchema = v.object({
  properties: v.object({
    meta: maybe(v.object({ updated_at: timestamp })),
    timeseries: v.array(v.unknown()),
  }),
});

/** The later entries, six hours apart, have no `next_1_hours` and so are left out. */
const HourSchema = v.object({
  time: timestamp,
  data: v.object({
    instant: maybe(
      v.object({
        details: v.object({
          air_temperature: jsonNumber(LIMITS.airC),
          wind_speed: jsonNumber(LIMITS.windMs),
        }),
      }),
    ),
    next_1_hours: v.object({
      summary: maybe(v.object({ symbol_code: jsonField((code) => code.toLowerCase()) })),
      details: maybe(v.object({ precipitation_amount: jsonNumber(LIMITS.precipMm) })),
    }),
  }),
});

export function readLocationforecast(
  reply: string,
  { onUnknown }: ReadOptions,
): Pick<HourlyForecast, 'points' | 'updatedAt'> {
  const { meta, timeseries } = parseJson(ReplySchema, reply, 'a MET Norway forecast').properties;
  const byTime = new Map<number, HourlyPoint>();

  for (const { time, data } of validRows(HourSchema, limited(timeseries))) {
    const symbol = data.next_1_hours.summary?.symbol_code;
    if (symbol && !readSymbol(symbol)) onUnknown?.('symbol', symbol);
    byTime.set(Date.parse(time), {
      time,
      tempC: data.instant?.details.air_temperature,
      windMs: data.instant?.details.wind_speed,
      symbol,
      precipMm: data.next_1_hours.details?.precipitation_amount,
    });
  }

  const points = [...byTime].sort(([a], [b]) => a - b).map(([, point]) => point);
  if (points.every(({ tempC }) => tempC === undefined)) {
    throw new FeedError('malformed', 'the reply has no hourly temperatures');
  }
  return { points, updatedAt: meta?.updated_at };
}
