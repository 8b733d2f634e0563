import { findAirStation } from '@/weather/airStations';
import type { Station } from '@/weather/stations';

import type { Locale } from '.';
import { toCyrillic } from './cyrillic';
import type { Language } from './languages';

export function stationName({ language }: Pick<Locale, 'language'>, station: Station): string {
  return language === 'ru' ? station.nameRu : station.name;
}

/** A place that has only its Estonian name, such as a road station, whose id is its name. */
export function placeName({ language }: Pick<Locale, 'language'>, name: string): string {
  return language === 'ru' ? toCyrillic(name) : name;
}

export function airStationName(locale: Pick<Locale, 'language'>, stationId: string): string {
  return placeName(locale, findAirStation(stationId)?.name ?? stationId);
}

/** A copy in the language's alphabetical order, where Estonian puts õ, ä, ö and ü after w. */
export function sortByName<T>(
  language: Language,
  items: readonly T[],
  nameOf: (item: T) => string,
): T[] {
  const collator = new Intl.Collator(language);
  return [...items].sort((a, b) => collator.compare(nameOf(a), nameOf(b)));
}
