import { compare, pastHours, pastWindows } from './comparisons';
import { normTempC } from './norms';
import { STATIONS } from './stations';

const iso = (time) => `${new Date(time).toISOString().slice(0, 16)}Z`;
const at = (measuredAt, tempC) => ({ stationId: 'narva', measuredAt, tempC });
const past = (archived, ...stored) => ({
  archived: Object.fromEntries(Object.entries(archived).map(([time, c]) => [Date.parse(time), c])),
  stored,
});

test.each([
  [2.2, 1.2, 'same', 1],
  [1.2, 2.2, 'same', 1],
  [2.3, 1.2, 'warmer', 1.1],
  [1.2, 2.3, 'colder', 1.1],
  [-2.4, 0, 'colder', 2.4],
  [0, -2.4, 'warmer', 2.4],
])('%d° after %d° is %s', (nowC, thenC, verdict, degrees) => {
  const then = past({ '2027-01-06T12:00Z': thenC });
  expect(compare(at('2027-01-07T12:20Z', nowC), 'yesterday', then)).toEqual({ verdict, degrees });
});

test.each([
  ['half past', '2026-05-29T12:30Z', '2026-05-28T12:00Z', '2025-05-29T12:00Z'],
  ['after half past', '2026-05-29T12:31Z', '2026-05-28T13:00Z', '2025-05-29T13:00Z'],
  ['the turn of the year', '2026-12-31T23:40Z', '2026-12-31T00:00Z', '2026-01-01T00:00Z'],
  ['29 February', '2028-02-29T10:00Z', '2028-02-28T10:00Z', '2027-02-28T10:00Z'],
  ['the day after it', '2028-03-01T10:00Z', '2028-02-29T10:00Z', '2027-03-01T10:00Z'],
  ['the year after it', '2029-02-28T10:00Z', '2029-02-27T10:00Z', '2028-02-28T10:00Z'],
  ['the spring clock change', '2027-03-28T09:00Z', '2027-03-27T09:00Z', '2026-03-28T09:00Z'],
  ['the autumn clock change', '2027-10-31T09:00Z', '2027-10-30T09:00Z', '2026-10-31T09:00Z'],
])('the hours to compare with at %s', (_, measuredAt, ...hours) => {
  expect(Object.values(pastHours(measuredAt)).map(iso)).toEqual(hours);
});

test.each([
  ['yesterday', '2027-01-06T11:50Z', 5],
  ['yesterday', '2027-01-06T12:50Z', 5],
  ['yesterday', '2027-01-06T11:49Z', undefined],
  ['yesterday', '2027-01-06T12:51Z', undefined],
  ['yearAgo', '2026-01-07T12:50Z', 5],
  ['yearAgo', '2027-01-06T12:20Z', undefined],
])('%s at 12:20 from a reading stored at %s', (basis, time, degrees) => {
  expect(compare(at('2027-01-07T12:20Z', 5), basis, past({}, at(time, 0)))?.degrees).toBe(degrees);
});

test('the closest reading counts, and the archive wins a tie', () => {
  const archived = { '2027-01-06T12:00Z': 2 };
  const [far, near] = [at('2027-01-06T12:40Z', 3), at('2027-01-06T12:10Z', 4)];
  const degrees = (...stored) =>
    compare(at('2027-01-07T12:20Z', 0), 'yesterday', past(archived, ...stored)).degrees;
  expect([degrees(far), degrees(near, far), degrees(far, near)]).toEqual([2, 4, 4]);
});

test("the archive's neighbouring hour is no substitute", () => {
  const then = past({ '2027-01-06T13:00Z': 0 });
  expect(compare(at('2027-01-07T12:30Z', 5), 'yesterday', then)).toBeUndefined();
});

test('stored readings are sought on both sides of midnight', () => {
  expect(pastWindows('2027-01-07T00:10Z').map(iso)).toEqual([
    '2027-01-05T23:40Z',
    '2027-01-06T00:40Z',
    '2026-01-06T23:40Z',
    '2026-01-07T00:40Z',
  ]);
});

describe('norms', () => {
  test.each([
    ['tallinn-harku', '2026-05-29T12:00Z', 15.45],
    ['tartu-toravere', '2026-05-29T12:00Z', 17.01],
    ['tallinn-harku', '2027-01-01T00:00Z', -2.26],
    ['jogeva', '2028-02-29T05:00Z', -5.37],
    ['jogeva', '2027-02-28T05:00Z', -5.37],
    ['voru', '2027-07-16T12:00Z', 22.27],
    ['vilsandi', '2027-07-16T02:00Z', 16.03],
    ['vaike-maarja', '2027-12-31T23:00Z', -4.01],
  ])('%s at %s is %d°', (id, time, tempC) => {
    expect(Math.abs(normTempC(id, Date.parse(time)) - tempC)).toBeLessThanOrEqual(0.01);
  });

  test("each month's hours average to Harku's official mean", () => {
    const official = [-2.9, -3.6, -0.6, 4.8, 10.2, 14.5, 17.6, 16.5, 12, 6.5, 2, -0.9];
    official.forEach((meanC, month) => {
      const [start, end] = [Date.UTC(2027, month), Date.UTC(2027, month + 1)];
      let sum = 0;
      for (let hour = start; hour < end; hour += 3.6e6) sum += normTempC('tallinn-harku', hour);
      expect((sum * 3.6e6) / (end - start)).toBeCloseTo(meanC, 1);
    });
  });

  test('twenty of the 25 archive stations have one, and no other station does', () => {
    const withNorm = STATIONS.filter(({ id }) => normTempC(id, 0) !== undefined);
    const archived = STATIONS.filter(({ hasArchive }) => hasArchive);
    expect(STATIONS.filter(({ archiveCode }) => archiveCode)).toEqual(archived);
    expect([withNorm.length, archived.length]).toEqual([20, 25]);
    expect(archived.filter((station) => !withNorm.includes(station)).map(({ id }) => id)).toEqual([
      'heltermaa',
      'narva',
      'roomassaare',
      'ruhnu',
      'tooma',
    ]);
  });
});
