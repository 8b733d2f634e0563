import { impactAsync } from 'expo-haptics';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { addNetworkStateListener } from 'expo-network';
import { requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking, Platform, RefreshControl } from 'react-native';

import { favourites } from '@/storage/favourites';
import { changeSettings } from '@/storage/settings';
import { open, phone, press, settle } from '@/test/renderApp';

beforeEach(() => {
  phone.scenario = { tempC: -3.4, windMs: 5, phenomenon: 'Light snowfall' };
});

test.each([
  ['/', 'Light snow. Feels like −9°'],
  ['/forecast', /^Light snow in .*places\. Temperature .* on the coast/],
  ['/stations', 'Favourites, 2 of 10'],
  ['/station/tartu', 'Nearest full readings: Tartu-Tõravere, 20 km'],
  ['/station/atlantis', 'There is no such page.'],
  ['/settings', 'Sea warnings'],
  ['/settings/language', 'Русский'],
  ['/settings/theme', 'Dark'],
  ['/settings/wind', 'km/h'],
  ['/settings/pressure', 'mmHg'],
  ['/settings/counties', 'Ida-Viru'],
  ['/settings/about', /independent of its data providers/],
  ['/nowhere', 'There is no such page.'],
])('%s renders', async (path, text) => {
  await open(path);
  expect(screen.getAllByText(text)[0]).toBeVisible();
});

test('onboarding leads to Now, with a haptic tap at each press', async () => {
  await open('/', []);
  impactAsync.mockClear();
  for (const name of ['Eesti', 'Edasi', /^Haapsalu,/, 'Edasi', 'Edasi', 'Edasi']) await press(name);

  expect(screen).toHavePathname('/');
  expect(screen.getByRole('heading', { name: 'Haapsalu' })).toBeVisible();
  expect(screen.getByLabelText('Õhutemperatuur −3,4°')).toBeVisible();
  expect(impactAsync).toHaveBeenCalledTimes(6);
});

test.each([
  ['a pull', () => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh()],
  [
    'a return to the foreground',
    () =>
      ['background', 'active'].forEach((state) =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
      ),
  ],
  [
    'a reconnection',
    () =>
      [false, true].forEach((isConnected) =>
        addNetworkStateListener.mock.lastCall[0]({ isConnected }),
      ),
  ],
])('%s refreshes Now', async (_, trigger) => {
  await open('/');
  phone.scenario.tempC = 1.5;
  act(trigger);
  await settle();
  expect(screen.getByLabelText('Temperature 1.5°')).toBeVisible();
});

test('a screen reader can reorder favourites', async () => {
  await open('/stations');
  fireEvent(screen.getByLabelText('Reorder Võru'), 'accessibilityAction', {
    nativeEvent: { actionName: 'up' },
  });
  await settle();
  expect(favourites.get().map(({ stationId }) => stationId)).toEqual(['voru', 'tallinn-harku']);
});

test("refused location leads to the system's settings, and takes no fix", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await open('/stations');
  await press('Find the nearest');
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the notification permission is asked at the first one turned on, and a refusal shows', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await open('/settings');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect(screen.queryByText(/blocked/)).toBeNull();

  await press('Night frost');
  expect(screen.getByText(/blocked in the system settings/)).toBeVisible();
  expect(setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [['frost', { name: 'Night frost' }]] : [],
  );
});

test("the system's time picker sets the morning time", async () => {
  changeSettings({ morningOn: true });
  await open('/settings');
  await press('at 07:00');
  const picker = screen.getByTestId('time-picker');
  expect(picker.props.value.getHours()).toBe(7);

  fireEvent(picker, 'valueChange', {}, new Date(2021, 0, 15, 6, 45));
  await settle();
  expect(screen.getByLabelText('at 06:45')).toBeVisible();
  // Android's is a dialog, which closes; the wheels on iOS stay.
  expect(screen.queryAllByTestId('time-picker')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});
