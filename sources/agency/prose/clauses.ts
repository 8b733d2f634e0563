import { type Clause, has, is, says, type Token, valuesOf } from './token';

export type Topic = 'weather' | 'wind' | 'temperature' | 'other';

const AMOUNT: Token = { type: 'mark', value: 'amount' };

function splitAtCommas(tokens: Token[]): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (is(token, 'comma')) runs.push([]);
    else runs.at(-1)!.push(token);
  }
  return runs.filter((run) => run.length > 0);
}

/** Where a comma is missing between two figures, the cut is at "and", or else after the first. */
function splitAtFigures(run: Token[]): Clause[] {
  const figures = run.flatMap(({ type }, at) => (type === 'figure' ? at : []));
  const cuts = figures.slice(1).map((next, index) => {
    const after = figures[index]! + 1;
    const link = run.slice(after, next).findIndex((token) => is(token, 'and', 'with'));
    return after + Math.max(link, 0);
  });
  return [0, ...cuts].map((start, index) => run.slice(start, cuts[index]));
}

/** "Locally rain West wind 5-10": without its full stop, the rain's extent would pass to the wind. */
function splitBeforeWind(clause: Clause): Clause[] {
  const start = clause.findIndex((token) => token.type === 'point' || is(token, 'variable'));
  const [before, after] = [clause.slice(0, start), clause.slice(start)];
  const runsOn = start > 0 && has(before, 'kind') && says(after, 'wind') && has(after, 'figure');
  return runsOn ? [before, after] : [clause];
}

function namesWind(tokens: Token[]): boolean {
  const units = valuesOf(tokens, 'figure').map(({ unit }) => unit);
  return (
    says(tokens, 'wind', 'gust', 'gusty') || units.includes('ms') || units.includes('otherSpeed')
  );
}

function ownTopic(clause: Clause, sentenceNamesWind: boolean): Topic | undefined {
  const [figure] = valuesOf(clause, 'figure');
  if (figure?.unit === 'ms') return 'wind';
  if (says(clause, 'otherSubject')) return 'other';
  if (figure?.unit === 'degrees' || says(clause, 'temperature')) return 'temperature';
  if (namesWind(clause)) return 'wind';
  const frosty =
    says(clause, 'ground', 'frost') || valuesOf(clause, 'kind').includes('groundFrost');
  if (frosty) return figure ? 'temperature' : 'weather';
  if (!figure && (has(clause, 'kind') || says(clause, 'cloud', 'clear', 'dry'))) return 'weather';
  return sentenceNamesWind && (has(clause, 'point') || says(clause, 'variable'))
    ? 'wind'
    : undefined;
}

/**
 * A sentence's clauses by topic. One that names no topic goes on with the topic before it,
 * unless it opens the sentence or is a figure after words about the sky.
 */
export function clausesByTopic(sentence: Token[]): Record<Topic, Clause[]> {
  // Amounts, heights and hours are not written, and must not be taken for anything that is.
  const tokens = sentence.map((token) =>
    token.type === 'figure' && token.value.unit === 'other' ? AMOUNT : token,
  );
  const clauses = splitAtCommas(tokens).flatMap(splitAtFigures).flatMap(splitBeforeWind);
  const windy = namesWind(tokens);
  const topics = clauses.map((clause) => ownTopic(clause, windy));
  const sorted: Record<Topic, Clause[]> = { weather: [], wind: [], temperature: [], other: [] };

  let topic: Topic | undefined;
  clauses.forEach((clause, at) => {
    const looksAhead = !topic || (topic === 'weather' && has(clause, 'figure'));
    topic = topics[at] ?? (looksAhead ? topics.slice(at).find(Boolean) : topic) ?? 'weather';
    sorted[topic].push(clause);
  });
  return sorted;
}
