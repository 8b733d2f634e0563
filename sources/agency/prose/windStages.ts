import { FORCES, isSeaside, type Scope, type WindZone } from '@/weather/forecastFacts';
import { LIMITS } from '@/weather/limits';
import type { CompassPoint } from '@/weather/wind';

import { scopeOf } from './scope';
import { type Clause, distinct, type Figure, has, is, says, type Token, valuesOf } from './token';

type Heading = Pick<WindZone, 'directions' | 'broad' | 'turning'>;

const EVERYWHERE: Scope = { areas: [] };

/** No wind has a minus, so "5 -11" is a range. */
function figureOf(clause: Clause): Figure | undefined {
  const [figure] = valuesOf(clause, 'figure');
  return figure && { ...figure, last: Math.abs(figure.last) };
}

const namesDirection = (tokens: Token[]): boolean =>
  has(tokens, 'point') || says(tokens, 'variable');

/** The directions that lead up to a figure. A time or a verb of turning parts earlier from later. */
function readHeading(tokens: Token[]): Heading {
  const groups: Token[][] = [[]];
  tokens.forEach((token, at) => {
    const fromTo = is(token, 'to') && is(tokens[at - 2], 'from');
    if (fromTo || token.type === 'time' || is(token, 'turning')) groups.push([]);
    // In "from the west the wind turns north", the west is where the change begins.
    const origin =
      is(tokens[at - 1], 'from') && !is(tokens[at + 1], 'to') && !says(tokens.slice(0, at), 'wind');
    if (!origin) groups.at(-1)!.push(token);
  });

  const [first = [], ...later] = groups.filter(namesDirection);
  const pointsOf = (group: Token[]): CompassPoint[] =>
    distinct(valuesOf(group, 'point').map(({ point }) => point));
  const broad =
    says(first, 'about', 'mostly') ||
    valuesOf(first, 'point').some(({ ending }) => ending === 'erly');
  return {
    directions: says(first, 'variable') ? 'variable' : pointsOf(first),
    broad: broad || undefined,
    turning: later.length > 0 ? pointsOf(later.at(-1)!) : undefined,
  };
}

/** The place that a clause names. Gusts that come with some weather blow only where it is. */
function placeOf(clause: Clause): Scope | undefined {
  const { areas, extent } = scopeOf(clause);
  const kinds = says(clause, 'gust') ? valuesOf(clause, 'kind') : [];
  if (kinds.includes('thunder') || areas.includes('underThunder')) {
    return { areas: ['underThunder'] };
  }
  if (areas.includes('elsewhere')) return EVERYWHERE;
  if (areas.length > 0) return { areas };
  return extent === 'some' || kinds.length > 0 ? { areas, extent: 'some' } : undefined;
}

function isSound(clause: Clause): boolean {
  const at = clause.findIndex(({ type }) => type === 'figure');
  const figure = figureOf(clause);
  if (!figure) return true;
  const { first, last, unit } = figure;
  const [min, max] = LIMITS.windMs;
  // An unknown word after a bare number may be its unit.
  const inMs = unit ? unit === 'ms' : clause[at + 1]?.type !== 'unknown';
  return inMs && min <= first && first <= last && last <= max;
}

/** "In gusts 15, on the coast up to 20": the word is not repeated, but 20 is a gust too. */
function carriesGust(clause: Clause, gust: Figure, next: Clause = []): boolean {
  const { first, last } = figureOf(clause)!;
  const hasOwnGust = says(next, 'gust') && !placeOf(next) && !has(next, 'time');
  if (hasOwnGust) return false;
  return first === last ? last >= gust.first || !placeOf(clause) : first >= gust.first;
}

/**
 * An area holds until the next is named. But a new speed is the general wind again if the area
 * had only gusts, if the coast is then named anew, or if it is too low for the coast.
 */
function leavesArea(speed: Figure, stages: WindZone[], place: Scope, rest: Clause[]): boolean {
  const general = stages[0];
  const here = stages.filter(({ areas }) => areas === place.areas);
  if (!general || here.length === 0 || here.includes(general)) return false;
  return (
    here.every(({ minMs }) => minMs === undefined) ||
    (isSeaside(place) && speed.first <= (general.minMs ?? 0)) ||
    rest.some((clause) => valuesOf(clause, 'area').some((area) => place.areas?.includes(area)))
  );
}

function withoutFigures(lead: Token[], place: Scope): WindZone[] {
  const forces = valuesOf(lead, 'force');
  const force = FORCES.filter((candidate) => forces.includes(candidate)).at(-1);
  if (says(lead, 'not', 'gust') || has(lead, 'kind')) return [];
  const { directions, broad } = readHeading(lead);
  return force || namesDirection(lead) ? [{ ...place, directions, broad, force }] : [];
}

/** What each figure of one sentence says, and where. Undefined if any of them makes no sense. */
export function readStages(clauses: Clause[]): WindZone[] | undefined {
  if (!clauses.every(isSound)) return undefined;

  const stages: WindZone[] = [];
  let place = EVERYWHERE;
  /** The words since the last figure. */
  let lead: Token[] = [];
  let inAside = false;
  let lastGust: Figure | undefined;

  for (const [at, clause] of clauses.entries()) {
    const figure = figureOf(clause);
    const named = placeOf(clause);
    const opening = stages.length === 0;

    // "Southwest, on the islands west wind 5-10": the figures are everyone's.
    if (named && opening && place === EVERYWHERE && namesDirection(clause)) {
      inAside ||= namesDirection(lead) && !says(lead, 'wind');
    }
    if (named && !inAside) {
      if (opening) stages.push(...withoutFigures(lead, place));
      const listed = lead.every(({ type }) => type === 'area') ? valuesOf(lead, 'area') : [];
      place = { ...named, areas: distinct([...listed, ...(named.areas ?? [])]) };
      lead = [];
    } else if (figure && !opening && has(clause, 'unknown') && !namesDirection(clause)) {
      place = { areas: [], extent: 'some' };
    }
    if (!inAside) lead.push(...clause);
    if (!figure) continue;

    const exceeds = says(clause, 'beyond') && !says(clause, 'not');
    const carried =
      lastGust && !namesDirection(lead) && carriesGust(clause, lastGust, clauses[at + 1]);
    if (says(clause, 'gust') || carried) {
      lastGust = figure;
      const gustsExceed = exceeds || undefined;
      stages.push({ ...place, ...readHeading(lead), gustMs: figure.last, gustsExceed });
    } else {
      if (exceeds) return undefined;
      const isRange = figure.first < figure.last;
      if (isRange && !named && leavesArea(figure, stages, place, clauses.slice(at + 1))) {
        place = EVERYWHERE;
      }
      lastGust = undefined;
      const minMs = isRange || (opening && !says(clause, 'to')) ? figure.first : undefined;
      stages.push({ ...place, ...readHeading(lead), minMs, maxMs: figure.last });
    }
    lead = [];
    inAside = false;
  }
  // After the figures, a change of direction is left out, but "on the coast strong" is not.
  const wordsOnly = !clauses.some(figureOf);
  const closing = withoutFigures(lead, place).filter(
    ({ force }) => wordsOnly || force === 'strong',
  );
  return [...stages, ...closing];
}
