import { COUNTIES } from './counties';
import { distanceKm } from './geo';
import { nearestStations } from './nearestStations';
import { FEED_STATIONS, findStation, fullerNeighbour, isMain, STATIONS } from './stations';

test('the table has 107 stations, of which 99 are listed and 26 are main', () => {
  expect(new Set(FEED_STATIONS.map(({ id }) => id)).size).toBe(107);
  expect(STATIONS).toHaveLength(99);
  expect(STATIONS.filter(isMain)).toHaveLength(26);
});

test('every station has a known county and a Cyrillic name', () => {
  for (const { county, nameRu } of FEED_STATIONS) {
    expect(COUNTIES).toContain(county);
    expect(nameRu).toMatch(/^[А-Я][^a-z]+$/);
  }
});

test('a degree of latitude is 111 km, and one of longitude half that at 60° north', () => {
  expect(distanceKm({ lat: 58, lon: 25 }, { lat: 59, lon: 25 })).toBeCloseTo(111.2, 1);
  expect(distanceKm({ lat: 60, lon: 24 }, { lat: 60, lon: 25 })).toBeCloseTo(55.6, 1);
});

test.each([
  [59.437, 24.754, 'tallinn-harku', '5'],
  [58.38, 26.722, 'tartu-toravere', '8'],
  [59.377, 28.19, 'narva', '4'],
])('from %d, %d the nearest is %s and not a gauge', (lat, lon, nearestWeatherId, nearestAirId) => {
  expect(nearestStations({ lat, lon })).toMatchObject({ nearestWeatherId, nearestAirId });
});

test('the same fix finds the road station', () => {
  expect(nearestStations({ lat: 58.7, lon: 25.9 }).nearestRoadId).toBe('Adavere');
});

test('a sparse station is offered one that measures everything', () => {
  expect(fullerNeighbour(findStation('tartu')).id).toBe('tartu-toravere');
  // Tiirikoja is next door, but has no wind.
  expect(fullerNeighbour(findStation('mustvee')).id).toBe('jogeva');
  expect(fullerNeighbour(findStation('voru'))).toBeUndefined();
});
