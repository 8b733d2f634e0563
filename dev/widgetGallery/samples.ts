// Weather for the gallery and the widgets' tests.
import type { ForecastDay } from '@/weather/forecast';
import type { Phenomenon } from '@/weather/phenomena';
import { findStation } from '@/weather/stations';
import type { Warning } from '@/weather/warning';
import type { Choices, Facts } from '@/widgets/words';

export const NOW = Date.parse('2027-01-07T14:32+02:00');

const measuredAt = '2027-01-07T12:20:00.000Z';
const fetchedAt = '2027-01-07T12:31:00.000Z';

export const CHOICES: Choices = {
  language: 'en',
  theme: 'system',
  windUnit: 'ms',
  pressureUnit: 'hpa',
  counties: ['harju', 'laane-viru', 'viljandi'],
  seaWarnings: false,
};

function day(date: string, dayPhenomenon: Phenomenon, low: number, high: number): ForecastDay {
  return {
    date,
    nightMinC: low,
    nightMaxC: high - 1,
    dayMinC: high - 4,
    dayMaxC: high,
    nightPhenomenon: 'Light snowfall',
    dayPhenomenon,
    nightWind: { areas: [], directions: ['SW'], minMs: 4, maxMs: 10 },
    nightDetails: { mentions: [{ kind: 'snow', light: true, extent: 'some' }], temperatures: [] },
    dayWind: { directions: ['W'], minMs: 5, maxMs: 11, gustMs: 15 },
    regions: [],
    issuedAt: fetchedAt,
    fetchedAt,
  };
}

const warning: Warning = {
  id: 'sample',
  area: 'harju',
  isSea: false,
  type: 'Glazed ice',
  level: 1,
  validFrom: '2027-01-07T07:00:00.000Z',
  validTo: '2027-01-07T19:00:00.000Z',
  advance: false,
  firstSeenAt: fetchedAt,
  notified: false,
};

const observation = { stationId: 'tallinn-harku', measuredAt, fetchedAt };
const roadReading = { stationId: 'Kanama', measuredAt, cameraUrls: [] };

/** A favourite, and no reply yet. */
export const ABSENT: Facts = { station: findStation('tallinn-harku')!, roadStationId: 'Kanama' };

export const USUAL: Facts = {
  ...ABSENT,
  observations: [
    {
      ...observation,
      tempC: -3.4,
      windMs: 5,
      gustMs: 9,
      windDirDeg: 225,
      phenomenon: 'Light snowfall',
    },
  ],
  forecast: [
    day('2027-01-08', 'Light sleet', -7, 2),
    day('2027-01-09', 'Moderate rain', -1, 4),
    day('2027-01-10', 'Overcast', -4, 1),
    day('2027-01-11', 'Clear', -9, -2),
  ],
  warnings: [warning],
  road: [{ ...roadReading, surfaceTempC: -4.2, airTempC: -3.1, condition: 'ice' }],
};

export const PARTIAL: Facts = {
  ...ABSENT,
  observations: [{ ...observation, tempC: -0.4 }],
  forecast: [{ date: '2027-01-08', dayMaxC: 2, regions: [], issuedAt: fetchedAt, fetchedAt }],
  road: [{ ...roadReading, airTempC: -0.4, condition: 'unknown' }],
};

/** The longest names, figures and sentences. */
export const LONGEST: Facts = {
  station: findStation('narva-karjaari')!,
  roadStationId: 'Häädemeeste',
  observations: [
    {
      ...observation,
      stationId: 'narva-karjaari',
      tempC: -28,
      windMs: 28.8,
      gustMs: 38.8,
      windDirDeg: 315,
      phenomenon: 'Heavy snow shower',
    },
  ],
  forecast: ['10', '11', '12', '13'].map((date) => ({
    ...day(`2027-01-${date}`, 'Heavy snow shower', -38, -20),
    nightPhenomenon: 'Moderate snow shower',
    nightWind: { directions: ['NW', 'N', 'NE'], minMs: 28, maxMs: 30, gustMs: 38 },
  })),
  warnings: (['laane-viru', 'viljandi'] as const).map((area) => ({
    ...warning,
    area,
    type: 'High fire danger',
    level: 3,
    validTo: '2027-02-28T20:00:00.000Z',
  })),
  road: [
    {
      ...roadReading,
      stationId: 'Häädemeeste',
      surfaceTempC: -28,
      airTempC: -28,
      condition: 'ice',
    },
  ],
};
