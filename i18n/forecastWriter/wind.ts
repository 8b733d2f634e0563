import { isLimited, type Scope, type Wind, type WindZone } from '@/weather/forecastFacts';
import { windSpeed } from '@/weather/units';
import type { CompassPoint } from '@/weather/wind';

import type { Locale } from '..';
import { formatQuantity, formatQuantityRange } from '../numbers';
import { writeFigure, writeScope, writeSpan } from './phrases';

const CARDINAL = ['N', 'E', 'S', 'W'] as const;

function nameDirections({ t }: Locale, points: CompassPoint[]): string[] {
  return points.map((point) => t(`forecastText.directions.${point}`));
}

/** "southerly to south-westerly wind" */
function nameWind(locale: Locale, zone: WindZone): string | undefined {
  const { t } = locale;
  const { directions } = zone;
  if (directions === 'variable' || directions.length > 3) return t('forecastText.wind.variable');
  const [a, b, c] = nameDirections(locale, directions);
  if (a && b && c) return t('forecastText.wind.three', { a, b, c });
  if (a && b) return t('forecastText.wind.two', { a, b });
  const quarter = CARDINAL.find((point) => point === directions[0]);
  const broad = zone.broad && !zone.turning && !zone.force;
  return quarter && broad
    ? t(`forecastText.broadWind.${quarter}`)
    : a && t('forecastText.wind.one', { a });
}

function nameTurningWind(locale: Locale, zone: WindZone): string | undefined {
  const wind = nameWind(locale, zone);
  const turning = (zone.turning ?? []).filter((point) => !zone.directions.includes(point));
  const [a, ...others] = nameDirections(locale, turning);
  const b = others.at(-1);
  if (!wind || !a) return wind;
  return b
    ? locale.t('forecastText.turning.two', { wind, a, b })
    : locale.t('forecastText.turning.one', { wind, a });
}

function writeSpeed(locale: Locale, { minMs, maxMs }: WindZone): string | undefined {
  return writeSpan(locale, minMs, maxMs, (min, max) =>
    formatQuantityRange(locale, windSpeed(min, locale.windUnit), windSpeed(max, locale.windUnit)),
  );
}

function writeGust(locale: Locale, zone: WindZone): string | undefined {
  // A gust no stronger than the steady wind would read as a contradiction.
  if (zone.gustMs === undefined || zone.gustMs <= (zone.maxMs ?? zone.minMs ?? 0)) return undefined;
  const value = formatQuantity(locale, windSpeed(zone.gustMs, locale.windUnit));
  return locale.t(zone.gustsExceed ? 'forecastText.gusts.over' : 'forecastText.upTo', { value });
}

function writeSteady(locale: Locale, zone: WindZone): string | undefined {
  const { t } = locale;
  const wind = nameTurningWind(locale, zone);
  const speed = writeSpeed(locale, zone);
  if (wind && speed) return t('forecastText.steady.directionAndSpeed', { wind, speed });
  if (speed) return t(`forecastText.steady.${isLimited(zone) ? 'speedThere' : 'speed'}`, { speed });
  if (!zone.force) return wind && t('forecastText.steady.direction', { wind });
  const form = wind && zone.directions !== 'variable' ? 'directionAndForce' : 'force';
  return t(`forecastText.steady.${form}`, {
    wind: wind ?? t('forecastText.wind.any'),
    force: t(`forecastText.forces.${zone.force}`),
  });
}

function writeGustsAfter(locale: Locale, speed: string, scope: Scope = {}): string {
  return locale.t('forecastText.gusts.after', { speed, ...writeScope(locale, scope) });
}

function writeZone(locale: Locale, zone: WindZone): string | undefined {
  const { t } = locale;
  const steady = writeSteady(locale, zone);
  const speed = writeGust(locale, zone);
  const scope = writeScope(locale, zone);
  if (!steady) return speed && t('forecastText.gusts.alone', { speed, ...scope });
  const wind = speed ? `${steady}, ${writeGustsAfter(locale, speed)}` : steady;
  return isLimited(zone) ? t('forecastText.steady.placed', { place: scope.lead, wind }) : wind;
}

/** An area with a single figure needs no sentence of its own: ", gusts up to 15 m/s on the coast". */
function writeAddition(locale: Locale, zone: WindZone, before: WindZone): string | undefined {
  if (zone.directions.length > 0 || zone.force) return undefined;
  const speed = writeSpeed(locale, zone);
  const gust = writeGust(locale, zone);
  const afterGust = writeGust(locale, before) !== undefined;
  if (gust && !speed) return (afterGust ? writeFigure : writeGustsAfter)(locale, gust, zone);
  // After a gust, a bare speed would read as one more gust.
  return speed && !gust && !afterGust ? writeFigure(locale, speed, zone) : undefined;
}

/** The general wind, then the windier areas, then whether it rises or eases. */
export function writeWind(locale: Locale, wind: Wind): string[] {
  const zones: WindZone[] = [{ ...wind, areas: wind.areas ?? ['inland'] }, ...(wind.local ?? [])];
  const sentences: string[] = [];

  zones.forEach((zone, at) => {
    const addition = sentences.length > 0 && writeAddition(locale, zone, zones[at - 1]!);
    const sentence = addition ? `${sentences.pop()}, ${addition}` : writeZone(locale, zone);
    if (sentence) sentences.push(sentence);
  });

  const { change } = wind;
  if (!change) return sentences;
  const justNamed = change.areas?.length && `${change.areas}` === `${zones.at(-1)?.areas}`;
  const scope = justNamed
    ? { ...writeScope(locale, { when: change.when }), rest: locale.t('forecastText.there') }
    : writeScope(locale, change);
  return [...sentences, locale.t(`forecastText.trends.${change.trend}`, scope)];
}
