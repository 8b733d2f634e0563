import { warningsHtml } from '@/dev/standIn/warnings';
import { parseWarnings } from '@/sources/agency/warnings';
import { sampleFetch } from '@/test/sampleFetch';

import { notificationLog } from '../notificationLog';
import { queryClient } from '../queryClient';
import { warningsCache, warningsQuery } from './warnings';

jest.mock('expo-localization', () => ({ getLocales: () => [] }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const now = Date.parse('2027-01-07T14:32+02:00');
const storm = parseWarnings(warningsHtml(now, { warningSet: 'storm' }), { now });
const revive = (rows) => warningsCache.warnings.revive(JSON.parse(JSON.stringify(rows)));

test('stored warnings come back whole, and a damaged one costs only itself', () => {
  expect(storm).toHaveLength(29);
  expect(revive([...storm, { ...storm[0], level: 9 }])).toEqual(storm);
});

test('an empty list is a true stored value', () => {
  expect(revive([])).toEqual([]);
});

test.each([[[{ id: '7' }]], [{}], [null], ['']])('%j is not an empty list', (rows) => {
  expect(revive(rows)).toBeUndefined();
});

test('a refresh keeps when an id was first seen, and notes that it was notified', async () => {
  async function refresh(at, warningId) {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(at));
    globalThis.fetch = sampleFetch(() => ({ warningLevel: 1, warningId }));
    const [{ firstSeenAt, notified }] = await queryClient.fetchQuery(warningsQuery);
    return [firstSeenAt.slice(11, 16), notified];
  }

  await notificationLog.load();
  expect(await refresh('2027-01-07T10:00Z', 7)).toEqual(['10:00', false]);
  notificationLog.set([{ kind: 'warning', key: '7', sentAt: '2027-01-07T10:00Z', state: 'sent' }]);
  expect(await refresh('2027-01-07T11:00Z', 7)).toEqual(['10:00', true]);
  expect(await refresh('2027-01-07T12:00Z', 8)).toEqual(['12:00', false]);
});
