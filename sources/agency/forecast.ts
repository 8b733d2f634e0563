import {
  type ForecastDay,
  type HalfDay,
  type Period,
  PLACES,
  type RegionNote,
} from '@/weather/forecast';
import { LIMITS } from '@/weather/limits';
import { fold } from '@/weather/text';
import { isCalendarDate } from '@/weather/time';

import { FeedError } from '../feedError';
import { overHttps, type ReadOptions } from '../source';
import { readInlandWind } from './forecastWind';
import { extremes, readNumber, readPhenomenon } from './values';
import { childrenNamed, fieldsOf, readRoot, type XmlElement } from './xml';

export const FORECAST_URL = 'https://www.ilmateenistus.ee/ilma_andmed/xml/forecast.php?lang=eng';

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
  return {
    phenomenon: readPhenomenon(fields, options),
    minC: reversed ? high : low,
    maxC: reversed ? low : high,
    wind: readInlandWind(element, options),
    regions: readRegions(element, period, options),
  };
}

function saysAnything({ phenomenon, minC, maxC }: HalfDay): boolean {
  return (phenomenon ?? minC ?? maxC) !== undefined;
}

export function parseForecast(reply: string, options: ReadOptions): ForecastDay[] {
  const received = new Date(options.now).toISOString();
  const byDate = new Map<string, ForecastDay>();

  for (const forecast of childrenNamed(readRoot(reply, 'forecasts'), 'forecast')) {
    const date = forecast.attributes.date?.trim() ?? '';
    if (!isCalendarDate(date) || byDate.has(date)) continue;
    const night = readHalfDay(forecast, 'night', options);
    const day = readHalfDay(forecast, 'day', options);
    if (!saysAnything(night) && !saysAnything(day)) continue;

    byDate.set(date, {
      date,
      nightMinC: night.minC,
      nightMaxC: night.maxC,
      dayMinC: day.minC,
      dayMaxC: day.maxC,
      nightPhenomenon: night.phenomenon,
      dayPhenomenon: day.phenomenon,
      windMinMs: extremes([night.wind?.minMs, day.wind?.minMs]).min,
      windMaxMs: extremes([night.wind?.maxMs, day.wind?.maxMs]).max,
      gustMs: extremes([night.wind?.gustMs, day.wind?.gustMs]).max,
      nightWind: night.wind,
      dayWind: day.wind,
      regions: [...night.regions, ...day.regions],
      issuedAt: received,
      fetchedAt: received,
    });
  }

  if (byDate.size === 0) throw new FeedError('malformed', 'the reply has no forecast for any date');
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

export const forecastSources = { forecast: overHttps(FORECAST_URL, parseForecast) };
