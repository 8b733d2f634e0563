import { addNetworkStateListener } from 'expo-network';
import { act, screen } from 'expo-router/testing-library';
import { AppState, RefreshControl } from 'react-native';

import { feedAt } from '@/dev/standIn';
import { open, phone, press, settle } from '@/test/renderApp';

const MINUTE = 60_000;

const asked = () => fetch.mock.calls.filter(([url]) => feedAt(url) === 'hourly').length;
const hours = () => screen.queryAllByLabelText(/^(tomorrow )?\d\d:00, /);

async function happen(event) {
  act(() => void event());
  await settle();
}

const become = (state) =>
  happen(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
const reconnect = () =>
  happen(() =>
    [false, true].forEach((isConnected) =>
      addNetworkStateListener.mock.lastCall[0]({ isConnected }),
    ),
  );
const pull = () => happen(screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh);

test('nothing makes an open Forecast ask before Expires, and then it asks by itself', async () => {
  await open('/forecast');
  expect(hours()).toHaveLength(24);
  await settle(29 * MINUTE);
  await pull();
  await become('background');
  await become('active');
  await reconnect();
  expect(asked()).toBe(1);
  await settle(2 * MINUTE);
  expect(asked()).toBe(2);
});

test('nothing is asked in the background', async () => {
  await open('/forecast');
  await become('background');
  await settle(65 * MINUTE);
  await reconnect();
  const inBackground = asked();
  await become('active');
  expect([inBackground, asked()]).toEqual([1, 2]);
});

test('nothing is asked while another screen is open, and the hours follow the station on Now', async () => {
  await open('/');
  expect(asked()).toBe(0);
  await press('Forecast');
  await press('Settings');
  await settle(35 * MINUTE);
  await reconnect();
  expect(asked()).toBe(1);
  await press('Back');
  await press('Now');
  await press(/Show the next$/);
  expect(asked()).toBe(2);
  await press('Forecast');
  expect(asked()).toBe(3);
  expect(screen.getByText('Next 24 hours in Võru')).toBeVisible();
});

test('a failure leaves the text alone, and a pull mends it', async () => {
  phone.scenario = { hourly: '500' };
  await open('/forecast');
  expect(
    screen.getByText('The hourly forecast from MET Norway could not be loaded.'),
  ).toBeVisible();
  expect(screen.getByTestId('night-paragraph')).toHaveTextContent(/Temperature/);
  await press('Now');
  await press('Forecast');
  expect(asked()).toBe(1);
  phone.scenario = {};
  await pull();
  expect(hours()).toHaveLength(24);
});

test('after a 403 only "Try again" asks, once the pause is over', async () => {
  phone.scenario = { hourlyStatus: 403 };
  await open('/forecast');
  expect(screen.getByText(/You can try again after 14:42\.$/)).toBeVisible();
  phone.scenario = {};
  await settle(15 * MINUTE);
  await pull();
  expect(asked()).toBe(1);
  await press('Try again');
  expect(hours()).toHaveLength(24);
});

test('a 203 is shown with its data', async () => {
  phone.scenario = { hourlyStatus: 203 };
  await open('/forecast');
  expect(hours()).toHaveLength(24);
  expect(screen.getByText(/^MET Norway is changing this service/)).toBeVisible();
});
