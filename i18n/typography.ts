const WORD_JOINER = '\u2060';

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Keeps "4–10 m/s" or "−7…−2°" on one line: a phone would break after the dash, dots or slash. */
export function joinFigures(text: string): string {
  return text.replace(/[–…/]/g, `$&${WORD_JOINER}`);
}
