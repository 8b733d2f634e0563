import * as v from 'valibot';

import type { Limits } from './limits';
import { PHENOMENA } from './phenomena';
import { isCalendarDate } from './time';

// The kinds of field that the data model is made of.

export const numberWithin = ([min, max]: Limits): v.GenericSchema<number> =>
  v.custom((value) => typeof value === 'number' && value >= min && value <= max);
export const maybeWithin = (limits: Limits): v.OptionalSchema<v.GenericSchema<number>, undefined> =>
  v.optional(numberWithin(limits));
export const maybeNumber = v.optional(v.number());
export const maybePhenomenon = v.optional(v.picklist(PHENOMENA));
export const calendarDate = v.pipe(v.string(), v.check(isCalendarDate));
export const instant = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

/** The rows that are whole: a damaged row costs only itself. */
export function validRows<Schema extends v.GenericSchema>(
  schema: Schema,
  rows: unknown,
): v.InferOutput<Schema>[] {
  if (!Array.isArray(rows)) return [];
  return rows.flatMap((row) => {
    const result = v.safeParse(schema, row);
    return result.success ? [result.output] : [];
  });
}
