import * as v from 'valibot';

import { calendarDate, instant, maybePhenomenon, maybeWithin } from './fields';
import { type Details, DetailsSchema, type Wind, WindSchema } from './forecastFacts';
import { LIMITS } from './limits';
import type { Phenomenon } from './phenomena';
import { inTallinn } from './time';

/** A date's night comes before its day. */
export const PERIODS = ['night', 'day'] as const;
/** Selge's own reckoning: the agency does not say which hours its night and day cover. */
export const PERIOD_ENDS = { night: '06:00', day: '18:00' };
export const PLACES = ['Harku', 'Jõhvi', 'Tartu', 'Pärnu', 'Kuressaare', 'Türi'] as const;

export type Period = (typeof PERIODS)[number];
export type Place = (typeof PLACES)[number];

const RegionNoteSchema = v.object({
  place: v.picklist(PLACES),
  period: v.picklist(PERIODS),
  phenomenon: maybePhenomenon,
  /** The feed gives a minimum by night and a maximum by day. */
  tempMinC: maybeWithin(LIMITS.airC),
  tempMaxC: maybeWithin(LIMITS.airC),
});

/** The agency's own text for a night or a day. Only the first date has the waters. */
const PassagesSchema = v.object({
  land: v.optional(v.string()),
  sea: v.optional(v.string()),
  peipsi: v.optional(v.string()),
});

export const WordingSchema = v.object({
  date: calendarDate,
  nightWording: v.optional(PassagesSchema),
  dayWording: v.optional(PassagesSchema),
  fetchedAt: instant,
});

export const ForecastDaySchema = v.object({
  date: calendarDate,
  nightMinC: maybeWithin(LIMITS.airC),
  nightMaxC: maybeWithin(LIMITS.airC),
  dayMinC: maybeWithin(LIMITS.airC),
  dayMaxC: maybeWithin(LIMITS.airC),
  nightPhenomenon: maybePhenomenon,
  dayPhenomenon: maybePhenomenon,
  /** Over night and day together. */
  windMinMs: maybeWithin(LIMITS.windMs),
  windMaxMs: maybeWithin(LIMITS.windMs),
  gustMs: maybeWithin(LIMITS.windMs),
  nightWind: v.optional(WindSchema),
  dayWind: v.optional(WindSchema),
  nightDetails: v.optional(DetailsSchema),
  dayDetails: v.optional(DetailsSchema),
  nightWording: v.optional(PassagesSchema),
  dayWording: v.optional(PassagesSchema),
  regions: v.array(RegionNoteSchema),
  /** When this version was first received: the feed has no issue time. */
  issuedAt: instant,
  fetchedAt: instant,
});

export type RegionNote = v.InferOutput<typeof RegionNoteSchema>;
export type Passages = v.InferOutput<typeof PassagesSchema>;
export type Wording = v.InferOutput<typeof WordingSchema>;
export type ForecastDay = v.InferOutput<typeof ForecastDaySchema>;

/** The facts of one paragraph. */
export interface HalfDay {
  phenomenon?: Phenomenon;
  minC?: number;
  maxC?: number;
  wind?: Wind;
  details?: Details;
  regions: RegionNote[];
}

export function halfDay(day: ForecastDay, period: Period): HalfDay {
  return {
    phenomenon: day[`${period}Phenomenon`],
    minC: day[`${period}MinC`],
    maxC: day[`${period}MaxC`],
    wind: day[`${period}Wind`],
    details: day[`${period}Details`],
    regions: day.regions.filter((region) => region.period === period),
  };
}

export function daysAhead(days: readonly ForecastDay[], now: number): ForecastDay[] {
  const today = inTallinn(now).date;
  return days.filter((day) => day.date >= today);
}

function contentOf(days: readonly ForecastDay[]): string {
  // The schema puts the fields in one order, wherever the days came from.
  const ordered = v.parse(v.array(ForecastDaySchema), days);
  // The sea forecast is reissued on a timetable of its own.
  const ignored = ['issuedAt', 'fetchedAt', 'sea'];
  return JSON.stringify(ordered, (key, value) => (ignored.includes(key) ? undefined : value));
}

/** A forecast that has not changed keeps the time at which it was first received. */
export function keepIssueTime(
  fresh: ForecastDay[],
  known: readonly ForecastDay[] = [],
): ForecastDay[] {
  const issuedAt = known[0]?.issuedAt;
  if (issuedAt === undefined || contentOf(fresh) !== contentOf(known)) return fresh;
  return fresh.map((day) => ({ ...day, issuedAt }));
}
