import { corrections, stemsOf } from './spelling';
import { distinct, type Figure, is, type Token } from './token';
import { POINT_ENDINGS, POINTS, VOCABULARY } from './vocabulary';

/** A tree of phrases, a word to a step. */
interface Entry {
  token?: Token;
  next: Map<string, Entry>;
}

interface Lexicon {
  root: Entry;
  words: Set<string>;
}

const NUMBER = String.raw`(?:[-+] ?)?\d+(?:[.,]\d(?!\d))?`;
const FIGURE = String.raw`(${NUMBER})(?:°?( ?(?:\.{2,4}|-|to) ?)(${NUMBER}))?`;
const CLOCK = String.raw`\d\d?[:.]\d\d`;
const PIECE = new RegExp(`${CLOCK}|${FIGURE}|k?m/[a-z]+|[a-zа-я]+|[°%/&,;()]`, 'g');

let built: Lexicon | undefined;

function buildLexicon(): Lexicon {
  const lexicon: Lexicon = { root: { next: new Map() }, words: new Set() };

  function add(phrase: string, token: Token): void {
    let entry = lexicon.root;
    for (const word of phrase.split(' ')) {
      lexicon.words.add(word);
      if (!entry.next.has(word)) entry.next.set(word, { next: new Map() });
      entry = entry.next.get(word)!;
    }
    entry.token = token;
  }

  for (const [type, meanings] of Object.entries(VOCABULARY)) {
    for (const [value, phrases] of Object.entries<string>(meanings)) {
      const token = { type, value } as Token;
      for (const phrase of phrases.split(', ')) add(phrase, token);
    }
  }
  for (const [name, point] of Object.entries(POINTS)) {
    add(point.toLowerCase(), { type: 'point', value: { point, ending: '' } });
    for (const ending of POINT_ENDINGS) {
      add(name + ending, { type: 'point', value: { point, ending } });
    }
  }
  for (const sign of ',;()') add(sign, { type: 'mark', value: 'comma' });
  return lexicon;
}

function normalise(sentence: string): string {
  return sentence
    .toLowerCase()
    .replace(/[º˚]/g, '°')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2010-\u2015−]|\bminus /g, '-')
    .replace(/\bplus /g, '+')
    .replace(/\b(?:calm(?! down)|windless)\b/g, 'light wind')
    .replace(/\bsnow ?flakes\b/g, 'light snow')
    .replace(/['’]s\b/g, '')
    .replace(/\bzero\b/g, '0')
    .replace(/° ?с/g, '°')
    .replace(/n['’]t\b|\bcannot\b/g, ' not')
    .replace(/m ?\/ ?s/g, 'm/s')
    .replace(/\b(north|south)[- ](?=east|west)/g, '$1')
    .replace(/\bbetween ([-+]?\d+) and /g, '$1..');
}

/** A slip is put right only if it can mean one thing: "northest" is left unknown. */
function respell(word: string, { root, words }: Lexicon): string {
  if (words.has(word)) return word;
  const stem = stemsOf(word).find((candidate) => words.has(candidate));
  if (stem) return stem;
  const candidates = corrections(word, [...words]);
  const meanings = distinct(candidates.map((candidate) => root.next.get(candidate)?.token));
  return meanings.length === 1 ? candidates[0]! : word;
}

/** Adding zero turns "-0" into a plain zero. */
const toNumber = (text: string): number => Number(text.replace(' ', '').replace(',', '.')) + 0;

/** In "5-11" the hyphen makes a range. In "0 -3" and "-5-11" it is also a minus. */
function readFigure(first: string, link = '', last = first): Figure {
  const minus = /^\d/.test(last) && (link === ' -' || (link === '-' && first.startsWith('-')));
  return { first: toNumber(first), last: toNumber(minus ? `-${last}` : last) };
}

/** The longest known phrase wins, a unit goes into its figure, and fillers are dropped. */
export function tokenise(sentence: string): Token[] {
  const lexicon = (built ??= buildLexicon());
  const pieces = [...normalise(sentence).matchAll(PIECE)];
  const words = pieces.map(([text, number]) => (number ? text : respell(text, lexicon)));
  const tokens: Token[] = [];

  for (let at = 0; at < words.length; at++) {
    const [, first, link, last] = pieces[at]!;
    let token: Token = first
      ? { type: 'figure', value: readFigure(first, link, last) }
      : { type: 'unknown', value: words[at]! };

    let entry = lexicon.root.next.get(words[at]!);
    for (let end = at; entry; entry = entry.next.get(words[++end] ?? '')) {
      if (entry.token) [token, at] = [entry.token, end];
    }

    const previous = tokens.at(-1);
    if (token.type === 'unit' && previous?.type === 'figure') previous.value.unit ??= token.value;
    else if (!is(token, 'filler')) tokens.push(token);
  }
  return tokens;
}
