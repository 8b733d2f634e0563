import * as v from 'valibot';

import type { Limits } from '@/weather/limits';

import { readNumber } from './agency/values';

// Fields of a JSON row. One that is absent, null, empty or unreadable is missing, and spoils no other.

/** Far above any real name, code or number. */
export const LONGEST_WORD = 200;

export type JsonField<Value> = v.GenericSchema<unknown, Value | undefined>;

/** `read` gets the field as text with its spacing tidied, be it a string or a number. */
export function jsonField<Value>(read: (text: string) => Value | undefined): JsonField<Value> {
  return v.pipe(
    v.optional(v.unknown(), null),
    v.transform((value) => {
      if (typeof value === 'number') return read(String(value));
      const text = typeof value === 'string' && value.replace(/\s+/g, ' ').trim();
      return text && text.length <= LONGEST_WORD ? read(text) : undefined;
    }),
  );
}

export const jsonText = (): JsonField<string> => jsonField((text) => text.normalize());

export const jsonNumber = (limits: Limits): JsonField<number> =>
  jsonField((text) => readNumber(text, limits));
