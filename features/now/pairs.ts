import type { Locale } from '@/i18n';
import { formatDuration, speakDuration } from '@/i18n/dates';
import { formatAmount, formatTemperature, MISSING, speakQuantity, unbroken } from '@/i18n/numbers';
import { notableUv, type Readings } from '@/weather/observation';
import type { SunDay } from '@/weather/sun';
import { inTallinn } from '@/weather/time';
import {
  distance,
  precipitation,
  pressure,
  type Quantity,
  round,
  windSpeed,
} from '@/weather/units';
import { compassPoint } from '@/weather/wind';

/** A small label over a large value. */
export interface Pair {
  label: string;
  value: string;
  /** With its leading space. */
  unit?: string;
  /** The whole phrase for a screen reader. */
  spoken: string;
  windFromDeg?: number;
}

function pair({ t }: Locale, label: string, value: string | undefined): Pair {
  return { label, value: value ?? MISSING, spoken: `${label} ${value ?? t('common.noData')}` };
}

function measure(
  locale: Locale,
  label: string,
  reading: number | undefined,
  convert: (reading: number) => Quantity,
): Pair {
  if (reading === undefined) return pair(locale, label, undefined);
  const quantity = convert(reading);
  return {
    label,
    value: formatAmount(locale, quantity.amount),
    unit: unbroken(` ${locale.t(`units.${quantity.unit}`)}`),
    spoken: `${label} ${speakQuantity(locale, quantity)}`,
  };
}

function windPair(locale: Locale, { windMs, windDirDeg }: Readings): Pair {
  const { t, windUnit } = locale;
  if (windMs === 0) return { label: t('now.wind'), value: t('now.calm'), spoken: t('now.calm') };
  const speed = measure(locale, t('now.wind'), windMs, (ms) => windSpeed(ms, windUnit));
  if (windMs === undefined || windDirDeg === undefined) return speed;

  const point = compassPoint(windDirDeg);
  return {
    ...speed,
    label: `${t('now.wind')}, ${t(`compass.${point}`)}`,
    spoken: t('now.windFrom', {
      speed: speakQuantity(locale, windSpeed(windMs, windUnit)),
      from: t(`windFrom.${point}`),
    }),
    windFromDeg: windDirDeg,
  };
}

/** Five pairs that are always there, then those that only some stations or hours have. */
export function conditionPairs(locale: Locale, readings: Readings): Pair[] {
  const { t, windUnit, pressureUnit } = locale;
  const { gustMs, humidityPct, pressureHpa, visibilityKm, waterTempC, precipMm = 0 } = readings;
  const uv = notableUv(readings);

  return [
    windPair(locale, readings),
    measure(locale, t('now.gusts'), gustMs, (ms) => windSpeed(ms, windUnit)),
    pair(
      locale,
      t('now.humidity'),
      humidityPct === undefined ? undefined : `${round(humidityPct)}%`,
    ),
    measure(locale, t('now.pressure'), pressureHpa, (hpa) => pressure(hpa, pressureUnit)),
    measure(locale, t('now.visibility'), visibilityKm, distance),
    uv !== undefined && pair(locale, t('now.ultraviolet'), t('now.uv', { index: round(uv) })),
    waterTempC !== undefined && pair(locale, t('now.water'), formatTemperature(waterTempC)),
    precipitation(precipMm).amount > 0 &&
      measure(locale, t('now.precipitation'), precipMm, precipitation),
  ].filter((entry) => entry !== false);
}

export function sunPairs(locale: Locale, { sunrise, sunset, minutes }: SunDay): Pair[] {
  const { t } = locale;
  return [
    pair(locale, t('now.sunrise'), inTallinn(sunrise).clock),
    pair(locale, t('now.sunset'), inTallinn(sunset).clock),
    {
      label: t('now.dayLength'),
      value: formatDuration(locale, minutes),
      spoken: `${t('now.dayLength')} ${speakDuration(locale, minutes)}`,
    },
  ];
}
