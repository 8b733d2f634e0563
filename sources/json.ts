import * as v from 'valibot';

import { LIMITS } from '@/weather/limits';

import { FeedError } from './feedError';

/** In this century, and with its zone: without one it would be read in the device's. */
export const timestamp = v.pipe(
  v.string(),
  v.trim(),
  v.isoTimestamp(),
  v.check((text) => {
    const time = Date.parse(text);
    return time >= LIMITS.epochMs[0] && time <= LIMITS.epochMs[1];
  }),
);

/** A JSON reply in the given shape. `what` names that shape in the error. */
export function parseJson<Schema extends v.GenericSchema>(
  schema: Schema,
  reply: string,
  what: string,
): v.InferOutput<Schema> {
  // Trimming also removes a byte-order mark.
  const json = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson()), reply);
  if (!json.success) throw new FeedError('malformed', 'the reply is not whole JSON');
  const shaped = v.safeParse(schema, json.output, { abortEarly: true });
  if (!shaped.success) throw new FeedError('malformed', `the reply is not ${what}`);
  return shaped.output;
}
