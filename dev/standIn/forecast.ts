import { FORECAST_URL } from '@/sources/agency/forecast';
import { type Period, PERIODS, type Place, PLACES } from '@/weather/forecast';
import { findStation, STATIONS } from '@/weather/stations';
import { inTallinn, shiftDate } from '@/weather/time';
import { round } from '@/weather/units';
import { compassPoint } from '@/weather/wind';

import { type SampleWeather, sampleWeather } from './climate';
import type { Scenario } from './scenario';
import { numberField, type StandIns, xml } from './standIn';
import { DECLARATION, elements } from './xml';

const PLACE_STATIONS: Record<Place, string> = {
  Harku: 'tallinn-harku',
  Jõhvi: 'johvi',
  Tartu: 'tartu',
  Pärnu: 'parnu',
  Kuressaare: 'kuressaare-linn',
  Türi: 'turi',
};
const WIND_STATIONS = {
  Kuusiku: 'kuusiku',
  'Väike-Maarja': 'vaike-maarja',
  Võrtsjärv: 'rannu-joesuu',
};
const DIRECTIONS = {
  N: 'North',
  NE: 'Northeast',
  E: 'East',
  SE: 'Southeast',
  S: 'South',
  SW: 'Southwest',
  W: 'West',
  NW: 'Northwest',
};

function windOf({ windDeg, windMs }: SampleWeather): {
  direction: string;
  speedmin: number;
  speedmax: number;
  gust?: number;
} {
  return {
    direction: `${DIRECTIONS[compassPoint(windDeg)]} wind`,
    speedmin: round(windMs * 0.7),
    speedmax: round(windMs * 1.6),
    gust: windMs > 5 ? round(windMs * 2.3) : undefined,
  };
}

/** Only the first date has places, wind elements and the forecasts for the waters. */
function periodXml(date: string, period: Period, first: boolean, scenario: Scenario): string {
  const instant = Date.parse(`${date}T${period === 'night' ? '01' : '12'}:00Z`);
  const at = (stationId: string): SampleWeather => sampleWeather(instant, findStation(stationId)!);
  const everywhere = STATIONS.map((station) => sampleWeather(instant, station).tempC);
  const forcedMin = period === 'night' ? scenario.nightMinC : undefined;
  const tempmin = forcedMin ?? Math.floor(Math.min(...everywhere));
  const tempmax = forcedMin === undefined ? Math.ceil(Math.max(...everywhere)) : forcedMin + 4;
  const phenomenon = scenario.phenomenon ?? at('turi').phenomenon;
  const { direction, speedmin, speedmax, gust } = windOf(at('turi'));
  const wind = `${direction} ${speedmin}-${speedmax}${gust ? `, in gusts up to ${gust}` : ''} m/s.`;

  const national = elements({
    phenomenon,
    tempmin,
    tempmax,
    text: `${phenomenon}. ${wind} Air temperature ${tempmin}..${tempmax}°C.`,
  });
  if (!first) return `<${period}>\n${national}</${period}>\n`;

  const places = PLACES.map((name) => {
    const local = at(PLACE_STATIONS[name]);
    const fields = {
      name,
      phenomenon: scenario.phenomenon ?? local.phenomenon,
      [period === 'night' ? 'tempmin' : 'tempmax']: forcedMin ?? round(local.tempC),
    };
    return `<place>\n${elements(fields)}</place>\n`;
  });
  const winds = Object.entries(WIND_STATIONS).map(
    ([name, id]) => `<wind>\n${elements({ name, ...windOf(at(id)) })}</wind>\n`,
  );
  const waters = elements({ sea: period === 'night' && wind, peipsi: wind });
  return `<${period}>\n${national}${places.join('')}${winds.join('')}${waters}</${period}>\n`;
}

/** Like the agency's, it starts with today until noon and with tomorrow after that. */
export function forecastXml(now: number, scenario: Scenario = {}): string {
  const { date: today, clock } = inTallinn(now);
  const days = [0, 1, 2, 3].map((index) => {
    const date = shiftDate(today, clock < '12:00' ? index : index + 1);
    const periods = PERIODS.map((period) => periodXml(date, period, index === 0, scenario));
    return `<forecast date="${date}">\n${periods.join('')}</forecast>\n`;
  });
  return `${DECLARATION}<forecasts>\n${days.join('')}</forecasts>\n`;
}

export const forecastFields = {
  /** For every night, the nation and the six places alike. */
  nightMinC: numberField,
};

export const forecastStandIns: StandIns = {
  forecast: { prefix: FORECAST_URL, reply: ({ now }, scenario) => xml(forecastXml(now, scenario)) },
};
