import { getPosition } from 'suncalc';

import { OBSERVATIONS_URL } from '@/sources/agency/observations';
import { FEED_STATIONS, isMain, type Station } from '@/weather/stations';
import { round } from '@/weather/units';

import { sampleWeather } from './climate';
import type { Scenario } from './scenario';
import { numberField, type StandIns, textField, xml } from './standIn';
import { DECLARATION, elements } from './xml';

function uvAt(instant: number, { lat, lon }: Station, cloud: number): number {
  const altitude = Math.max(0, getPosition(new Date(instant), lat, lon).altitude);
  return 10 * Math.sin((altitude * Math.PI) / 180) ** 2.4 * (1 - 0.6 * cloud);
}

function row(station: Station, instant: number, scenario: Scenario): string {
  const { tempC, waterC, windDeg, cloud, wet, ...usual } = sampleWeather(instant, station);
  const { measures } = station;
  const main = isMain(station);
  const hasWind = measures !== 'temperature' && measures !== 'allButWind';
  const seesSky = main && measures !== 'allButVisibility';
  const windMs = scenario.windMs ?? round(usual.windMs, 1);

  return `<station>\n${elements({
    name: station.feedNames[0],
    wmocode: station.wmoCode,
    longitude: station.lon,
    latitude: station.lat,
    phenomenon: seesSky && (scenario.phenomenon ?? usual.phenomenon),
    visibility: seesSky && (wet ? round(30 - 27 * cloud) : 35),
    precipitations: main && (wet ? round(cloud - 0.5, 1) : 0),
    airpressure: main && (scenario.pressureHpa ?? round(1027 - 28 * cloud, 1)),
    relativehumidity: main && round(Math.min(100, 72 + 25 * cloud - Math.max(0, tempC))),
    airtemperature: measures !== 'unlisted' && (scenario.tempC ?? round(tempC, 1)),
    winddirection: hasWind && round(windDeg),
    windspeed: hasWind && windMs,
    windspeedmax: hasWind && round(windMs * 1.7, 1),
    waterlevel: undefined,
    waterlevel_eh2000: undefined,
    watertemperature: !main && station.wmoCode.length > 1 && round(waterC, 1),
    uvindex: station.hasUV && (scenario.uvIndex ?? round(uvAt(instant, station, cloud), 1)),
    sunshineduration: undefined,
    globalradiation: undefined,
  })}</station>\n`;
}

export function observationsXml(now: number, scenario: Scenario = {}): string {
  const instant = now - (scenario.ageMinutes ?? 0) * 60_000;
  const rows = FEED_STATIONS.map((station) => row(station, instant, scenario)).join('');
  return `${DECLARATION}<observations timestamp="${Math.floor(instant / 1000)}">\n${rows}</observations>\n`;
}

export const observationsFields = {
  tempC: numberField,
  windMs: numberField,
  pressureHpa: numberField,
  uvIndex: numberField,
  phenomenon: textField,
  /** How far the time of every measurement lies in the past. */
  ageMinutes: numberField,
};

export const observationsStandIns: StandIns = {
  observations: {
    prefix: OBSERVATIONS_URL,
    reply: ({ now }, scenario) => xml(observationsXml(now, scenario)),
  },
};
