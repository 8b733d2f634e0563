import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const OLD_AFTER_MINUTES = 90;

/** Whole minutes, and never negative: a phone's clock can run behind the provider's. */
export function ageInMinutes(instant: string, now: number): number {
  return Math.max(0, differenceInMinutes(now, instant));
}

/** On either side of now: a time far ahead comes from a wrong clock, and vouches for nothing. */
export function isWithin(minutes: number, instant: string, now: number): boolean {
  return Math.abs(differenceInMinutes(now, instant)) <= minutes;
}

export function isOld(instant: string, now: number): boolean {
  return !isWithin(OLD_AFTER_MINUTES, instant, now);
}

/** Further ahead than a slow clock explains. */
export function isFarAhead(instant: string, now: number): boolean {
  return Date.parse(instant) > now && isOld(instant, now);
}
