import { millisecondsInHour } from 'date-fns/constants';
import * as v from 'valibot';

import { COUNTIES, type County } from './counties';
import { instant } from './fields';

export const WATERS = [
  'peipsi',
  'gulf-of-finland-east',
  'gulf-of-finland-west',
  'baltic-north',
  'vainameri',
  'gulf-of-riga-north',
] as const;

export const AREAS = [...COUNTIES, ...WATERS] as const;

export const WARNING_LEVELS = [1, 2, 3] as const;

export const WARNING_TYPES = [
  'Wind',
  'Glazed ice',
  'Fog',
  'Thunderstorm',
  'Heavy rain',
  'Heavy snow',
  'Blizzard',
  'Severe cold',
  'Heat',
  'High fire danger',
  'Dangerous water level',
] as const;

export type Area = (typeof AREAS)[number];
export type WarningLevel = (typeof WARNING_LEVELS)[number];
export type WarningType = (typeof WARNING_TYPES)[number];

const SOON_MS = 12 * millisecondsInHour;

const maybeText = v.optional(v.string());

/** One stretch of time in one area. An id covers several of each, so it is no list key. */
export const WarningSchema = v.object({
  id: v.string(),
  area: v.picklist(AREAS),
  isSea: v.boolean(),
  /** One of WARNING_TYPES, or else the provider's words. Empty if it gave none. */
  type: v.string(),
  /** The provider's Estonian words for a type that the app does not know. */
  typeEt: maybeText,
  level: v.picklist(WARNING_LEVELS),
  validFrom: instant,
  validTo: instant,
  textEt: maybeText,
  textEn: maybeText,
  textRu: maybeText,
  /** An advance notice: the agency may yet issue, move or withdraw it. */
  advance: v.boolean(),
  firstSeenAt: instant,
  /** As the notification log stood at the last fetch. The log itself decides what is sent. */
  notified: v.boolean(),
});

export type Warning = v.InferOutput<typeof WarningSchema>;

/** One stretch of a warning with all its areas. */
export interface MergedWarning extends Omit<Warning, 'area' | 'isSea'> {
  /** Unique in a merged list. */
  key: string;
  areas: Area[];
}

/** Whose warnings are wanted. The settings have this shape. */
export interface WarningScope {
  counties: readonly County[];
  seaWarnings: boolean;
}

export type WarningWindow = Pick<Warning, 'validFrom' | 'validTo'>;

export interface CurrentWarnings {
  active: MergedWarning[];
  upcoming: MergedWarning[];
}

export function isInForce({ validFrom, validTo }: WarningWindow, now: number): boolean {
  return Date.parse(validFrom) <= now && now < Date.parse(validTo);
}

function areasOf({ counties, seaWarnings }: WarningScope): readonly Area[] {
  return seaWarnings ? [...counties, ...WATERS] : counties;
}

export function watchesAnyOf(scope: WarningScope, areas: readonly Area[]): boolean {
  return areasOf(scope).some((area) => areas.includes(area));
}

/** Those that have not ended: the highest level first, then land before water, then by start. */
export function warningsFor(
  warnings: readonly Warning[],
  scope: WarningScope,
  now: number,
): Warning[] {
  const wanted = new Set(areasOf(scope));
  return warnings
    .filter(({ area, validTo }) => wanted.has(area) && now < Date.parse(validTo))
    .sort(
      (a, b) =>
        b.level - a.level ||
        Number(a.isSea) - Number(b.isSea) ||
        Date.parse(a.validFrom) - Date.parse(b.validFrom) ||
        AREAS.indexOf(a.area) - AREAS.indexOf(b.area),
    );
}

/** Joins the records that differ only in their area, and keeps their order. */
export function mergeAreas(warnings: readonly Warning[]): MergedWarning[] {
  const merged = new Map<string, MergedWarning>();
  for (const { area, isSea: _, ...warning } of warnings) {
    const { id, type, level, validFrom, validTo, advance, textEt, textEn } = warning;
    const key = JSON.stringify([id, type, level, validFrom, validTo, advance, textEt, textEn]);
    if (!merged.has(key)) merged.set(key, { ...warning, key, areas: [] });
    merged.get(key)!.areas.push(area);
  }
  return [...merged.values()];
}

/** What a reader is shown at this time. Each list has the highest level first. */
export function currentWarnings(
  warnings: readonly Warning[],
  scope: WarningScope,
  now: number,
): CurrentWarnings {
  const merged = mergeAreas(warningsFor(warnings, scope, now));
  return {
    active: merged.filter((warning) => isInForce(warning, now)),
    upcoming: merged.filter((warning) => !isInForce(warning, now)),
  };
}

/**
 * A county's warnings that are in force or begin within 12 hours, the highest level first.
 * Adjoining stretches of one level are joined, so that a change of text does not read as the end.
 */
export function pressingWarnings(
  warnings: readonly Warning[],
  county: County,
  now: number,
): Warning[] {
  const joined: Warning[] = [];
  const latest = new Map<string, Warning>();
  for (const warning of warningsFor(warnings, { counties: [county], seaWarnings: false }, now)) {
    const start = Date.parse(warning.validFrom);
    const earlier = latest.get(warning.id);
    if (earlier?.level === warning.level && start <= Date.parse(earlier.validTo)) {
      if (warning.validTo > earlier.validTo) earlier.validTo = warning.validTo;
    } else if (start <= now + SOON_MS) {
      const stretch = { ...warning };
      joined.push(stretch);
      latest.set(warning.id, stretch);
    }
  }
  return joined;
}

/** Fills in the app's own fields of a new reply, by id. */
export function withOwnFields(
  fresh: Warning[],
  earlier: Warning[],
  notifiedIds: string[],
): Warning[] {
  const firstSeen = new Map(earlier.map(({ id, firstSeenAt }) => [id, firstSeenAt]));
  return fresh.map((warning) => ({
    ...warning,
    firstSeenAt: firstSeen.get(warning.id) ?? warning.firstSeenAt,
    notified: notifiedIds.includes(warning.id),
  }));
}
