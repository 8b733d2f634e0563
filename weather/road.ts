import * as v from 'valibot';

import { instant, maybeNumber, maybeWithin } from './fields';
import { LIMITS } from './limits';

export const ROAD_CONDITIONS = [
  'dry',
  'moist',
  'wet',
  'slippery',
  'ice',
  'snow',
  'unknown',
] as const;

export type RoadCondition = (typeof ROAD_CONDITIONS)[number];

export const RoadReadingSchema = v.object({
  /** The station's name. */
  stationId: v.string(),
  measuredAt: instant,
  surfaceTempC: maybeWithin(LIMITS.roadC),
  airTempC: maybeWithin(LIMITS.airC),
  condition: v.picklist(ROAD_CONDITIONS),
  /** The provider's own words, where the condition had to be assumed or could not be told. */
  unfamiliarStatus: v.optional(v.string()),
  /** Nearest first. Only a reply of the camera layer has any. */
  cameraUrls: v.array(v.string()),
  /** Where the station stands. */
  lat: maybeNumber,
  lon: maybeNumber,
});

export type RoadReading = v.InferOutput<typeof RoadReadingSchema>;

/** The provider's two codes, in upper case with underscores. */
export interface RoadStatus {
  surface?: string;
  aggregate?: string;
}

const SEEN_SURFACES = ['DRY', 'MOIST', 'WET', 'MOIST_AND_CHEMICAL', 'WET_AND_CHEMICAL'];
const SEEN_AGGREGATES = ['OK', 'COLD_WET_SURFACE', 'OVER_2_HOURS'];

const ICE = ['ICE', 'ICY'];
const SLIPPERY = ['FROST', 'FROSTY', 'SLUSH', 'SLUSHY', 'SLIPPERY'];
const SNOW = ['SNOW', 'SNOWY'];

/** Whole words only: SERVICE is not ICE. */
function says(code: string | undefined, words: string[]): boolean {
  return code?.split(/[^A-Z]/).some((word) => words.includes(word)) ?? false;
}

/** Temperature plays no part: main roads are salted, and wet below zero is not ice. */
export function roadCondition({ surface, aggregate }: RoadStatus): RoadCondition {
  if (aggregate === 'OVER_2_HOURS') return 'unknown';
  if (says(surface, ICE)) return 'ice';
  if (says(surface, SLIPPERY) || says(aggregate, [...SLIPPERY, ...ICE])) return 'slippery';
  if (says(surface, SNOW)) return 'snow';
  if (says(surface, ['WET'])) return 'wet';
  if (says(surface, ['MOIST'])) return 'moist';
  // No unfamiliar code is taken as an all-clear.
  return surface === 'DRY' ? 'dry' : 'unknown';
}

/** The codes that no known reply has had. That is true of every winter code. */
export function unfamiliarCodes({ surface, aggregate }: RoadStatus): string[] {
  const unseen = (code: string | undefined, seen: string[]): string[] =>
    code && !seen.includes(code) ? [code] : [];
  return [...unseen(surface, SEEN_SURFACES), ...unseen(aggregate, SEEN_AGGREGATES)];
}

/** The level of the bar beside a condition that calls for care. */
export const ROAD_HAZARDS: Partial<Record<RoadCondition, 1 | 2>> = { snow: 1, slippery: 1, ice: 2 };
