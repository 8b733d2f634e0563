import { plain, reader } from '@/test/wording';

import {
  formatAge,
  formatDate,
  formatDayName,
  formatDuration,
  formatMoment,
  formatTime,
} from './dates';

const now = Date.parse('2027-01-07T00:20+02:00');
const ago = (minutes) => new Date(now - minutes * 60_000).toISOString();
const english = reader('en');

test.each([
  ['en', 'Thu 7 Jan', '12 min ago', '6 h 26 min'],
  ['et', 'N, 7. jaan', '12 min tagasi', '6 h 26 min'],
  ['ru', 'чт, 7 янв.', '12 мин назад', '6 ч 26 мин'],
])('%s writes a date, an age and a duration', (language, date, age, duration) => {
  const locale = reader(language);
  expect(plain(formatDate(locale, '2027-01-07'))).toBe(date);
  expect(plain(formatAge(locale, ago(12), now))).toBe(age);
  expect(plain(formatDuration(locale, 386))).toBe(duration);
});

test.each([
  [-5, 'just now'],
  [91, '91 min ago'],
  [25 * 60, '25 h ago'],
  [40 * 1440, '40 days ago'],
])('%d minutes is "%s"', (minutes, text) => {
  expect(plain(formatAge(english, ago(minutes), now))).toBe(text);
});

test('a time that is not today in Tallinn carries its day', () => {
  expect(formatMoment(english, 'measured', ago(20), now)).toBe('Measured about 00:00');
  expect(plain(formatMoment(english, 'measured', ago(30), now))).toBe(
    'Measured Wed 6 Jan, about 23:50',
  );
});

test('an exact time has no "about", and carries its day when that is not today', () => {
  expect(formatMoment(english, 'measuredExactly', ago(20), now)).toBe('Measured 00:00');
  expect(formatTime(english, ago(20), now)).toBe('00:00');
  expect(plain(formatTime(english, ago(30), now))).toBe('Wed 6 Jan, 23:50');
  expect(plain(formatTime(reader('ru'), ago(30), now))).toBe('ср, 6 янв., 23:50');
});

test('days are named by the Tallinn date', () => {
  const names = ['2027-01-07', '2027-01-08', '2027-01-09'].map((date) =>
    formatDayName(english, date, now),
  );
  expect(names).toEqual(['Today', 'Tomorrow', 'Sat 9']);
});
