import type * as v from 'valibot';

import { validRows } from '@/weather/fields';

/** How one source's replies are kept on the device. */
export interface CacheRule {
  /** Checks what was stored. Undefined drops the entry, as if it had never been fetched. */
  revive: (stored: unknown) => unknown;
  /** For a source with a reply per station or language: how many of the newest are kept. */
  keep?: number;
}

/** By the first part of the query key. */
export type CacheRules = Record<string, CacheRule>;

/** Revives a list that is never empty: a damaged row costs only itself. */
export function someRows(schema: v.GenericSchema): CacheRule['revive'] {
  return (stored) => {
    const rows = validRows(schema, stored);
    return rows.length > 0 ? rows : undefined;
  };
}
