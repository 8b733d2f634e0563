import { nearestCameras } from './roadCameras';

const station = { id: 'Mäo', lat: 59, lon: 25 };
const north = (km) => ({
  id: `${km}`,
  stationId: 'Other',
  distanceKm: 0,
  lat: 59 + km / 111.2,
  lon: 25,
});
const distances = (from, cameras) =>
  nearestCameras(from, cameras).map(({ distanceKm }) => Math.round(distanceKm));

test('the four nearest are kept, measured from the station that is shown', () => {
  expect(distances(station, [30, 3, 12, 0, 7].map(north))).toEqual([0, 3, 7, 12]);
});

test('a camera far away, or in no known place, is not near', () => {
  expect(distances(station, [north(39), north(41), { id: 'lost' }])).toEqual([39]);
});

test('a station with no position has the cameras that the provider pairs with it', () => {
  const paired = { id: 'own', stationId: 'Mäo', distanceKm: 2 };
  expect(distances({ id: 'Mäo' }, [north(1), paired])).toEqual([2]);
});
