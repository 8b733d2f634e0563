import type { HalfDay } from './forecast';
import {
  type Details,
  type Fall,
  type Hazard,
  HAZARDS,
  HEAVY,
  isFall,
  isWet,
  type Kind,
  familyOf,
  type Mention,
  type Scope,
  zonesOf,
} from './forecastFacts';
import type { Phenomenon } from './phenomena';

const LIGHT = {
  rain: 'lightRain',
  showers: 'lightShowers',
  sleet: 'lightSleet',
  snow: 'lightSnow',
  snowShowers: 'lightSnowShowers',
} as const;

export type FallName =
  Fall | (typeof LIGHT)[keyof typeof LIGHT] | 'heavyShowers' | 'heavySnowShowers';

/** What each code stands for in the prose. The others describe only the clouds. */
const CODES: Partial<Record<Phenomenon, Mention & { name?: FallName }>> = {
  'Light shower': { kind: 'showers', light: true },
  'Moderate shower': { kind: 'showers' },
  'Heavy shower': { kind: 'showers', name: 'heavyShowers' },
  'Light rain': { kind: 'rain', light: true },
  'Moderate rain': { kind: 'rain' },
  'Heavy rain': { kind: 'rain', name: 'heavyRain' },
  'Light sleet': { kind: 'sleet', light: true },
  'Moderate sleet': { kind: 'sleet' },
  'Light snow shower': { kind: 'snowShowers', light: true },
  'Moderate snow shower': { kind: 'snowShowers' },
  'Heavy snow shower': { kind: 'snowShowers', name: 'heavySnowShowers' },
  'Light snowfall': { kind: 'snow', light: true },
  'Moderate snowfall': { kind: 'snow' },
  'Heavy snowfall': { kind: 'snow', name: 'heavySnow' },
  Snowstorm: { kind: 'blizzard' },
  'Blowing snow': { kind: 'blizzard' },
  'Drifting snow': { kind: 'drifting' },
  'Risk of glaze': { kind: 'glaze', possible: true },
  Glaze: { kind: 'glaze' },
  Hail: { kind: 'hail' },
  Mist: { kind: 'mist' },
  Fog: { kind: 'fog' },
  Thunder: { kind: 'thunder' },
  Thunderstorm: { kind: 'thunder' },
};

/** The lesser of a pair would only repeat the greater. */
const OUTDONE_BY: Partial<Record<Kind, Kind>> = { mist: 'fog', drifting: 'blizzard' };

interface Statement extends Scope {
  possible?: boolean;
}

/** The kinds of precipitation that fall in the same places at the same time. */
export interface Spell extends Statement {
  names: FallName[];
}

export interface Occurrence extends Statement {
  kind: Hazard | 'precipitation' | 'thunderAndHail';
  minC?: number;
}

/** A paragraph's weather, each thing once. */
export interface Sky {
  /** The code, when the prose adds nothing to it. */
  phenomenon?: Phenomenon;
  /** The code as the prose qualifies it, unless it is among the spells or the storm. */
  opening?: Occurrence;
  dry?: Details['dry'];
  spells: Spell[];
  storm: Occurrence[];
  hazards: Occurrence[];
}

export function circumstances({ areas = [], extent, when, possible = false }: Statement): string {
  return JSON.stringify([areas, extent, when, possible]);
}

function nameOf(kind: Fall, light?: boolean): FallName {
  return light && kind in LIGHT ? LIGHT[kind as keyof typeof LIGHT] : kind;
}

/** The code says what falls and how hard; the prose says where, when, and what else. */
function nameFalls(code: (typeof CODES)[Phenomenon], mentions: Mention[]): Spell[] {
  const falls = mentions.flatMap(({ kind, ...mention }) =>
    isFall(kind) ? { ...mention, kind, names: [nameOf(kind, mention.light)] } : [],
  );
  if (!code || !isFall(code.kind)) return falls;

  const names = [code.name ?? nameOf(code.kind, code.light)];
  const own = falls.find(({ kind }) => familyOf(kind) === familyOf(code.kind));
  // The prose has then said itself where it is heavy and where it is not.
  if (falls.some(({ kind }) => kind === HEAVY[code.kind])) return falls;
  if (own) return falls.map((fall) => (fall === own ? { ...own, names } : fall));
  // The feed has no codes for these, and calls them rain.
  const exact = falls.some(({ kind }) => kind === 'drizzle' || kind === 'freezingRain');
  if (exact && code.kind === 'rain') return falls;
  return [
    { ...(mentions.find(({ kind }) => kind === 'precipitation') ?? falls[0]), names },
    ...falls,
  ];
}

function groupSpells(falls: Spell[]): Spell[] {
  const spells = new Map<string, Spell>();
  for (const fall of falls) {
    const earlier = spells.get(circumstances(fall))?.names ?? [];
    spells.set(circumstances(fall), { ...fall, names: [...earlier, ...fall.names] });
  }
  return [...spells.values()];
}

function joinStorm(storm: Occurrence[]): Occurrence[] {
  const [thunder, hail] = storm;
  const together = thunder && hail && circumstances(thunder) === circumstances(hail);
  return together ? [{ ...thunder, kind: 'thunderAndHail' }] : storm;
}

/** Whether the prose already gives the whole country this weather, and no other of its sort. */
export function isToldOfAll({ details }: HalfDay, phenomenon: Phenomenon): boolean {
  const code = CODES[phenomenon];
  const alike = (details?.mentions ?? []).filter(({ kind }) =>
    isFall(code?.kind) ? isFall(kind) : kind === code?.kind,
  );
  const [only] = alike;
  if (!code || code.name || !only || alike.length > 1) return false;
  return (
    only.kind === code.kind &&
    only.light === code.light &&
    circumstances(only) === circumstances(code)
  );
}

export function describeSky({ phenomenon, details, wind, regions }: HalfDay): Sky {
  const told = details?.mentions ?? [];
  const code = phenomenon && CODES[phenomenon];
  const qualified =
    code &&
    told.some(
      ({ kind }) =>
        kind === code.kind || kind === OUTDONE_BY[code.kind] || (isWet(code.kind) && isWet(kind)),
    );

  const spells = groupSpells(nameFalls(qualified ? code : undefined, told));
  const all = code ? [...told, code] : told;
  const occurrences = HAZARDS.flatMap((kind): Occurrence[] => {
    const mention = (qualified ? all : told).find((candidate) => candidate.kind === kind);
    const outdone = all.some((other) => other.kind === OUTDONE_BY[kind]);
    return mention && !outdone ? [{ ...mention, kind }] : [];
  });

  const storm = occurrences.filter(({ kind }) => kind === 'thunder' || kind === 'hail');
  const rest = occurrences.filter((occurrence) => !storm.includes(occurrence));
  const opening = rest.find(
    ({ kind }) => code && [code.kind, OUTDONE_BY[code.kind]].some((own) => own === kind),
  );
  const unnamed = spells.length === 0 && told.find(({ kind }) => kind === 'precipitation');
  const wetSomewhere = [phenomenon, ...regions.map((region) => region.phenomenon)].some(
    (local) => local && isWet(CODES[local]?.kind),
  );
  const thundery = [...zonesOf(wind), ...told].some(({ areas }) => areas?.includes('underThunder'));

  return {
    phenomenon: qualified ? undefined : phenomenon,
    opening,
    dry: wetSomewhere || thundery ? undefined : details?.dry,
    spells,
    storm: [
      ...(unnamed ? [{ ...unnamed, kind: 'precipitation' as const }] : []),
      ...joinStorm(storm),
    ],
    hazards: rest.filter((occurrence) => occurrence !== opening),
  };
}
