import { useDeferredValue } from 'react';

const FIRST_SCREENFUL = 12;

/** The top of a long list at once, and the rest when there is time. */
export function useTopFirst<T>(items: readonly T[]): readonly T[] {
  return useDeferredValue(items, items.slice(0, FIRST_SCREENFUL));
}
