import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const OLD_AFTER_MINUTES = 90;

/** Whole minutes, and never negative: a phone's clock can run behind the provider's. */
export function ageInMinutes(instant: string, now: number): number {
  return Math.max(0, differenceInMinutes(now, instant));
}

export function isOld(instant: string, now: number): boolean {
  return ageInMinutes(instant, now) > OLD_AFTER_MINUTES;
}
