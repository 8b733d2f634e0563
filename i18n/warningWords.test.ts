import { plain, reader } from '@/test/wording';
import { COUNTIES } from '@/weather/counties';

import {
  datedWarningWindow,
  warningAreas,
  warningHeadline,
  warningScope,
  warningText,
  warningType,
  warningWindow,
} from './warningWords';

const now = Date.parse('2027-01-07T14:32+02:00');
const [en, et, ru] = ['en', 'et', 'ru'].map((language) => reader(language));
const inAll = (write) => [en, et, ru].map((locale) => plain(write(locale)));
const january = (from, to) => ({
  validFrom: `2027-01-${from}:00+02:00`,
  validTo: `2027-01-${to}:00+02:00`,
});

test.each([
  ['07T09', '07T21', 'Today 09:00–21:00', 'Thu 7 Jan, 09:00–21:00'],
  ['07T09', '08T00', 'Today 09:00–24:00', 'Thu 7 Jan, 09:00–24:00'],
  ['06T09', '07T21', 'Until 21:00', 'Wed 6 Jan, 09:00 – Thu 7 Jan, 21:00'],
  ['07T09', '08T06', 'Until tomorrow 06:00', 'Thu 7 Jan, 09:00 – Fri 8 Jan, 06:00'],
  ['07T09', '09T06', 'Until Sat 9 Jan, 06:00', 'Thu 7 Jan, 09:00 – Sat 9 Jan, 06:00'],
  ['07T21', '08T19', 'Today 21:00 – tomorrow 19:00', 'Thu 7 Jan, 21:00 – Fri 8 Jan, 19:00'],
  ['09T00', '09T12', 'Sat 9 Jan, 00:00–12:00', 'Sat 9 Jan, 00:00–12:00'],
])('%s to %s is "%s"', (from, to, onScreen, dated) => {
  expect(plain(warningWindow(en, january(from, to), now))).toBe(onScreen);
  expect(plain(datedWarningWindow(en, january(from, to)))).toBe(dated);
});

test('a window across the clock change is in wall time at both ends', () => {
  const window = { validFrom: '2027-03-28T00:00Z', validTo: '2027-03-28T02:00Z' };
  expect(plain(datedWarningWindow(en, window))).toBe('Sun 28 Mar, 02:00–05:00');
});

test('a headline gives the end of a warning in force, and the window of a coming one', () => {
  const headlines = (window) =>
    inAll((locale) => warningHeadline(locale, { type: 'Fog', ...window }, now));
  expect(headlines(january('07T09', '07T21'))).toEqual([
    'Fog, until 21:00',
    'Udu, kuni 21:00',
    'Туман, до 21:00',
  ]);
  expect(headlines(january('08T01', '08T09'))).toEqual([
    'Fog, tomorrow 01:00–09:00',
    'Udu, homme 01:00–09:00',
    'Туман, завтра 01:00–09:00',
  ]);
});

test.each([
  [{ type: 'Glazed ice' }, ['Glazed ice', 'Jäide', 'Гололёд']],
  [{ type: 'Hail', typeEt: 'Rahe' }, ['Hail', 'Rahe', 'Rahe']],
  [{ type: '$t(now.wind)' }, Array(3).fill('$t(now.wind)')],
  [{ type: '' }, ['Weather warning', 'Ilmahoiatus', 'Предупреждение о погоде']],
])('the type %j', (warning, words) => {
  expect(inAll((locale) => warningType(locale, warning))).toEqual(words);
});

test('fifteen counties are "All counties"', () => {
  expect(warningAreas(en, ['harju', 'peipsi'])).toBe('Harju County, Lake Peipsi');
  expect(warningAreas(ru, [...COUNTIES, 'peipsi'])).toBe('Все уезды, Чудское озеро');
});

test('more than three home counties are counted', () => {
  const scope = { counties: COUNTIES.slice(0, 5), seaWarnings: true };
  expect(inAll((locale) => warningScope(locale, scope))).toEqual([
    '5 counties, sea',
    '5 maakonda, meri',
    '5 уездов, море',
  ]);
  expect(warningScope(en, { counties: [], seaWarnings: true })).toBe('Sea');
});

test("the agency's text comes with the language that it is in", () => {
  const both = { textEt: 'Udu.', textEn: 'Fog.' };
  expect(warningText(en, both)).toEqual({ text: 'Fog.', language: 'en' });
  expect(warningText(ru, both)).toEqual({ text: 'Udu.', language: 'et' });
  expect(warningText(en, { textEt: 'Udu.' })).toEqual({ text: 'Udu.', language: 'et' });
  expect(warningText(et, { textEn: 'Fog.' })).toEqual({ text: 'Fog.', language: 'en' });
  expect(warningText(en, {})).toBeUndefined();
});
