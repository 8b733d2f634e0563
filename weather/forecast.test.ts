import { daysAhead, keepIssueTime } from './forecast';

const day = (date, issuedAt, fields = {}) => ({
  date,
  regions: [],
  issuedAt,
  fetchedAt: issuedAt,
  ...fields,
});
const [EARLY, LATE] = ['2027-01-07T09:42:00.000Z', '2027-01-07T21:00:00.000Z'];

test('a date passes at midnight in Tallinn', () => {
  const days = [day('2027-01-07', LATE), day('2027-01-08', LATE)];
  expect(daysAhead(days, Date.parse('2027-01-07T23:59+02:00'))).toEqual(days);
  expect(daysAhead(days, Date.parse('2027-01-08T00:00+02:00'))).toEqual([days[1]]);
});

test('only a changed forecast gets a new issue time', () => {
  const known = [day('2027-01-08', EARLY, { dayMinC: 1, dayMaxC: 3 })];
  const same = [day('2027-01-08', LATE, { dayMaxC: 3, dayMinC: 1, gustMs: undefined })];
  const changed = [day('2027-01-08', LATE, { dayMinC: 1, dayMaxC: 4 })];

  expect(keepIssueTime(same, known)[0]).toMatchObject({ issuedAt: EARLY, fetchedAt: LATE });
  expect(keepIssueTime(changed, known)[0].issuedAt).toBe(LATE);
  expect(keepIssueTime(same)[0].issuedAt).toBe(LATE);
});
