import { BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
} from 'expo-notifications';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { notificationLog } from '@/storage/notificationLog';
import { changeSettings } from '@/storage/settings';
import { workLog } from '@/storage/workLog';
import { open, phone, press, settle } from '@/test/renderApp';
import { updateWidgets } from '@/widgets';

jest.mock('@/widgets', () => ({
  updateWidgets: jest.fn(async () => {}),
  widgetNeeds: async () => ['road'],
  watchForWidgets: () => () => {},
}));

const { system } = jest.requireMock('expo-notifications');

const tapOn = (kind) => ({ notification: { request: { content: { data: { kind } } } } });
const become = (state) =>
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

beforeEach(async () => {
  Object.assign(system, { granted: false, arrivals: [] });
  [system.booked, system.shown, system.muted].forEach((held) => held.clear());
  for (const log of [notificationLog, workLog]) {
    await log.load();
    log.set([]);
  }
  registerTaskAsync.mockClear();
  updateWidgets.mockClear();
});

test('opening the app registers the task, runs after the first screen, and runs at each return', async () => {
  system.granted = true;
  changeSettings({ warningPushOn: true, counties: ['harju'] });
  await open('/');
  expect(workLog.get()).toEqual([]);
  await settle(1000);
  expect(registerTaskAsync).toHaveBeenCalledWith('selge.refresh', { minimumInterval: 30 });
  expect(updateWidgets).toHaveBeenCalledTimes(1);
  expect(workLog.get()[0].note.sources).toContainEqual({ source: 'road' });
  const urls = fetch.mock.calls.map(([url]) => url);
  expect(urls).toEqual([...new Set(urls)]);

  become('background');
  await settle(3_600_000);
  expect(workLog.get()).toHaveLength(1);
  phone.scenario = { warningLevel: 1 };
  become('active');
  await settle(1100);
  expect(system.arrivals).toMatchObject([{ kind: 'warning' }]);
});

test('where there are no background tasks, as in Expo Go, the app opens and runs', async () => {
  getStatusAsync.mockResolvedValueOnce(BackgroundTaskStatus.Restricted);
  await open('/settings/work-log');
  await settle(1000);
  expect(registerTaskAsync).not.toHaveBeenCalled();
  expect(screen.getByText('14:32 · with the app open')).toBeVisible();
});

test('the summary is booked once permission is given, and cancelled with its toggle', async () => {
  await open('/settings');
  await press('Morning summary');
  expect([...system.booked.values()]).toMatchObject([
    { trigger: { channelId: 'morning', type: 'date', date: Date.parse('2027-01-08T07:30+02:00') } },
  ]);
  await press('Morning summary');
  expect(system.booked.size).toBe(0);
  expect(system.arrivals).toEqual([]);
});

test('Settings says so when Android has one kind turned off', async () => {
  system.granted = true;
  system.muted.add('frost');
  changeSettings({ frostOn: true });
  await open('/settings');
  expect(screen.queryAllByText(/blocked/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  ['warning', '/warnings'],
  ['morning', '/forecast'],
  ['frost', '/forecast'],
  ['road', '/road'],
  ['air', '/air'],
])('a tap on a %s notification starts the app at %s', async (kind, path) => {
  getLastNotificationResponse.mockReturnValueOnce(tapOn(kind));
  await open('/');
  expect(screen).toHavePathname(path);
});

test.each(['/forecast', '/stations', '/settings/work-log'])(
  'a tap while %s is open leads to the tab, with no page left under it',
  async (path) => {
    await open('/');
    act(() => router.navigate(path));
    await settle();
    act(() => addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('road')));
    await settle();
    expect(screen).toHavePathname('/road');
    expect(router.canDismiss()).toBe(false);
  },
);
