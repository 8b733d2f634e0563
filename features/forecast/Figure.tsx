import type { ReactNode } from 'react';

const WORD_JOINER = '\u2060';

/** Keeps "4–10 m/s" or "−7…−2°" on one line: a phone would break after the dash, dots or slash. */
export function Figure({ text }: { text: string }): ReactNode {
  return text.replace(/[–…/]/g, `$&${WORD_JOINER}`);
}
