import type { Locale } from '@/i18n';
import { placeName, stationName } from '@/i18n/names';
import {
  formatAmount,
  formatQuantity,
  formatTemperature,
  MISSING,
  speakQuantity,
} from '@/i18n/numbers';
import { feelsLike } from '@/weather/feelsLike';
import type { Observation, Readings } from '@/weather/observation';
import { ROAD_HAZARDS, type RoadReading } from '@/weather/road';
import type { Station } from '@/weather/stations';
import { isDaylight } from '@/weather/sun';
import { windSpeed } from '@/weather/units';
import { compassPoint } from '@/weather/wind';

import { skyGlyph } from '../glyphs';
import type { Content, Reading } from '../snapshot';
import { aloud } from './aloud';
import { writeStamp } from './stamp';

export function writeWeather(locale: Locale, station: Station, row?: Observation): Reading {
  const { t } = locale;
  const name = stationName(locale, station);
  const temperature = formatTemperature(row?.tempC);
  const feels = t('now.feelsLike', { value: formatTemperature(row && feelsLike(row)) });
  const sky = row?.phenomenon && t(`phenomena.${row.phenomenon}.label`);
  return {
    station: name,
    glyph: row && skyGlyph(row.phenomenon, !isDaylight(Date.parse(row.measuredAt), station)),
    temperature,
    details: [{ text: feels }],
    stamp: row && writeStamp(locale, row.measuredAt, 'old'),
    spoken: aloud(locale, name, `${t('now.temperature')} ${temperature}`, sky, feels),
  };
}

export function writeWind(locale: Locale, readings: Readings = {}): Content['wind'] {
  const { t, windUnit } = locale;
  const { windMs, gustMs, windDirDeg } = readings;
  const point = windMs && windDirDeg !== undefined ? compassPoint(windDirDeg) : undefined;
  const label = point ? `${t('now.wind')}, ${t(`compass.${point}`)}` : t('now.wind');

  function write(asSpeed: typeof formatQuantity, asGust: typeof formatQuantity): string {
    if (windMs === undefined && gustMs === undefined) return MISSING;
    if (windMs === 0 && !gustMs) return t('now.calm');
    // The gust leans on the speed's unit, if there is one.
    const gustFormat = windMs === undefined ? asSpeed : asGust;
    return t('widgets.wind', {
      speed: windMs === undefined ? MISSING : asSpeed(locale, windSpeed(windMs, windUnit)),
      gust: gustMs === undefined ? MISSING : gustFormat(locale, windSpeed(gustMs, windUnit)),
    });
  }

  const from = point && t(`windFrom.${point}`);
  return {
    label,
    value: write(formatQuantity, (_, { amount }) => formatAmount(locale, amount)),
    spoken: aloud(locale, t('now.wind'), from, write(speakQuantity, speakQuantity)),
  };
}

export function writeRoad(locale: Locale, stationId: string, row?: RoadReading): Reading {
  const { t } = locale;
  const station = t('widgets.roadStation', { name: placeName(locale, stationId) });
  const temperature = formatTemperature(row?.surfaceTempC);
  const known = row && row.condition !== 'unknown';
  const condition = known
    ? t(`road.conditions.${row.condition}`)
    : `${t('road.condition')} ${MISSING}`;
  const air = `${t('road.air')} ${formatTemperature(row?.airTempC)}`;
  return {
    station,
    temperature,
    details: [{ text: condition, level: row && ROAD_HAZARDS[row.condition] }, { text: air }],
    stamp: row && writeStamp(locale, row.measuredAt, 'old'),
    spoken: aloud(locale, station, `${t('road.surface')} ${temperature}`, condition, air),
  };
}
