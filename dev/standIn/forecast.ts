import { millisecondsInHour } from 'date-fns/constants';

import { type Language, LANGUAGES } from '@/i18n/languages';
import { forecastUrl } from '@/sources/agency/forecastFeed';
import { type Period, PERIODS, PLACES } from '@/weather/forecast';
import { PLACE_STATIONS } from '@/weather/forecastPlaces';
import { findStation, STATIONS } from '@/weather/stations';
import { inTallinn, shiftDate } from '@/weather/time';
import { round } from '@/weather/units';
import { compassPoint } from '@/weather/wind';

import { type SampleWeather, sampleWeather } from './climate';
import { DIRECTIONS, sampleProse } from './forecastProse';
import type { Scenario } from './scenario';
import { numberField, type StandIns, textField, xml } from './standIn';
import { DECLARATION, elements } from './xml';

const WIND_STATIONS = {
  Kuusiku: 'kuusiku',
  'Väike-Maarja': 'vaike-maarja',
  Võrtsjärv: 'rannu-joesuu',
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
function periodXml(
  date: string,
  period: Period,
  first: boolean,
  scenario: Scenario,
  language: Language,
): string {
  const instant = Date.parse(`${date}T${period === 'night' ? '01' : '12'}:00Z`);
  const at = (stationId: string): SampleWeather => sampleWeather(instant, findStation(stationId)!);
  const everywhere = STATIONS.map((station) => sampleWeather(instant, station).tempC);
  const forcedMin = period === 'night' ? scenario.nightMinC : undefined;
  const tempmin = forcedMin ?? Math.floor(Math.min(...everywhere));
  const tempmax = forcedMin === undefined ? Math.ceil(Math.max(...everywhere)) : forcedMin + 4;
  const phenomenon = scenario.phenomenon ?? at('turi').phenomenon;
  const prose = sampleProse(language, {
    period,
    phenomenon,
    minC: tempmin,
    maxC: tempmax,
    inland: at('turi'),
    coast: at('kuressaare-linn'),
    later: sampleWeather(instant + 6 * millisecondsInHour, findStation('turi')!),
  });

  const text = (language === 'en' && scenario.forecastText) || prose.land;
  const national = elements({ phenomenon, tempmin, tempmax, text });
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
  const waters = elements({ sea: period === 'night' && prose.sea, peipsi: prose.peipsi });
  return `<${period}>\n${national}${places.join('')}${winds.join('')}${waters}</${period}>\n`;
}

/** Like the agency's, it starts with today until noon and with tomorrow after that. */
export function forecastXml(
  now: number,
  scenario: Scenario = {},
  language: Language = 'en',
): string {
  const { date: today, clock } = inTallinn(now);
  const days = [0, 1, 2, 3].map((index) => {
    const date = shiftDate(today, clock < '12:00' ? index : index + 1);
    const periods = PERIODS.map((period) =>
      periodXml(date, period, index === 0, scenario, language),
    );
    return `<forecast date="${date}">\n${periods.join('')}</forecast>\n`;
  });
  return `${DECLARATION}<forecasts>\n${days.join('')}</forecasts>\n`;
}

export const forecastFields = {
  /** For every night, the nation and the six places alike. */
  nightMinC: numberField,
  /** The English prose of every night and day. */
  forecastText: textField,
};

export const forecastStandIns: StandIns = {
  forecast: {
    prefix: forecastUrl('et'),
    reply: ({ now, url }, scenario) => {
      const language = LANGUAGES.find((candidate) => forecastUrl(candidate) === url.href) ?? 'et';
      return xml(forecastXml(now, scenario, language));
    },
  },
};
