import { isDaylight, sunDay } from './sun';
import { inTallinn } from './time';

const PLACES = { Tallinn: { lat: 59.437, lon: 24.754 }, Võru: { lat: 57.846, lon: 27.019 } };
const minutesOf = (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

test.each([
  ['Tallinn', '2027-06-21', '04:03', '22:42', '18:39'],
  ['Tallinn', '2027-10-31', '07:37', '16:31', '08:53'],
  ['Tallinn', '2027-12-21', '09:17', '15:20', '06:03'],
  ['Võru', '2027-06-21', '04:10', '22:18', '18:08'],
  ['Võru', '2027-12-21', '08:55', '15:25', '06:30'],
])('%s on %s: %s to %s, within two minutes', (place, date, rise, set, length) => {
  const { sunrise, sunset, minutes } = sunDay(date, PLACES[place]);
  expect(Math.abs(minutesOf(inTallinn(sunrise).clock) - minutesOf(rise))).toBeLessThanOrEqual(2);
  expect(Math.abs(minutesOf(inTallinn(sunset).clock) - minutesOf(set))).toBeLessThanOrEqual(2);
  expect(Math.abs(minutes - minutesOf(length))).toBeLessThanOrEqual(2);
});

test.each([
  ['2027-06-21T22:00+03:00', true],
  ['2027-06-22T00:30+03:00', false],
  ['2027-12-21T09:00+02:00', false],
  ['2027-12-21T12:00+02:00', true],
])('daylight at %s: %s', (time, expected) => {
  expect(isDaylight(Date.parse(time), PLACES.Tallinn)).toBe(expected);
});
