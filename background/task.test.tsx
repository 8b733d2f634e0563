// As when the system starts the closed app: the entry file runs, and nothing is rendered.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import '@/index';
import { pack } from '@/storage/format';
import { sampleFetch } from '@/test/sampleFetch';

jest.mock('expo-router/entry', () => ({}));

const { system } = jest.requireMock('expo-notifications');

/** The titles of the notifications that one run of the task sends. */
async function runTask(now, scenario) {
  jest.useFakeTimers({ now: Date.parse(now) });
  globalThis.fetch = sampleFetch(() => scenario);
  const [[, task]] = defineTask.mock.calls;
  expect(await task()).toBe(BackgroundTaskResult.Success);
  return system.arrivals.splice(0).map(({ title }) => title);
}

beforeAll(async () => {
  system.granted = true;
  await AsyncStorage.multiSet([
    ['selge.favourites', pack([{ stationId: 'tallinn-harku' }])],
    [
      'selge.settings',
      pack({ counties: ['harju'], warningPushOn: true, frostOn: true, roadOn: true }),
    ],
  ]);
});

test('8. a new warning notifies once', async () => {
  expect(await runTask('2027-01-07T14:00+02:00', { warningLevel: 1 })).toEqual([
    'Wind: Harju County',
  ]);
  expect(await runTask('2027-01-07T14:30+02:00', { warningLevel: 1 })).toEqual([]);
});

test('9. frost notifies in May and not in November', async () => {
  expect(await runTask('2027-05-15T18:30+03:00', { nightMinC: -1 })).toEqual(['Frost tonight']);
  expect(await runTask('2027-11-15T18:30+02:00', { nightMinC: -1 })).toEqual([]);
});

test('10. ice notifies at 07:00 and not at 10:00', async () => {
  expect(await runTask('2027-12-01T07:00+02:00', { roadCondition: 'ice' })).toEqual([
    expect.stringMatching(/^Ice on the road: \p{L}/u),
  ]);
  expect(await runTask('2027-12-02T10:00+02:00', { roadCondition: 'ice' })).toEqual([]);
});
