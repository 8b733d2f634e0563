import { warningsHtml } from '@/dev/standIn/warnings';
import { parseWarnings } from '@/sources/agency/warnings';

import { warningsCache } from './warnings';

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
