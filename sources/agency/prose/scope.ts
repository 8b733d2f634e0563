import { type Area, EXTENTS, type Scope } from '@/weather/forecastFacts';
import type { CompassPoint } from '@/weather/wind';

import { distinct, is, type Token, valuesOf } from './token';

const SOMEWHERE: Token = { type: 'extent', value: 'some' };
const COASTS: Partial<Record<CompassPoint, Area>> = { N: 'northCoast', W: 'westCoast' };

interface Phrase {
  meaning: Token[];
  end: number;
}

const area = (value: Area): Token => ({ type: 'area', value });
const areaOf = (token: Token | undefined): Area | undefined =>
  token?.type === 'area' ? token.value : undefined;

function coastsAt(points: CompassPoint[]): Token[] {
  if (points.length === 0) return [area('coast')];
  return points.flatMap((point) => {
    const coast = COASTS[point];
    return coast ? area(coast) : [area('coast'), SOMEWHERE];
  });
}

/** "Western, northern and eastern". After a bare "west", a comma ends the list. */
function readPoints(tokens: Token[], start: number): { points: CompassPoint[]; end: number } {
  const points: CompassPoint[] = [];
  let end = start;
  for (let token = tokens[end]; token?.type === 'point'; token = tokens[++end]) {
    points.push(token.value.point);
    const link = tokens[++end];
    const linked = is(link, 'and') || (is(link, 'comma') && token.value.ending === 'ern');
    if (!linked || tokens[end + 1]?.type !== 'point') break;
  }
  return { points, end };
}

/** A compass point is a place before a word for land or after "in". Otherwise it is the wind's. */
function readPlace(tokens: Token[], start: number): Phrase | undefined {
  const { points, end } = readPoints(tokens, start);
  const [noun, second, third] = tokens.slice(end, end + 3);
  const pair = [areaOf(noun), areaOf(second)];

  if (pair[0] && pair[1] && pair.includes('coast')) {
    // "The coast of the islands", "the Gulf of Riga coast".
    const owner = pair[0] === 'coast' ? pair[1] : pair[0];
    return { meaning: [area(owner === 'islands' ? 'islandCoasts' : owner)], end: end + 2 };
  }
  if (pair[0] === 'coast' && second?.type === 'point' && areaOf(third) === 'islands') {
    return { meaning: [area('islandCoasts')], end: end + 3 };
  }
  if (pair[0] === 'coast') return { meaning: coastsAt(points), end: end + 1 };
  if (pair[0] === 'islands') {
    return is(second, 'and') && areaOf(third) === 'coast'
      ? { meaning: [area('islands'), ...coastsAt(points)], end: end + 3 }
      : { meaning: [area('islands')], end: end + 1 };
  }
  if (points.length === 0) return pair[0] && { meaning: [area(pair[0])], end: end + 1 };

  const afterIn = is(tokens[start - 1], 'in') && !is(noun, 'wind');
  if (!afterIn && !is(noun, 'land') && !pair.includes('centre')) return undefined;
  // "The eastern part of the mainland" is the east alone.
  const ofMainland = is(noun, 'land') && (pair[1] === 'mainland' || pair[1] === 'inland');
  return { meaning: points.map(area), end: ofMainland ? end + 2 : end };
}

function readPhrase(tokens: Token[], at: number): Phrase | undefined {
  const [token, next] = [tokens[at], tokens[at + 1]];

  if (next?.type === 'time' && is(token, 'until', 'from')) {
    const value = is(token, 'until') ? 'atFirst' : 'later';
    return { meaning: [{ type: 'time', value }], end: at + 2 };
  }
  if (is(token, 'after') && next?.type === 'kind') return { meaning: [], end: at + 2 };
  if (is(token, 'from')) {
    // Where the weather comes from is not where it stays.
    const origin = readPlace(tokens, at + (is(next, 'in') ? 2 : 1));
    return origin && { meaning: [{ type: 'mark', value: 'moving' }], end: origin.end };
  }
  if (is(token, 'in') && next?.type === 'kind' && next.value === 'thunder') {
    return { meaning: [area('underThunder')], end: at + 2 };
  }
  if (is(token, 'in') && next?.type === 'unknown') {
    // A place that is not in the vocabulary is still not the whole country.
    let end = at + 2;
    while (tokens[end]?.type === 'unknown') end++;
    return { meaning: [SOMEWHERE], end };
  }
  return token?.type === 'point' || token?.type === 'area' ? readPlace(tokens, at) : undefined;
}

/** Reduces each phrase of place or time to its meaning, so that the points left are directions. */
export function resolvePhrases(tokens: Token[]): Token[] {
  const resolved: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const { meaning, end } = readPhrase(tokens, at) ?? { meaning: [tokens[at]!], end: at + 1 };
    const continuesList =
      areaOf(meaning[0]) && is(resolved.at(-1), 'and') && areaOf(resolved.at(-2));
    if (continuesList) resolved.pop();
    if (!is(meaning[0], 'in', 'land')) resolved.push(...meaning);
    at = end;
  }
  return resolved;
}

/** Where and when a clause holds. Of two extents the wider counts, and of two times neither. */
export function scopeOf(clause: Token[]): Scope & { areas: Area[] } {
  const extents = valuesOf(clause, 'extent');
  const times = distinct(valuesOf(clause, 'time'));
  return {
    areas: distinct(valuesOf(clause, 'area')),
    extent: extents.includes('many') ? 'many' : EXTENTS.find((extent) => extents.includes(extent)),
    when: times.length === 1 ? times[0] : undefined,
  };
}
