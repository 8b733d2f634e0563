import type { HalfDay, InlandWind, Place } from '@/weather/forecast';
import { skyNotes, temperatureNotes } from '@/weather/regionalNotes';
import { windSpeed } from '@/weather/units';

import type { Locale } from '.';
import {
  formatQuantity,
  formatQuantityRange,
  formatTemperature,
  formatTemperatureRange,
} from './numbers';

/** A range, or its one known end as "up to 6°". */
function writeSpan(
  { t }: Locale,
  min: number | undefined,
  max: number | undefined,
  format: (min: number, max: number) => string,
): string | undefined {
  if (min !== undefined && max !== undefined) return format(min, max);
  if (max !== undefined) return t('forecastText.upTo', { value: format(max, max) });
  if (min !== undefined) return t('forecastText.atLeast', { value: format(min, min) });
  return undefined;
}

/** The figure above a paragraph. An end that the feed lacks is a dash. */
export function writeHeadline({ minC, maxC }: HalfDay): string {
  if (minC !== undefined && maxC !== undefined) return formatTemperatureRange(minC, maxC);
  if (minC === undefined && maxC === undefined) return formatTemperature(undefined);
  return `${formatTemperature(minC)}…${formatTemperature(maxC)}`;
}

function writeTemperature(locale: Locale, { minC, maxC }: HalfDay): string | undefined {
  const range = writeSpan(locale, minC, maxC, formatTemperatureRange);
  return range && locale.t('forecastText.temperature', { range });
}

/** "southerly to south-westerly wind" */
function nameWind({ t }: Locale, { directions }: InlandWind): string | undefined {
  if (directions === 'variable' || directions.length > 3) return t('forecastText.wind.variable');
  const [a, b, c] = directions.map((point) => t(`forecastText.directions.${point}`));
  if (a && b && c) return t('forecastText.wind.three', { a, b, c });
  if (a && b) return t('forecastText.wind.two', { a, b });
  return a && t('forecastText.wind.one', { a });
}

function writeWind(locale: Locale, facts: InlandWind): string | undefined {
  const { t, windUnit } = locale;
  const wind = nameWind(locale, facts);
  const speed = writeSpan(locale, facts.minMs, facts.maxMs, (min, max) =>
    formatQuantityRange(locale, windSpeed(min, windUnit), windSpeed(max, windUnit)),
  );
  // A gust no stronger than the steady wind would read as a contradiction.
  const gust =
    facts.gustMs !== undefined && facts.gustMs > (facts.maxMs ?? facts.minMs ?? 0)
      ? formatQuantity(locale, windSpeed(facts.gustMs, windUnit))
      : undefined;

  const steady =
    wind && speed
      ? t('forecastText.inland.directionAndSpeed', { wind, speed })
      : wind
        ? t('forecastText.inland.direction', { wind })
        : speed && t('forecastText.inland.speed', { speed });

  if (!steady) return gust && t('forecastText.inland.gustsAlone', { gust });
  return gust ? t('forecastText.inland.withGusts', { steady, gust }) : `${steady}.`;
}

function listPlaces({ t }: Locale, places: Place[]): string {
  const names = places.map((place) => t(`forecastText.places.${place}`));
  const last = names.pop()!;
  return names.length > 0 ? t('forecastText.list', { others: names.join(', '), last }) : last;
}

/** Sky notes, then temperature notes. Two notes on the very same places make one sentence. */
function writeRegions(locale: Locale, facts: HalfDay): string[] {
  const { t } = locale;
  const sentenceByPlaces = new Map<string, string>();
  const weatherByPlaces = new Map<string, string>();

  for (const note of skyNotes(facts)) {
    const places = listPlaces(locale, note.places);
    const weather = t(`phenomena.${note.phenomenon}.local`);
    weatherByPlaces.set(places, weather);
    sentenceByPlaces.set(places, t('forecastText.localSky', { weather, places }));
  }

  for (const { side, minC, maxC, ...note } of temperatureNotes(facts)) {
    const places = listPlaces(locale, note.places);
    const weather = weatherByPlaces.get(places);
    const range = formatTemperatureRange(minC, maxC, Math.min(minC, facts.minC ?? 0) < 0);
    sentenceByPlaces.set(
      places,
      weather
        ? t(`forecastText.skyAnd.${side}`, { weather, places, range })
        : t(`forecastText.${side}`, { places, range }),
    );
  }

  return [...sentenceByPlaces.values()];
}

function writeNational(locale: Locale, facts: HalfDay): (string | undefined)[] {
  return [
    facts.phenomenon && locale.t(`phenomena.${facts.phenomenon}.sentence`),
    writeTemperature(locale, facts),
    facts.wind && writeWind(locale, facts.wind),
  ];
}

function joinSentences(locale: Locale, drafts: (string | undefined)[]): string {
  const sentences = drafts.filter((sentence) => sentence !== undefined);
  if (sentences.length === 0) return locale.t('forecastText.nothing');
  return sentences.map((text) => text.charAt(0).toUpperCase() + text.slice(1)).join(' ');
}

/** The paragraph without its regional notes, for notifications and widgets. */
export function writeOutlook(locale: Locale, facts: HalfDay): string {
  return joinSentences(locale, writeNational(locale, facts));
}

/** Sky, temperature, wind, regions. A sentence with no facts is left out. */
export function writeParagraph(locale: Locale, facts: HalfDay): string {
  return joinSentences(locale, [...writeNational(locale, facts), ...writeRegions(locale, facts)]);
}
