import {
  type ForecastDay,
  type HalfDay,
  type Period,
  PLACES,
  type RegionNote,
} from '@/weather/forecast';
import { isSeaside, type Wind, zonesOf } from '@/weather/forecastFacts';
import { LIMITS } from '@/weather/limits';
import { fold } from '@/weather/text';

import { overHttps, type ReadOptions } from '../source';
import { forecastUrl, readDates } from './forecastFeed';
import { readInlandWind } from './forecastWind';
import { fetchWording, readWording } from './forecastWording';
import { readProse } from './prose';
import { extremes, readNumber, readPhenomenon } from './values';
import { childrenNamed, fieldsOf, type XmlElement } from './xml';

export const FORECAST_URL = forecastUrl('en');

const PLACE_BY_NAME = new Map(PLACES.map((place) => [fold(place), place]));

function readRegions(
  element: XmlElement | undefined,
  period: Period,
  options: ReadOptions,
): RegionNote[] {
  const regions: RegionNote[] = [];
  for (const fields of childrenNamed(element, 'place').map(fieldsOf)) {
    const name = fields.get('name') ?? '';
    const place = PLACE_BY_NAME.get(fold(name));
    if (!place) {
      options.onUnknown?.('place', name);
    } else if (!regions.some((region) => region.place === place)) {
      const temperature =
        period === 'night'
          ? { tempMinC: readNumber(fields.get('tempmin'), LIMITS.airC) }
          : { tempMaxC: readNumber(fields.get('tempmax'), LIMITS.airC) };
      regions.push({ place, period, phenomenon: readPhenomenon(fields, options), ...temperature });
    }
  }
  return regions;
}

function readHalfDay(forecast: XmlElement, period: Period, options: ReadOptions): HalfDay {
  const [element] = childrenNamed(forecast, period);
  const fields = fieldsOf(element);
  const low = readNumber(fields.get('tempmin'), LIMITS.airC);
  const high = readNumber(fields.get('tempmax'), LIMITS.airC);
  const reversed = low !== undefined && high !== undefined && low > high;
  const range = { minC: reversed ? high : low, maxC: reversed ? low : high };
  const { wind, details } = readProse(fields.get('text') ?? '', { period, ...range }, options);
  return {
    phenomenon: readPhenomenon(fields, options),
    ...range,
    wind: betterWind(wind, readInlandWind(element, options)),
    details,
    regions: readRegions(element, period, options),
  };
}

/** The prose covers the whole country, so the wind elements only stand in for figures it lacks. */
function betterWind(prose: Wind | undefined, inland: Wind | undefined): Wind | undefined {
  const hasStrength = zonesOf(prose).some(
    ({ maxMs, gustMs, force }) => (maxMs ?? gustMs ?? force) !== undefined,
  );
  return hasStrength ? prose : (inland ?? prose);
}

function saysAnything({ phenomenon, minC, maxC }: HalfDay): boolean {
  return (phenomenon ?? minC ?? maxC) !== undefined;
}

/** The lowest and highest general wind, and the highest gust anywhere. */
function sumUpWind(halves: HalfDay[]): Pick<ForecastDay, 'windMinMs' | 'windMaxMs' | 'gustMs'> {
  const zones = halves.map(({ wind }) => zonesOf(wind));
  const general = zones.flatMap((half) =>
    half.filter((zone, at) => at === 0 || (half[0]?.areas?.length && !isSeaside(zone))),
  );
  return {
    windMinMs: extremes(general.map(({ minMs }) => minMs)).min,
    windMaxMs: extremes(general.map(({ maxMs }) => maxMs)).max,
    gustMs: extremes(zones.flat().map(({ gustMs }) => gustMs)).max,
  };
}

export function parseForecast(reply: string, options: ReadOptions): ForecastDay[] {
  const received = new Date(options.now).toISOString();

  return readDates(reply, (forecast, date) => {
    const night = readHalfDay(forecast, 'night', options);
    const day = readHalfDay(forecast, 'day', options);
    if (!saysAnything(night) && !saysAnything(day)) return undefined;

    return {
      date,
      nightMinC: night.minC,
      nightMaxC: night.maxC,
      dayMinC: day.minC,
      dayMaxC: day.maxC,
      nightPhenomenon: night.phenomenon,
      dayPhenomenon: day.phenomenon,
      ...sumUpWind([night, day]),
      nightWind: night.wind,
      dayWind: day.wind,
      nightDetails: night.details,
      dayDetails: day.details,
      ...readWording(forecast),
      regions: [...night.regions, ...day.regions],
      issuedAt: received,
      fetchedAt: received,
    };
  });
}

export const forecastSources = {
  forecast: { ...overHttps(FORECAST_URL, parseForecast), fetchWording },
};
