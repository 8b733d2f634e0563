import type { Period } from '@/weather/forecast';
import { type Details, isFall, type Temperature, type WindZone } from '@/weather/forecastFacts';

import { clausesByTopic } from './clauses';
import { resolvePhrases } from './scope';
import { type Range, readTemperatures } from './temperature';
import { type Clause, has, is, says, type Token, valuesOf } from './token';
import { tokenise } from './tokenise';
import { readWeather, type Remark } from './weather';
import { readStages } from './windStages';

const STRONG_GUST_MS = 15;

/** Up to a full stop that is no part of "2..7" or "0.5". */
const SENTENCE = /(?:\.{2,4}(?= ?[^a-z. ])|\.(?=\d)|[^.!?])+[.!?]{0,4}/gi;

export interface Context extends Range {
  period: Period;
}

export interface Sentence {
  text: string;
  words: Token[];
}

interface Reading {
  windClauses: Clause[];
  /** Undefined when the sentence has wind figures that could not be read. */
  stages: WindZone[] | undefined;
  temperatures: Temperature[];
  remarks: Remark[];
  dry: Details['dry'];
  understood: boolean;
}

/** "On the coast 15-20." has no subject: the full stop before it stands for a comma. */
function isFragment(words: Token[]): boolean {
  return (
    has(words, 'figure') &&
    !says(words, 'wind', 'gust', 'variable', 'temperature', 'otherSubject') &&
    !has(resolvePhrases(words), 'point', 'kind', 'unknown')
  );
}

export function splitSentences(prose: string): Sentence[] {
  const sentences: Sentence[] = [];
  for (const text of prose.match(SENTENCE) ?? []) {
    const words = tokenise(text);
    const last = sentences.at(-1);
    if (last && has(last.words, 'figure') && isFragment(words)) {
      last.text += text;
      last.words.push({ type: 'mark', value: 'comma' }, ...words);
    } else {
      sentences.push({ text: text.trim(), words });
    }
  }
  return sentences;
}

/** A text that breaks off after a bare number may have lost digits, or the gusts that followed. */
function isCutShort({ text, words }: Sentence): boolean {
  const last = words.at(-1);
  const closed =
    /[^.][.!?]$|[^\d.][.!?]+$/.test(text) || (last?.type === 'figure' && last.value.unit);
  return has(words, 'figure') && !closed;
}

/** Hazards that are named along with the wind, and gusts that have no figure. */
function hazardsIn(windClause: Clause): Clause {
  return windClause.flatMap((token): Token | Token[] => {
    if (token.value === 'thunder') return { type: 'area', value: 'underThunder' };
    if (is(token, 'gust', 'gusty') && !has(windClause, 'figure')) {
      return { type: 'kind', value: 'squalls' };
    }
    return token.type === 'kind' && isFall(token.value) ? [] : token;
  });
}

/** By day the morning is not ahead, and frost under air that does not freeze is on the ground. */
function inContext(token: Token, { period, minC = -1 }: Context): Token {
  if (period === 'day' && token.value === 'byMorning') return { type: 'time', value: 'morning' };
  return is(token, 'frost') && minC >= 0 ? { type: 'kind', value: 'groundFrost' } : token;
}

export function readSentence(sentence: Sentence, context: Context): Reading {
  const tokens = resolvePhrases(sentence.words).map((token) => inContext(token, context));
  const { weather, wind, temperature } = clausesByTopic(tokens);

  const unknown = valuesOf(tokens, 'unknown').length;
  const length = sentence.words.filter(
    (word) => word.type !== 'figure' && !is(word, 'comma'),
  ).length;
  const legible = unknown <= length / 2 && !isCutShort(sentence);

  const speeds = valuesOf(wind.flat(), 'figure');
  const stages = legible ? readStages(wind) : speeds.length > 0 ? undefined : [];
  const { air, frost } = readTemperatures(legible ? temperature : [], context);
  const { remarks, dry } = readWeather(weather);
  const withWind = wind.map(hazardsIn).filter((clause) => has(clause, 'kind'));
  remarks.push(...frost, ...readWeather(withWind).remarks);

  // The wind elements that stand in are inland, and would make a storm look like a breeze.
  if (!stages && says(tokens, 'gust') && speeds.some(({ last }) => last >= STRONG_GUST_MS)) {
    remarks.push({ kind: 'squalls', extent: 'some', possible: true });
  }

  const understood = legible && unknown === 0 && !!stages && !has(weather.flat(), 'figure');
  return { windClauses: wind, stages, temperatures: air, remarks, dry, understood };
}
