import type { HalfDay, Place } from '@/weather/forecast';
import { skyNotes, temperatureNotes } from '@/weather/regionalNotes';

import type { Locale } from '..';
import { formatTemperatureRange } from '../numbers';
import { writeList } from './phrases';

function listPlaces(locale: Locale, places: Place[]): string {
  return writeList(
    locale,
    places.map((place) => locale.t(`forecastText.places.${place}`)),
  );
}

/** Sky notes, then temperature notes. Two notes on the very same places make one sentence. */
export function writeRegions(locale: Locale, facts: HalfDay): string[] {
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
