import { millisecondsInDay } from 'date-fns/constants';

export interface TallinnTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:MM */
  clock: string;
}

// date-fns-tz goes through the device's own zone and is an hour out near a clock change.
const TALLINN = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Tallinn',
  hourCycle: 'h23',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
});

export function inTallinn(instant: number | string): TallinnTime {
  const { year, month, day, hour, minute } = Object.fromEntries(
    TALLINN.formatToParts(new Date(instant)).map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, clock: `${hour}:${minute}` };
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
