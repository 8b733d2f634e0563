import { currentClass } from './air';
import { isFarAhead, isOld } from './freshness';

const now = Date.parse('2027-01-07T14:32+02:00');

test.each([
  [-181, true, false, undefined],
  [5, false, false, 'good'],
  [90, false, false, 'good'],
  [91, true, true, 'good'],
  [181, true, true, undefined],
])('%d minutes ahead: old %s, far ahead %s, air class %s', (minutes, ...expected) => {
  const measuredAt = new Date(now + minutes * 60_000).toISOString();
  expect([
    isOld(measuredAt, now),
    isFarAhead(measuredAt, now),
    currentClass({ measuredAt, indexClass: 'good' }, now),
  ]).toEqual(expected);
});
