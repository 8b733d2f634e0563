const VOWEL = '[aeiouyõäöüаеёиоуыэюя]';
const CONSONANT = '[bcdfghjklmnpqrsšzžtvwxбвгджзклмнпрстфхцчшщ]';
const SYLLABLE_START = new RegExp(`(?=${CONSONANT}${VOWEL})`, 'g');
const WORD = /[a-zõäöüšžа-яё]+/gi;
const SOFT_HYPHEN = '\u00ad';

/**
 * Marks where a word longer than a line may break. Left alone, it would break at any letter and
 * with no hyphen, as React Native does not hyphenate on iOS.
 */
export function hyphenate(text: string, lettersPerLine: number): string {
  if (text.length <= lettersPerLine) return text;
  return text.replace(WORD, (word) =>
    word.length <= lettersPerLine
      ? word
      : word.replace(SYLLABLE_START, (_, at: number) =>
          at >= 4 && at <= word.length - 3 ? SOFT_HYPHEN : '',
        ),
  );
}
