import { onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { BackHandler, Platform, RefreshControl } from 'react-native';

import { favourites } from '@/storage/favourites';
import { changeSettings } from '@/storage/settings';
import { open, phone, press, settle } from '@/test/renderApp';
import { STATIONS } from '@/weather/stations';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { extra: {} } } };
});

const { commands } = jest.requireMock('react-native-maps');
const HIDDEN_TOO = { includeHiddenElements: true };

const find = (id) => screen.queryByTestId(id, HIDDEN_TOO);
const findAll = (id) => screen.queryAllByTestId(id, HIDDEN_TOO);
const sheet = () => within(screen.getByTestId('station-sheet'));
const setKeys = (keys) => (Constants.expoConfig.extra.hasMapKey = keys);

async function send(id, event, ...args) {
  act(() => find(id).props[event](...args));
  await settle(100);
}

async function openGoogle(stations) {
  await open('/map', stations);
  await send('google-map', 'onMapLoaded');
}

function expectOutlines() {
  const outlines = within(screen.getByTestId('sideways-zoom'));
  expect(outlines.getByTestId('label-voru', HIDDEN_TOO)).toHaveTextContent('−3°');
  expect(screen.getByLabelText('Haapsalu, Lääne, −3°')).toBeVisible();
}

beforeEach(() => {
  phone.scenario = { tempC: -3.4, windMs: 5 };
  setKeys({ [Platform.OS]: true });
  onlineManager.setOnline(true);
});

test('each station has a marker, a favourite is inverted, and location is left alone', async () => {
  await openGoogle();
  expect(find('sideways-zoom')).toBeNull();
  expect(findAll(/^marker-/)).toHaveLength(STATIONS.length);
  expect(find('marker-voru').props.coordinate.latitude).toBeCloseTo(57.846, 2);
  expect(find('label-voru')).toHaveTextContent('−3°');
  expect(find('label-voru')).toHaveStyle({ backgroundColor: '#000000' });
  expect(find('label-parnu')).not.toHaveStyle({ backgroundColor: '#000000' });
  expect(find('google-map').props).toMatchObject({ provider: 'google', showsUserLocation: false });
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('zooming in turns dots into labels without adding or moving a marker', async () => {
  await openGoogle();
  const order = () => findAll(/^marker-/).map(({ props }) => props.identifier);
  const before = { order: order(), labels: findAll(/^label-/).length };

  await press('Zoom in');
  const [camera] = commands.animateCamera.mock.lastCall;
  expect(camera.zoom).toBeCloseTo(find('google-map').props.initialCamera.zoom + 1);
  await send('google-map', 'onRegionChangeComplete', { ...camera.center, longitudeDelta: 3.3 });
  expect(findAll(/^label-/).length).toBeGreaterThan(before.labels);
  expect(order()).toEqual(before.order);

  const stockholm = { latitude: 59.3, longitude: 18, longitudeDelta: 3.3 };
  await send('google-map', 'onRegionChangeComplete', stockholm);
  expect(commands.animateCamera.mock.lastCall[0].center.longitude).toBe(21.7);
});

test('a new temperature or theme is drawn, and nothing is drawn again without a change', async () => {
  await openGoogle();
  await settle(100);
  commands.redraw.mockClear();
  await settle(60_000);
  expect(commands.redraw).not.toHaveBeenCalled();

  phone.scenario.tempC = -4.4;
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await settle();
  await settle(100);
  expect(find('label-voru')).toHaveTextContent('−4°');
  expect(commands.redraw).toHaveBeenCalledWith('voru');

  commands.redraw.mockClear();
  act(() => changeSettings({ theme: 'dark' }));
  await settle(100);
  expect(commands.redraw).toHaveBeenCalledTimes(STATIONS.length);
  expect(find('google-map').props.customMapStyle).toContainEqual(
    expect.objectContaining({ featureType: 'water', stylers: [{ color: '#000000' }] }),
  );
});

test('a marker opens the sheet, from which any station opens', async () => {
  await openGoogle();
  await send('marker-viljandi', 'onPress');
  expect(sheet().getByRole('heading', { name: 'Viljandi' })).toBeVisible();
  expect(sheet().getByText('Feels like −9°')).toBeVisible();
  expect(sheet().getByText('Measured about 14:20')).toBeVisible();
  expect(sheet().getByLabelText(/^Wind 5 metres per second/)).toBeVisible();

  await press('Open');
  expect(screen).toHavePathname('/station/viljandi');
});

test('a tap near a station selects it, and as a favourite it opens on Now', async () => {
  await openGoogle();
  const offRuhnu = { latitude: 57.65, longitude: 23.26 };
  await send('google-map', 'onPress', { nativeEvent: { coordinate: offRuhnu } });
  await press('Add to favourites');
  expect(favourites.get().at(-1).stationId).toBe('ruhnu');

  await press('Open');
  expect(screen).toHavePathname('/');
  expect(screen.getByRole('heading', { name: 'Ruhnu' })).toBeVisible();
});

test("the system's back closes the sheet and stays on the map", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openGoogle();
  fireEvent.press(screen.getByLabelText(/^Kihnu,/));
  expect(sheet().getByText('Kihnu')).toBeVisible();

  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(find('station-sheet')).toBeNull();
  expect(screen).toHavePathname('/map');
});

describe('the outlines stand in', () => {
  test.each([
    ['in a build without keys', undefined],
    ["with only the other phone's key", { ios: true, android: true, [Platform.OS]: false }],
  ])('%s, where no map is mounted', async (_, keys) => {
    setKeys(keys);
    await open('/map');
    expectOutlines();
    expect(find('google-map')).toBeNull();
  });

  test('for as long as no tiles come', async () => {
    await open('/map');
    await settle(30_000);
    expectOutlines();
    expect(screen.getAllByLabelText('Zoom in')).toHaveLength(1);
  });

  test('from when the network goes until there are tiles again', async () => {
    await openGoogle();
    act(() => onlineManager.setOnline(false));
    await settle();
    expectOutlines();
    expect(find('google-map')).toBeNull();

    act(() => onlineManager.setOnline(true));
    await settle();
    expectOutlines();
    await send('google-map', 'onMapLoaded');
    expect(find('sideways-zoom')).toBeNull();
  });
});
