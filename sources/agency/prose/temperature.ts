import { isLimited, type Mention, type Scope, type Temperature } from '@/weather/forecastFacts';
import { LIMITS } from '@/weather/limits';

import { extremes } from '../values';
import { scopeOf } from './scope';
import { type Clause, has, says, type Token, valuesOf } from './token';

export type Range = Pick<Temperature, 'minC' | 'maxC'>;

/** On a still, clear night the grass is rarely this much colder than the air. */
const MAX_GROUND_DROP_C = 10;

interface Reading {
  air: Temperature[];
  frost: Mention[];
}

function placeOf(clause: Clause, opening: boolean): Scope {
  const scope = scopeOf(clause);
  // A condition that cannot be put into words still limits the figure.
  const conditional = has(clause, 'unknown', 'kind') || says(clause, 'cloud', 'wind', 'clear');
  if (says(clause, 'clear') && scope.areas.length === 0) {
    return { ...scope, areas: ['underClearSky'] };
  }
  return conditional && !opening ? { ...scope, extent: 'some' } : scope;
}

/** A lone number beyond the range before it is how far the temperature goes. */
function readLimit(value: number, clause: Clause, before: Range | undefined): Range | undefined {
  if (!says(clause, 'about')) {
    if (value > (before?.maxC ?? Infinity)) return { maxC: value };
    if (value < (before?.minC ?? -Infinity)) return { minC: value };
    if (says(clause, 'to')) return undefined;
  }
  return { minC: value, maxC: value };
}

/** The figures of one sentence, in the air and on the ground. */
export function readTemperatures(clauses: Clause[], feed: Range): Reading {
  const { air, frost }: Reading = { air: [], frost: [] };
  let lead: Token[] = [];
  let lastRange: Range | undefined;
  let onGround = false;

  for (const own of clauses) {
    const clause = [...lead, ...own];
    const [figure] = valuesOf(own, 'figure');
    lead = figure ? [] : clause;
    if (!figure) continue;

    const minC = Math.min(figure.first, figure.last);
    const maxC = Math.max(figure.first, figure.last);
    if (minC < LIMITS.airC[0] || maxC > LIMITS.airC[1] || says(clause, 'not')) continue;
    const scope = placeOf(clause, air.length === 0);
    const exact = !says(clause, 'beyond') && [minC, maxC].every(Number.isInteger);
    onGround =
      says(clause, 'ground') ||
      valuesOf(clause, 'kind').includes('groundFrost') ||
      (onGround && !says(clause, 'temperature') && !has(clause, 'area'));

    if (onGround) {
      const drop = (feed.minC ?? air[0]?.minC ?? minC) - minC;
      const credible = exact && drop >= 0 && drop <= MAX_GROUND_DROP_C;
      const possible = minC === 0 || maxC > 0 || says(clause, 'chance') || undefined;
      if (minC <= 0) {
        frost.push({ kind: 'groundFrost', ...scope, possible, minC: credible ? minC : undefined });
      }
    } else if (exact && (air.length === 0 || isLimited(scope))) {
      if (minC < maxC) lastRange = { minC, maxC };
      const range = minC < maxC ? lastRange : readLimit(minC, clause, lastRange);
      if (range) air.push({ ...scope, ...range });
    }
  }
  return { air, frost };
}

/** The parts within the feed's range, provided that they begin with the first and span it whole. */
export function agreeingWith(feed: Range, parts: Temperature[]): Temperature[] {
  const { minC: low = -Infinity, maxC: high = Infinity } = feed;
  const within = parts.filter(
    (part, at) =>
      (at === 0 || isLimited(part)) &&
      [part.minC, part.maxC].every((end) => end === undefined || (end >= low && end <= high)),
  );
  const { min, max } = extremes(within.flatMap(({ minC, maxC }) => [minC, maxC]));
  const spans = min === (feed.minC ?? min) && max === (feed.maxC ?? max);
  return spans && within[0] === parts[0] ? within : [];
}
