import { type Details, HEAVY, isFall, isLimited, type Mention } from '@/weather/forecastFacts';

import { scopeOf } from './scope';
import { type Clause, has, is, says, type Token, valuesOf } from './token';

/** One clause's word on one kind of weather. */
export interface Remark extends Mention {
  /** An `aside` tells only when it stops or how much falls; a `doubtful` one has unknown words. */
  standing?: 'aside' | 'doubtful';
}

const isSubject = (token: Token | undefined): boolean =>
  token?.type === 'kind' || is(token, 'cloud', 'clear', 'dry', 'frost', 'warmth');

/** "Rain, sleet and snow in places" is one list, whose commas part nothing. */
function joinLists(clauses: Clause[]): Clause[] {
  return clauses.reduceRight<Clause[]>((later, clause) => {
    const [next = [], ...rest] = later;
    const words = next.filter(({ type }) => type !== 'force');
    const afterKinds = words.findIndex(({ type }) => type !== 'kind');
    const listGoesOn =
      clause.at(-1)?.type === 'kind' &&
      afterKinds > 0 &&
      is(words[afterKinds], 'and') &&
      words[afterKinds + 1]?.type === 'kind';
    return listGoesOn ? [[...clause, ...next], ...rest] : [clause, ...later];
  }, []);
}

/** "Rain in the west and locally fog" is two statements; "rain and light snow in places" is one. */
function splitStatements(clause: Clause): Clause[] {
  const statements: Clause[] = [[]];
  clause.forEach((token, at) => {
    const current = statements.at(-1)!;
    const next = clause[clause[at + 1]?.type === 'force' ? at + 2 : at + 1];
    const inList = clause[at - 1]?.type === 'kind' && next?.type === 'kind';
    const parts = is(token, 'and', 'with') ? !inList : is(token, 'not') && next?.type === 'kind';
    if (parts && current.some(isSubject)) statements.push([token]);
    else current.push(token);
  });
  return statements;
}

/** The kinds that a statement names, each with the strength that stands before it. */
function readKinds(statement: Clause): Mention[] {
  if (says(statement, 'frost') && says(statement, 'ground')) return [{ kind: 'groundFrost' }];
  const forces = valuesOf(statement, 'force');
  const alone = valuesOf(statement, 'kind').length === 1;

  return statement.flatMap((token, at): Mention | Mention[] => {
    if (token.type !== 'kind') return [];
    const kind = token.value;
    const own = alone ? forces : valuesOf(statement.slice(Math.max(at - 1, 0), at), 'force');
    const heavy = own.includes('strong') && HEAVY[kind];
    // "Moderate or heavy rain" promises only the rain.
    if (heavy)
      return own.length > 1 ? [{ kind }, { kind: heavy, possible: true }] : { kind: heavy };
    const light = isFall(kind) && own.length > 0 && own.every((force) => force === 'light');
    return { kind, light: light || undefined };
  });
}

function isDenied(statement: Clause): boolean {
  return says(statement, 'not') || (says(statement, 'low') && says(statement, 'chance'));
}

function readRemarks(statement: Clause): Remark[] {
  if (isDenied(statement)) return [];
  const scope = scopeOf(statement);
  const possible = says(statement, 'chance') || undefined;
  const kinds = readKinds(statement).filter(
    ({ kind }) => kind !== 'fire' || says(statement, 'high'),
  );

  const unknown = valuesOf(statement, 'unknown').length;
  if (unknown > 0) {
    // One strange word does not silence a hazard: it is then at least possible.
    return kinds.map(({ kind }) =>
      unknown === 1 && !isFall(kind) && kind !== 'precipitation'
        ? { kind, extent: scope.areas.length > 0 ? 'some' : scope.extent, possible: true }
        : { kind, standing: 'doubtful' },
    );
  }
  const clears = statement.some(
    (token, at) => is(token, 'clear') && has(statement.slice(0, at), 'kind'),
  );
  if (clears || says(statement, 'ending') || valuesOf(statement, 'trend').includes('easing')) {
    const { extent } = scope;
    return kinds.map((kind) => ({ ...kind, extent, when: 'atFirst', possible, standing: 'aside' }));
  }
  if (scope.areas.includes('elsewhere')) scope.extent ??= 'some';
  // Weather on the move does not keep to the areas that are named on its way.
  if (says(statement, 'moving', 'from') || scope.areas.includes('elsewhere')) scope.areas = [];
  const standing = says(statement, 'amount') ? 'aside' : undefined;
  return kinds.map((kind) => ({ ...scope, possible, standing, ...kind }));
}

function readDryness(statement: Clause): Details['dry'] {
  const kinds = valuesOf(statement, 'kind');
  const dry = isDenied(statement)
    ? kinds.includes('precipitation') || kinds.includes('rain')
    : says(statement, 'dry');
  if (!dry || has(statement, 'unknown', 'force') || isLimited(scopeOf(statement))) return undefined;
  return says(statement, 'mostly', 'chance') ? 'mostly' : 'wholly';
}

/** What a statement leaves unsaid of time and place, and the one before it has said. */
function inherit(statement: Clause, last: Clause, ...types: Token['type'][]): Clause {
  return has(statement, ...types)
    ? statement
    : [...last.filter(({ type }) => types.includes(type)), ...statement];
}

/** "In the evening cloudy with rain", "locally showers and a risk of thunder", "sleet, also rain". */
function continueFrom(last: Clause, statement: Clause): Clause {
  const bare = statement.every((token) => token.type === 'kind' && isFall(token.value));
  if (!bare && !is(statement[0], 'and', 'with')) return statement;
  const sharesPlace = has(last, 'kind') && !has(statement, 'time');
  return inherit(
    sharesPlace ? inherit(statement, last, 'area', 'extent') : statement,
    last,
    'time',
  );
}

/**
 * Gives every statement a subject. One without it leads into the next ("in the evening, rain"),
 * or goes on about the last ("showers, locally heavy").
 */
function completeStatements(statements: Clause[]): Clause[] {
  const complete: Clause[] = [];
  let lead: Token[] = [];
  statements.forEach((statement, at) => {
    const last = complete.at(-1) ?? [];
    const goesOn =
      has(statement, 'force', 'trend') ||
      says(statement, 'ending', 'moving', 'mostly') ||
      isLimited(scopeOf(statements[at + 1] ?? statement));

    if (statement.some(isSubject)) {
      complete.push(continueFrom(last, [...lead, ...statement]));
      lead = [];
    } else if (has(statement, 'force') && !has(last, 'kind')) {
      // "Moderate, locally heavy rain."
      const kinds = (statements[at + 1] ?? []).filter(({ type }) => type === 'kind');
      complete.push([...statement, ...kinds.slice(0, 1)]);
    } else if (!goesOn || !has(last, 'kind')) {
      if (!has(statement, 'unknown')) lead.push(...statement);
    } else if (!isDenied(last)) {
      const kinds = last.filter(({ type }) => type === 'kind');
      const chance = last.filter((token) => is(token, 'chance'));
      const subjects = has(statement, 'force') ? kinds.slice(0, 1) : kinds;
      complete.push(inherit([...statement, ...subjects, ...chance], last, 'time'));
    }
  });
  return complete;
}

/** What one sentence says of precipitation and hazards. */
export function readWeather(clauses: Clause[]): { remarks: Remark[]; dry: Details['dry'] } {
  const statements = completeStatements(joinLists(clauses).flatMap(splitStatements));
  return {
    remarks: statements.flatMap(readRemarks),
    dry: statements.map(readDryness).find(Boolean),
  };
}
