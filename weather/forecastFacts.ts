import * as v from 'valibot';

import { maybeWithin } from './fields';
import { LIMITS } from './limits';
import { COMPASS } from './wind';

// What the forecaster's prose can tell, in no language.

const SEASIDE = [
  'islands',
  'saaremaa',
  'hiiumaa',
  'islandCoasts',
  'coast',
  'westCoast',
  'northCoast',
  'gulfOfRiga',
] as const;

/** A compass point stands for that part of the country. The last two go where the weather goes. */
export const AREAS = [
  ...SEASIDE,
  ...COMPASS,
  'centre',
  'inland',
  'mainland',
  'peipsi',
  'elsewhere',
  'underThunder',
  'underClearSky',
] as const;

export const TIMES = [
  'atFirst',
  'later',
  'beforeMidnight',
  'midnight',
  'afterMidnight',
  'byMorning',
  'morning',
  'forenoon',
  'noon',
  'afternoon',
  'byEvening',
  'evening',
] as const;

/** From the least weather to the most. */
export const EXTENTS = ['some', 'many', 'atTimes'] as const;

/** The kinds of precipitation that can share a sentence. */
export const FALLS = [
  'rain',
  'showers',
  'heavyRain',
  'drizzle',
  'freezingRain',
  'sleet',
  'snow',
  'snowShowers',
  'heavySnow',
] as const;

/** In the order in which they are written. */
export const HAZARDS = [
  'thunder',
  'hail',
  'squalls',
  'blizzard',
  'drifting',
  'fog',
  'mist',
  'groundFrost',
  'glaze',
  'slippery',
  'fire',
] as const;

export const FORCES = ['light', 'moderate', 'strong'] as const;

const ScopeSchema = v.object({
  areas: v.optional(v.array(v.picklist(AREAS))),
  extent: v.optional(v.picklist(EXTENTS)),
  when: v.optional(v.picklist(TIMES)),
});

const MentionSchema = v.object({
  ...ScopeSchema.entries,
  kind: v.picklist([...FALLS, 'precipitation', ...HAZARDS]),
  possible: v.optional(v.boolean()),
  light: v.optional(v.boolean()),
  /** Of ground frost. */
  minC: maybeWithin(LIMITS.airC),
});

/** With one end only, it is as far as the temperature goes there: "up to 13°", "down to −18°". */
const TemperatureSchema = v.object({
  ...ScopeSchema.entries,
  minC: maybeWithin(LIMITS.airC),
  maxC: maybeWithin(LIMITS.airC),
});

const DirectionsSchema = v.union([v.array(v.picklist(COMPASS)), v.literal('variable')]);

const WindZoneSchema = v.object({
  ...ScopeSchema.entries,
  directions: DirectionsSchema,
  /** "Westerly", as against "west". */
  broad: v.optional(v.boolean()),
  turning: v.optional(v.array(v.picklist(COMPASS))),
  force: v.optional(v.picklist(FORCES)),
  minMs: maybeWithin(LIMITS.windMs),
  maxMs: maybeWithin(LIMITS.windMs),
  gustMs: maybeWithin(LIMITS.windMs),
  gustsExceed: v.optional(v.boolean()),
});

/** The general wind. With no `areas` it is from the feed's wind elements, which are all inland. */
export const WindSchema = v.object({
  ...WindZoneSchema.entries,
  local: v.optional(v.array(WindZoneSchema)),
  change: v.optional(v.object({ ...ScopeSchema.entries, trend: v.picklist(['rising', 'easing']) })),
});

export const DetailsSchema = v.object({
  /** At most one of each kind. */
  mentions: v.array(MentionSchema),
  dry: v.optional(v.picklist(['wholly', 'mostly'])),
  /** The feed's range, split by area. */
  temperatures: v.array(TemperatureSchema),
});

export type Area = (typeof AREAS)[number];
export type Time = (typeof TIMES)[number];
export type Extent = (typeof EXTENTS)[number];
export type Fall = (typeof FALLS)[number];
export type Hazard = (typeof HAZARDS)[number];
export type Force = (typeof FORCES)[number];
export type Scope = v.InferOutput<typeof ScopeSchema>;
export type Mention = v.InferOutput<typeof MentionSchema>;
export type Kind = Mention['kind'];
export type Temperature = v.InferOutput<typeof TemperatureSchema>;
export type WindZone = v.InferOutput<typeof WindZoneSchema>;
export type Wind = v.InferOutput<typeof WindSchema>;
export type WindChange = NonNullable<Wind['change']>;
export type Details = v.InferOutput<typeof DetailsSchema>;

export const HEAVY: Partial<Record<Kind, Kind>> = {
  rain: 'heavyRain',
  showers: 'heavyRain',
  snow: 'heavySnow',
  snowShowers: 'heavySnow',
};

/** Showers that give way to rain are one wet spell, not two. */
export function familyOf(kind: Kind): Kind {
  if (kind === 'showers') return 'rain';
  return kind === 'snowShowers' ? 'snow' : kind;
}

export function isFall(kind: Kind | undefined): kind is Fall {
  return FALLS.some((fall) => fall === kind);
}

export function isWet(kind: Kind | undefined): boolean {
  return isFall(kind) || ['precipitation', 'thunder', 'hail', 'blizzard'].includes(kind ?? '');
}

export function isSeaside({ areas = [] }: Scope): boolean {
  return SEASIDE.some((area) => areas.includes(area));
}

/** Whether it holds only somewhere, or only for a time. */
export function isLimited({ areas, extent, when }: Scope): boolean {
  return Boolean(areas?.length || extent || when);
}

export function zonesOf(wind: Wind | undefined): WindZone[] {
  return wind ? [wind, ...(wind.local ?? [])] : [];
}
