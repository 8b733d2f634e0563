import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Image } from 'react-native';

import { feedAt } from '@/dev/standIn';
import { removeFavourite } from '@/storage/favourites';
import { settings } from '@/storage/settings';
import { open, phone, press, settle } from '@/test/renderApp';

const pictures = () => screen.UNSAFE_queryAllByType(Image);
const asked = (feed) => fetch.mock.calls.filter(([url]) => feedAt(url) === feed).length;

test('four pictures load, downscaled, and one opens in full', async () => {
  await open('/road');
  expect(pictures().map(({ props }) => [props.source.uri, props.resizeMethod])).toEqual(
    Array(4).fill([expect.stringMatching('^https://tarktee.transpordiamet.ee/images/'), 'resize']),
  );

  await press('Road camera: Tabasalu, 14:30');
  await settle();
  expect(pictures().map(({ props }) => props.resizeMethod)).toEqual(['none']);

  fireEvent(pictures()[0], 'error');
  expect(screen.getByText('Picture unavailable')).toBeVisible();
  await press('Try again');
  expect(pictures()).toHaveLength(1);
  await press('Back');
  expect(screen).toHavePathname('/road');
});

test.each([
  ['Road', 'road', 1],
  ['Road', 'cameras', 1],
  ['Air', 'air', 4],
])('%s keeps its %s fresh only while it is open', async (tab, feed, requests) => {
  await open('/');
  expect(asked(feed)).toBe(0);
  await press(tab);
  await settle();
  await settle(11 * 60_000);
  expect(asked(feed)).toBe(2 * requests);

  await press('Now');
  await settle(11 * 60_000);
  expect(asked(feed)).toBe(2 * requests);
  expect(pictures()).toEqual([]);
});

test('the readings and the cameras fail apart', async () => {
  phone.scenario = { cameras: 'outage', roadCondition: 'unknown' };
  await open('/road');
  expect(screen.getByLabelText('Condition Unknown')).toBeVisible();
  expect(screen.getByText('The road cameras could not be loaded.')).toBeVisible();
});

test('"Find the nearest" can find a station that only the feed knows', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 58.25, longitude: 22.48 } });
  await open('/road-stations');
  await press('Find the nearest');
  expect(screen).toHavePathname('/road');
  expect(screen.getByLabelText('Road station: Mändjala. Change')).toBeVisible();
  expect(settings.get()).toMatchObject({ nearestRoadId: 'Mändjala', nearestAirId: '9' });
});

test.each(['/road', '/air'])('with no favourite, %s offers its picker', async (path) => {
  await open(path, ['voru']);
  act(() => void removeFavourite('voru'));
  await press('Pick a station');
  expect(screen).toHavePathname(`${path}-stations`);
});

test('a link to a camera that is not there says so', async () => {
  await open('/camera/9999');
  expect(screen.getByText('This camera has no picture now.')).toBeVisible();
  expect(pictures()).toEqual([]);
});
