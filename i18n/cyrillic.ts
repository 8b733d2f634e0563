/** In order: each rule sees what the earlier ones have written. `^` is the start of a word. */
const SPELLINGS: [RegExp, string][] = [
  // An s between vowels is voiced, unless it begins the second word of a compound.
  [/([aeiouõäöü])s(?=[aeiouõäöü])(?!aar|alu|il[dl]|oo|uu)/g, '$1з'],
  [/([eiäöü])l(?![aeiouõäöülj])/g, '$1ль'],
  [/([äö])\1/g, '$1e'],
  [/([aeouõäöü])e/g, '$1э'],
  [/^[eäö]/, 'э'],
  [/üü/g, 'üй'],
  [/([aeiouõäöüэ])i/g, '$1й'],
  [/([bdfghklmnprstv])j(?=[aeu])/g, '$1ьj'],
  [/йa/g, 'йя'],
  [/j[aä]/g, 'я'],
  [/j[uü]/g, 'ю'],
  [/je/g, 'е'],
];

const LATIN = 'abcdefghijklmnoprsšzžtuvwõäöüyqx';
const CYRILLIC = 'абцдефгхийклмнопрсшзжтуввыяёюикх';

function spell(word: string): string {
  return SPELLINGS.reduce(
    (text, [pattern, cyrillic]) => text.replace(pattern, cyrillic),
    word,
  ).replace(/./g, (letter) => CYRILLIC[LATIN.indexOf(letter)] ?? letter);
}

/** An Estonian place name as Russian writes it. Digits and signs stay as they are. */
export function toCyrillic(name: string): string {
  return name.replace(/[A-ZÕÄÖÜŠŽ]?[a-zõäöüšž]+|[A-ZÕÄÖÜŠŽ]+/g, (word) => {
    const lower = word.toLowerCase();
    const spelt = spell(lower);
    if (word === lower) return spelt;
    return word === word.toUpperCase()
      ? spelt.toUpperCase()
      : spelt[0]!.toUpperCase() + spelt.slice(1);
  });
}
