/** Shorter words are one letter away from too many others: "slow" and "snow", "most" and "mist". */
const MIN_LETTERS = 5;
const MIN_STEM = 3;

/** Two letters swapped, or one added, dropped or wrong. */
function isSlipOf(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1 || typed[0] !== word[0]) return false;
  let at = 1;
  while (at < typed.length && typed[at] === word[at]) at++;
  const restAgrees = (inTyped: number, inWord: number): boolean =>
    typed.slice(at + inTyped) === word.slice(at + inWord);

  if (typed[at] === word[at + 1] && typed[at + 1] === word[at] && restAgrees(2, 2)) return true;
  if (Math.max(typed.length, word.length) < MIN_LETTERS) return false;
  return restAgrees(1, 1) || restAgrees(1, 0) || restAgrees(0, 1);
}

/** What the word may be without its ending: "veering", "eases", "stopped", "brighter". */
export function stemsOf(word: string): string[] {
  const stem = word.replace(/(?:ing|e?s|ed|er|ly)$/, '');
  return stem.length < MIN_STEM ? [] : [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')];
}

/** The known words that an unknown one could be a slip of. */
export function corrections(typed: string, words: readonly string[]): string[] {
  return words.filter((word) => isSlipOf(typed, word));
}
