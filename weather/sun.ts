import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getTimes } from 'suncalc';

import type { Point } from './geo';
import { inTallinn, middayOf } from './time';

export interface SunDay {
  sunrise: number;
  sunset: number;
  minutes: number;
}

const toMinute = (time: Date): number =>
  Math.round(time.getTime() / millisecondsInMinute) * millisecondsInMinute;

/** The times are whole minutes, so that the day length is the difference of the two shown. */
export function sunDay(date: string, { lat, lon }: Point): SunDay {
  const times = getTimes(middayOf(date), lat, lon);
  // Estonia lies south of the Arctic Circle: the sun rises and sets every day.
  const sunrise = toMinute(times.sunrise!);
  const sunset = toMinute(times.sunset!);
  return { sunrise, sunset, minutes: differenceInMinutes(sunset, sunrise) };
}

export function isDaylight(instant: number, place: Point): boolean {
  const { sunrise, sunset } = sunDay(inTallinn(instant).date, place);
  return instant >= sunrise && instant < sunset;
}
