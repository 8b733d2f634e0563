import { millisecondsInMinute } from 'date-fns/constants';

import { isOld } from '@/weather/freshness';
import { fromTallinn, inTallinn, shiftDate } from '@/weather/time';
import { isInForce } from '@/weather/warning';

import type { Content, Notice, Reading, Stamp } from './snapshot';

export interface Age {
  /** Absent when nothing has been received. */
  time?: string;
  /** Present once the data is old. */
  oldMark?: string;
}

export interface Shown {
  weather: Reading & Age;
  wind: Content['wind'];
  forecast: Content['forecast'] & Age;
  warning?: Notice;
  road: Reading & Age;
}

export function endOfDate(date: string): number {
  return fromTallinn(shiftDate(date, 1), '00:00');
}

const midnightAfter = ({ at }: Stamp): number => endOfDate(inTallinn(at).date);

function ageAt(stamp: Stamp | undefined, now: number): Age {
  if (!stamp) return {};
  if (isOld(stamp.at, now)) return { time: stamp.dated, oldMark: stamp.oldMark };
  return { time: now < midnightAfter(stamp) ? stamp.clock : stamp.dated };
}

/** What is still true at an instant, however long ago the snapshot was written. */
export function shownAt({ weather, wind, forecast, warnings, road }: Content, now: number): Shown {
  const isAhead = ({ endsAt }: { endsAt: number }): boolean => now < endsAt;
  return {
    weather: { ...weather, ...ageAt(weather.stamp, now) },
    wind,
    forecast: {
      ...forecast,
      ...ageAt(forecast.stamp, now),
      periods: forecast.periods.filter(isAhead),
      days: forecast.days.filter(isAhead),
    },
    warning: warnings.find((warning) => isInForce(warning, now)),
    road: { ...road, ...ageAt(road.stamp, now) },
  };
}

function firstOldMinute({ at }: Stamp): number {
  let time = Date.parse(at);
  while (!isOld(at, time)) time += millisecondsInMinute;
  return time;
}

/** The later instants at which `shownAt` can give something else, in order. */
export function changesAfter(
  { weather, forecast, warnings, road }: Content,
  now: number,
): number[] {
  const instants = [
    ...[weather, forecast, road].flatMap(({ stamp }) =>
      stamp ? [firstOldMinute(stamp), midnightAfter(stamp)] : [],
    ),
    ...[...forecast.periods, ...forecast.days].map(({ endsAt }) => endsAt),
    ...warnings.flatMap(({ validFrom, validTo }) => [Date.parse(validFrom), Date.parse(validTo)]),
  ];
  return [...new Set(instants)].filter((time) => time > now).sort((a, b) => a - b);
}
