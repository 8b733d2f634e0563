import { millisecondsInDay } from 'date-fns/constants';

import type { Point } from '@/weather/geo';
import type { Phenomenon } from '@/weather/phenomena';

export interface SampleWeather {
  tempC: number;
  waterC: number;
  windMs: number;
  windDeg: number;
  /** From 0, a clear sky, to 1, steady precipitation. */
  cloud: number;
  wet: boolean;
  phenomenon: Phenomenon;
}

const SKIES: Phenomenon[] = ['Clear', 'Few clouds', 'Variable clouds', 'Cloudy with clear spells'];
const WET_FROM = 0.6;

function precipitationAt(tempC: number, heavy: boolean): Phenomenon {
  const strength = heavy ? 'Moderate' : 'Light';
  if (tempC < -1) return `${strength} snowfall`;
  return tempC < 2 ? `${strength} sleet` : `${strength} ${tempC > 14 ? 'shower' : 'rain'}`;
}

/** Invented but plausible weather: the season, the hour, and fronts that pass from west to east. */
export function sampleWeather(instant: number, { lat, lon }: Point): SampleWeather {
  const days = instant / millisecondsInDay;
  const wave = (period: number, shift = 0): number =>
    Math.cos((2 * Math.PI * (days - shift)) / period);

  const summer = wave(365.25, 205);
  const afternoon = wave(1, 0.52);
  const inland = Math.min(1, Math.max(0, (lon - 22) / 5));
  const cloud = 0.5 + 0.3 * wave(3.3, lon / 9) + 0.2 * wave(1.7, lat / 4);
  const tempC =
    7 -
    inland +
    (9 + 2.5 * inland) * summer +
    (2.5 + 1.5 * summer) * afternoon +
    2 * wave(7.1, lon / 3) -
    (lat - 58.5);
  const wet = cloud >= WET_FROM;

  return {
    tempC,
    waterC: Math.max(0.2, 9 + 10 * summer),
    windMs: 2 + 4 * cloud + 3 * (1 - inland),
    windDeg: 220 + 70 * wave(5.3, lon / 6),
    cloud,
    wet,
    phenomenon: wet
      ? precipitationAt(tempC, cloud > 0.85)
      : SKIES[Math.floor((cloud / WET_FROM) * SKIES.length)]!,
  };
}
