import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

export interface TallinnTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:MM */
  clock: string;
}

const MARCH = 2;
const OCTOBER = 9;

/** The EU's clocks change at 01:00 UTC on the last Sunday of March and of October. */
function clockChange(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month, 31, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * millisecondsInDay;
}

function isSummerTime(time: number): boolean {
  const year = new Date(time).getUTCFullYear();
  return time >= clockChange(year, MARCH) && time < clockChange(year, OCTOBER);
}

/**
 * Plain arithmetic, the same on every device. date-fns-tz is an hour out near a clock change, and
 * Intl on an iPhone lets the 12-hour setting override what it is asked for.
 */
export function inTallinn(instant: number | string): TallinnTime {
  const time = new Date(instant).getTime();
  const wall = new Date(time + (isSummerTime(time) ? 3 : 2) * millisecondsInHour).toISOString();
  return { date: wall.slice(0, 10), clock: wall.slice(11, 16) };
}

/**
 * The instant, in epoch milliseconds, of a date (YYYY-MM-DD) and clock (HH:MM or HH:MM:SS) in
 * Tallinn; NaN if they are neither. The hour that autumn repeats is read as its first pass, and the
 * hour that spring skips as the hour after it.
 */
export function fromTallinn(date: string, clock: string): number {
  const wall = new Date(isCalendarDate(date) ? `${date}T${clock}Z` : NaN).getTime();
  const ifSummer = wall - 3 * millisecondsInHour;
  return isSummerTime(ifSummer) ? ifSummer : ifSummer + millisecondsInHour;
}

/** Noon UTC, which falls on the same date in Tallinn. Read its fields with the UTC getters. */
export function middayOf(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function shiftDate(date: string, days: number): string {
  return new Date(middayOf(date).getTime() + days * millisecondsInDay).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  return !Number.isNaN(middayOf(text).getTime()) && shiftDate(text, 0) === text;
}
