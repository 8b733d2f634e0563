import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { AIR_URL } from '@/sources/air';
import { INDICATORS } from '@/sources/air/readings';
import type { Pollutant } from '@/weather/air';
import { type AirStation, findAirStation } from '@/weather/airStations';
import { inTallinn } from '@/weather/time';
import { round } from '@/weather/units';

import { sampleWeather } from './climate';
import type { Scenario } from './scenario';
import { json, numberField, type Reply, type SampleRequest, type StandIns } from './standIn';

const HOURS = 24;

/** Still, clear weather lets pollution gather. Never poor unless the scenario says so. */
function sampleAir(
  instant: number,
  station: AirStation,
  { pm25 }: Scenario,
): Record<Pollutant, number> {
  const still = 1 - sampleWeather(instant, station).cloud;
  const fine = pm25 ?? round(5 + 11 * still, 1);
  return {
    pm25: fine,
    pm10: round(1.3 * fine + 3, 1),
    no2: round((station.town ? 14 : 3) * (1 + still), 1),
    o3: round(48 - 20 * still, 1),
  };
}

/** One station's rows of one pollutant. Like the provider, it fails when there is no such series. */
function series({ url, now }: SampleRequest, scenario: Scenario): Reply {
  const station = findAirStation(url.searchParams.get('stations') ?? '');
  const indicator = Number(url.searchParams.get('indicators'));
  const pollutant = station?.pollutants.find((candidate) => INDICATORS[candidate] === indicator);
  if (!station || !pollutant) return { ...json({ message: 'Server Error' }), status: 500 };

  const latest = now - (scenario.ageMinutes ?? 0) * millisecondsInMinute;
  const rows = Array.from({ length: HOURS }, (_, index) => {
    const hour = Math.floor(latest / millisecondsInHour) - (HOURS - 1) + index;
    const { date, clock } = inTallinn(hour * millisecondsInHour);
    return {
      id: hour * 100 + indicator,
      measured: `${date} ${clock}:00`,
      value: String(sampleAir(hour * millisecondsInHour, station, scenario)[pollutant]),
      station: Number(station.id),
      indicator,
    };
  });
  return json(rows);
}

export const airFields = { pm25: numberField };

export const airStandIns: StandIns = { air: { prefix: AIR_URL, reply: series } };
