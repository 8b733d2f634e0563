import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import * as v from 'valibot';

import { HOURLY_URL } from '@/sources/met';
import type { Point } from '@/weather/geo';
import type { Phenomenon } from '@/weather/phenomena';
import { isDaylight } from '@/weather/sun';
import { round } from '@/weather/units';

import { sampleWeather } from './climate';
import type { Scenario } from './scenario';
import {
  json,
  numberField,
  type Reply,
  type SampleRequest,
  type StandIns,
  textField,
} from './standIn';

const HOURLY_ENTRIES = 56;
const LIFETIME_MS = 30 * millisecondsInMinute;
const COORDINATE = /^\d{2}(\.\d{1,4})?$/;

/** A code that ends in "_" takes "day" or "night". */
const SYMBOLS: Partial<Record<Phenomenon, string>> = {
  Clear: 'clearsky_',
  'Few clouds': 'fair_',
  'Variable clouds': 'partlycloudy_',
  'Light shower': 'lightrainshowers_',
  'Moderate shower': 'rainshowers_',
  'Light rain': 'lightrain',
  'Moderate rain': 'rain',
  'Light sleet': 'lightsleet',
  'Moderate sleet': 'sleet',
  'Light snowfall': 'lightsnow',
  'Moderate snowfall': 'snow',
};

const stamp = (time: number): string => new Date(time).toISOString().replace('.000', '');

function entry(time: number, place: Point, scenario: Scenario): object {
  const { tempC, windMs, windDeg, cloud, wet, phenomenon } = sampleWeather(time, place);
  const sun = isDaylight(time + millisecondsInHour / 2, place) ? '_day' : '_night';
  const symbol = (SYMBOLS[phenomenon] ?? 'cloudy').replace('_', sun);
  return {
    time: stamp(time),
    data: {
      instant: {
        details: {
          air_temperature: scenario.hourlyTempC ?? round(tempC, 1),
          cloud_area_fraction: round(100 * cloud, 1),
          wind_from_direction: round(windDeg, 1),
          wind_speed: scenario.windMs ?? round(windMs, 1),
        },
      },
      next_1_hours: {
        summary: { symbol_code: scenario.hourlySymbol ?? symbol },
        details: { precipitation_amount: wet ? round(cloud - 0.5, 1) : 0 },
      },
    },
  };
}

/** A new forecast is made each hour. */
function reply({ url, headers, now }: SampleRequest, scenario: Scenario): Reply {
  const [lat, lon] = ['lat', 'lon'].map((name) => url.searchParams.get(name) ?? '');
  const allowed = COORDINATE.test(lat!) && COORDINATE.test(lon!);
  const status = allowed ? (scenario.hourlyStatus ?? 200) : 403;
  if (status >= 400) return { status, type: 'text/html', body: `<h1>${status}</h1>` };

  const age = (scenario.ageMinutes ?? 0) * millisecondsInMinute;
  const made = Math.floor((now - age) / millisecondsInHour) * millisecondsInHour;
  // A scenario can change the forecast within the hour.
  const modified = Object.keys(scenario).length === 0 ? made : now;
  const cache = {
    expires: new Date(now + LIFETIME_MS).toUTCString(),
    'last-modified': new Date(modified).toUTCString(),
  };
  if (headers.get('if-modified-since') === cache['last-modified']) {
    return { ...json(null), status: 304, body: '', headers: cache };
  }

  const place = { lat: Number(lat), lon: Number(lon) };
  const feature = {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [place.lon, place.lat, 30] },
    properties: {
      meta: { updated_at: stamp(made) },
      timeseries: Array.from({ length: HOURLY_ENTRIES }, (_, ahead) =>
        entry(made + ahead * millisecondsInHour, place, scenario),
      ),
    },
  };
  return { ...json(feature), status, headers: cache };
}

export const hourlyFields = {
  /** The temperature of every hour. */
  hourlyTempC: numberField,
  hourlySymbol: textField,
  /** The HTTP status, for those that only this provider sends: 203 and 403. */
  hourlyStatus: v.pipe(
    numberField,
    v.check((status) => [undefined, 203, 403].includes(status), 'must be 203 or 403'),
  ),
};

export const hourlyStandIns: StandIns = { hourly: { prefix: HOURLY_URL, reply } };
