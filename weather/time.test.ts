import { isOld } from './freshness';
import { fromTallinn, inTallinn, isCalendarDate, shiftDate } from './time';

test.each([
  ['2027-03-28T00:30Z', '2027-03-28', '02:30'],
  ['2027-03-28T01:00Z', '2027-03-28', '04:00'],
  ['2027-10-31T00:59Z', '2027-10-31', '03:59'],
  ['2027-10-31T01:00Z', '2027-10-31', '03:00'],
  ['2026-12-31T22:00Z', '2027-01-01', '00:00'],
])('%s is %s %s in Tallinn', (instant, date, clock) => {
  expect(inTallinn(instant)).toEqual({ date, clock });
});

// This fails if the law on summer time changes.
test('every hour of 2020 to 2034 agrees with the time zone database', () => {
  const database = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Tallinn',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const wrong = [];
  for (let time = Date.UTC(2020, 0); time < Date.UTC(2035, 0); time += 3_600_000) {
    const { date, clock } = inTallinn(time);
    if (`${date} ${clock}` !== database.format(time)) wrong.push(time);
  }
  expect(wrong).toEqual([]);
});

test.each([
  ['2027-01-15', '07:00', '2027-01-15T05:00Z'],
  ['2027-07-15', '00:30:15', '2027-07-14T21:30:15Z'],
  ['2027-01-01', '00:00', '2026-12-31T22:00Z'],
  ['2027-03-28', '02:59', '2027-03-28T00:59Z'],
  ['2027-03-28', '03:30', '2027-03-28T01:30Z'],
  ['2027-03-28', '04:00', '2027-03-28T01:00Z'],
  ['2027-10-31', '03:30', '2027-10-31T00:30Z'],
  ['2027-10-31', '04:00', '2027-10-31T02:00Z'],
])('%s %s in Tallinn is %s', (date, clock, instant) => {
  expect(fromTallinn(date, clock)).toBe(Date.parse(instant));
});

test.each([
  ['2027-02-30', '07:00'],
  ['2027-01-15', '25:00'],
  ['2027-01-15', ''],
  ['', '07:00'],
])('%j %j is no instant', (date, clock) => {
  expect(fromTallinn(date, clock)).toBeNaN();
});

test('dates shift across clock changes, months and leap days', () => {
  expect(shiftDate('2027-03-27', 2)).toBe('2027-03-29');
  expect(shiftDate('2027-10-31', 1)).toBe('2027-11-01');
  expect(shiftDate('2028-03-01', -1)).toBe('2028-02-29');
});

test.each(['', 'today', '2027-02-30', '2027-1-7', '07.01.2027'])('%j is not a date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test('data is old after 90 minutes, not at 90', () => {
  expect(isOld('2027-01-07T10:00Z', Date.parse('2027-01-07T11:30Z'))).toBe(false);
  expect(isOld('2027-01-07T10:00Z', Date.parse('2027-01-07T11:31Z'))).toBe(true);
});
