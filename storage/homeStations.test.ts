import { openStorage } from '.';
import { addFavourite, favourites } from './favourites';
import { homeStations } from './homeStations';
import { queryClient } from './queryClient';
import { changeSettings, settings } from './settings';

jest.mock('expo-localization', () => ({ getLocales: () => [] }));

const DEFAULTS = settings.get();
const NEAR_HARKU = {
  nearestWeatherId: 'tallinn-harku',
  nearestRoadId: 'Tabasalu',
  nearestAirId: '7',
};

beforeEach(async () => {
  await openStorage();
  settings.set(DEFAULTS);
  favourites.set([]);
  queryClient.clear();
});

test('with no favourite and nothing saved there are none', () => {
  expect(homeStations()).toEqual({});
});

test('they follow the first favourite until one is saved', () => {
  ['tallinn-harku', 'voru'].forEach(addFavourite);
  expect(homeStations()).toEqual(NEAR_HARKU);
  changeSettings({ nearestRoadId: 'Kurevere' });
  expect(homeStations()).toEqual({ ...NEAR_HARKU, nearestRoadId: 'Kurevere' });
});

test('a saved id that names no station is passed over', () => {
  addFavourite('tallinn-harku');
  changeSettings({ nearestWeatherId: 'atlantis', nearestRoadId: '', nearestAirId: '11' });
  expect(homeStations()).toEqual(NEAR_HARKU);
});

test("the road feed's stations replace the bundled ones", () => {
  addFavourite('tallinn-harku');
  queryClient.setQueryData(
    ['road'],
    [{ stationId: 'Nowhere' }, { stationId: 'Uusküla', lat: 59, lon: 25 }],
  );
  expect(homeStations().nearestRoadId).toBe('Uusküla');
});
