import type { Station } from '@/weather/stations';

import type { Locale } from '.';
import type { Language } from './languages';

export function stationName({ language }: Pick<Locale, 'language'>, station: Station): string {
  return language === 'ru' ? station.nameRu : station.name;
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
