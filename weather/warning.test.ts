import { currentWarnings, pressingWarnings } from './warning';

const now = Date.parse('2027-01-07T12:00Z');
const hour = (count) => new Date(now + count * 3_600_000).toISOString();
const warning = (id, area, level, from, to, more) => ({
  id,
  area,
  isSea: area === 'peipsi',
  type: 'Wind',
  level,
  validFrom: hour(from),
  validTo: hour(to),
  ...more,
});
const HOME = { counties: ['parnu', 'harju'], seaWarnings: false };
const ids = (list) => list.map(({ id }) => id).join('');

test('only the home counties count, and the waters when they are on', () => {
  const all = [
    warning('a', 'peipsi', 1, -2, 1),
    warning('b', 'harju', 1, -1, 1),
    warning('c', 'voru', 3, -1, 1),
  ];
  expect(ids(currentWarnings(all, HOME, now).active)).toBe('b');
  expect(ids(currentWarnings(all, { ...HOME, seaWarnings: true }, now).active)).toBe('ba');
  expect(ids(currentWarnings(all, { counties: [], seaWarnings: false }, now).active)).toBe('');
});

test.each([
  [-1, '', 'a'],
  [0, 'a', ''],
  [3_599_999, 'a', ''],
  [3_600_000, '', ''],
])("%d ms into an hour's window: active %j, upcoming %j", (elapsed, active, upcoming) => {
  const current = currentWarnings([warning('a', 'harju', 1, 0, 1)], HOME, now + elapsed);
  expect([ids(current.active), ids(current.upcoming)]).toEqual([active, upcoming]);
});

test('the highest level comes first, then the earliest', () => {
  const all = Object.freeze([
    warning('a', 'harju', 1, -1, 9),
    warning('b', 'harju', 1, -2, 9),
    warning('c', 'harju', 3, 0, 9),
    warning('d', 'harju', 1, 1, 9),
    warning('e', 'harju', 2, 5, 9),
  ]);
  const { active, upcoming } = currentWarnings(all, HOME, now);
  expect([ids(active), ids(upcoming)]).toEqual(['cba', 'ed']);
});

test('one warning in several home counties shows once', () => {
  const all = ['parnu', 'voru', 'harju'].map((area) => warning('a', area, 1, -1, 1));
  expect(currentWarnings(all, HOME, now).active).toMatchObject([{ areas: ['harju', 'parnu'] }]);
});

test.each([{ level: 2 }, { validTo: hour(2) }, { textEt: 'Rannikul.' }, { id: 'b' }])(
  'records that differ by %j stay apart, under their own keys',
  (difference) => {
    const all = [warning('a', 'harju', 1, -1, 1), warning('a', 'parnu', 1, -1, 1, difference)];
    expect(new Set(currentWarnings(all, HOME, now).active.map(({ key }) => key)).size).toBe(2);
  },
);

test('a graver warning that begins within 12 hours comes before one in force', () => {
  const all = [
    warning('a', 'voru', 1, -1, 5),
    warning('b', 'voru', 2, 12, 20),
    warning('c', 'voru', 3, 13, 20),
    warning('d', 'harju', 3, -1, 5),
  ];
  expect(ids(pressingWarnings(all, 'voru', now))).toBe('ba');
});

test('adjoining stretches of one level end when the last does, and a gap parts them', () => {
  const all = [
    [-1, 5],
    [5, 20],
    [20, 30],
    [33, 40],
  ].map(([from, to]) => warning('a', 'voru', 1, from, to));
  expect(pressingWarnings(all, 'voru', now)).toEqual([warning('a', 'voru', 1, -1, 30)]);
  expect(all[0].validTo).toBe(hour(5));
});
