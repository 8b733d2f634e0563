import { FEED_STATIONS, type Station } from '@/weather/stations';
import { fold } from '@/weather/text';

function indexBy(keysOf: (station: Station) => string[]): Map<string, Station[]> {
  const index = new Map<string, Station[]>();
  for (const station of FEED_STATIONS) {
    for (const key of keysOf(station)) index.set(key, [...(index.get(key) ?? []), station]);
  }
  return index;
}

const BY_NAME = indexBy(({ feedNames }) => feedNames.map(fold));
const BY_CODE = indexBy(({ wmoCode }) => (wmoCode === '' || wmoCode === '0' ? [] : [wmoCode]));

/** By name; the code settles a shared name, and finds a station that has been renamed. */
export function matchStation(name: string, wmoCode: string): Station | undefined {
  const named = BY_NAME.get(fold(name));
  if (named) {
    return named.length === 1 ? named[0] : named.find((station) => station.wmoCode === wmoCode);
  }
  const coded = BY_CODE.get(wmoCode);
  return coded?.length === 1 ? coded[0] : undefined;
}
