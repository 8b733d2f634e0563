import { millisecondsInDay } from 'date-fns/constants';

/** No provider is left alone for over a day, so a longer wait means that the clock was set back. */
export function mustWait(until: number | undefined, now: number): boolean {
  return until !== undefined && now < until && until - now <= millisecondsInDay;
}
