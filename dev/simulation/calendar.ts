// Tallinn time from the time zone database, and not from the app's own arithmetic.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const TALLINN = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Tallinn',
  dateStyle: 'short',
  timeStyle: 'short',
});

export const iso = (time: number): string => new Date(time).toISOString();

export function wallTime(time: number): { date: string; clock: string } {
  const text = TALLINN.format(time);
  return { date: text.slice(0, 10), clock: text.slice(-5) };
}

export function addDays(date: string, days: number): string {
  return iso(Date.parse(date) + days * DAY).slice(0, 10);
}

/** A repeated time is its first pass; a skipped one is read in winter time. */
export function instantOf(date: string, clock: string): number {
  const summer = Date.parse(`${date}T${clock}+03:00`);
  return wallTime(summer).clock === clock ? summer : summer + HOUR;
}
