import { type RefObject, useEffect, useRef } from 'react';

/** Escape closes the sheet. The focus goes to the element with the returned ref, and back. */
export function useSheet(subject: string, close: () => void): RefObject<HTMLElement | null> {
  const start = useRef<HTMLElement>(null);

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    start.current?.focus();
    return () => opener?.focus({ preventScroll: true });
  }, [subject]);

  useEffect(() => {
    function onKey({ key }: KeyboardEvent): void {
      if (key === 'Escape') close();
    }
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [close]);

  return start;
}
