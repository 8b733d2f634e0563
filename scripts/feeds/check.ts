import type { ReadOptions } from '@/sources/source';

/** By source: reads the live feed, and gives its count and age in one line. */
export type Checks = Record<string, (options: ReadOptions) => Promise<string>>;

/** Options that note, once each, what the app does not know. */
export function noting(notes: Set<string>): ReadOptions {
  return {
    now: Date.now(),
    onUnknown: (kind, text) => notes.add(`unknown ${kind}: ${JSON.stringify(text)}`),
  };
}
