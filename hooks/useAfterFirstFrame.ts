import { useDeferredValue, useEffect } from 'react';
import { create } from 'zustand';

const useDrawn = create(() => false);

/** False until the app has drawn its first screen. What that screen can do without waits for this. */
export function useAfterFirstFrame(): boolean {
  const drawn = useDrawn();
  useEffect(() => {
    if (!drawn) requestAnimationFrame(() => setTimeout(() => useDrawn.setState(true)));
  }, [drawn]);
  return useDeferredValue(drawn);
}
