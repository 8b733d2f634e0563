import { i18n } from '@/i18n';
import { LANGUAGES } from '@/i18n/languages';
import { COUNTIES } from '@/weather/counties';
import { isMain, type Station, STATIONS } from '@/weather/stations';
import { fold } from '@/weather/text';

const NAMES = new Map(
  STATIONS.map((station) => [
    station,
    [station.name, station.nameRu, ...station.feedNames].map(fold),
  ]),
);

const COUNTY_NAMES = new Map(
  COUNTIES.map((county) => [
    county,
    LANGUAGES.map((lng) => fold(i18n.t(`counties.${county}`, { lng }))),
  ]),
);

/**
 * Stations by name in either script: names that begin with the text first, and main stations before
 * gauges. If no name matches, the stations of a county that does.
 */
export function searchStations(stations: readonly Station[], text: string): readonly Station[] {
  const wanted = fold(text);
  if (wanted === '') return stations;
  const begins = (name: string): boolean => name.startsWith(wanted);

  const named = stations.filter((station) =>
    NAMES.get(station)?.some((name) => name.includes(wanted)),
  );
  if (named.length === 0)
    return stations.filter(({ county }) => COUNTY_NAMES.get(county)?.some(begins));

  const rank = (station: Station): number =>
    (NAMES.get(station)?.some(begins) ? 0 : 2) + (isMain(station) ? 0 : 1);
  return named.sort((a, b) => rank(a) - rank(b));
}
