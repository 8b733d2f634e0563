import { i18n } from '@/i18n';
import { toCyrillic } from '@/i18n/cyrillic';
import { LANGUAGES } from '@/i18n/languages';
import { COUNTIES, type County } from '@/weather/counties';
import { isMain, type Station } from '@/weather/stations';
import { fold } from '@/weather/text';

/**
 * Places by any of their names, those that begin with the text first, and then the `preferred`. If
 * no name matches, the places of a county that does.
 */
function search<Place extends { county?: County }>(
  places: readonly Place[],
  text: string,
  namesOf: (place: Place) => string[],
  preferred?: (place: Place) => boolean,
): readonly Place[] {
  const wanted = fold(text);
  if (wanted === '') return places;
  const begins = (name: string): boolean => name.startsWith(wanted);

  const named = places.flatMap((place) => {
    const names = namesOf(place).map(fold);
    const rank = (names.some(begins) ? 0 : 2) + (preferred?.(place) ? 0 : 1);
    return names.some((name) => name.includes(wanted)) ? { place, rank } : [];
  });
  if (named.length > 0) return named.sort((a, b) => a.rank - b.rank).map(({ place }) => place);

  const counties = COUNTIES.filter((county) =>
    LANGUAGES.some((lng) => begins(fold(i18n.t(`counties.${county}`, { lng })))),
  );
  return places.filter(({ county }) => county && counties.includes(county));
}

/** Weather stations in either script, main stations before gauges. */
export function searchStations(stations: readonly Station[], text: string): readonly Station[] {
  return search(
    stations,
    text,
    ({ name, nameRu, feedNames }) => [name, nameRu, ...feedNames],
    isMain,
  );
}

export interface NamedPlace {
  /** In Estonian. The first is the one that is shown. */
  names: [string, ...string[]];
  county?: County;
}

/** Places that have only Estonian names, in either script. */
export function searchPlaces<Place extends NamedPlace>(
  places: readonly Place[],
  text: string,
): readonly Place[] {
  return search(places, text, ({ names }) => [...names, ...names.map(toCyrillic)]);
}
