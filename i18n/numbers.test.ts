import { plain, reader } from '@/test/wording';

import {
  formatQuantity,
  formatTemperature,
  formatTemperatureRange,
  formatTenths,
  speakQuantity,
} from './numbers';

test('whole degrees have a true minus, no signed zero, and a dash when missing', () => {
  expect([-0.4, -2.5, 2.5, undefined].map((tempC) => formatTemperature(tempC))).toEqual([
    '0°',
    '−3°',
    '3°',
    '—',
  ]);
});

test("tenths use the language's decimal mark", () => {
  expect([-0.04, -3.4, 15].map((tempC) => formatTenths(reader('en'), tempC))).toEqual([
    '0.0',
    '−3.4',
    '15.0',
  ]);
  expect(formatTenths(reader('et'), -3.4)).toBe('−3,4');
  expect(formatTenths(reader('ru'), -0.4)).toBe('−0,4');
});

test.each([
  [-2, 6, '−2…+6°'],
  [12, 18, '12…18°'],
  [-7, -2, '−7…−2°'],
  [-11, 0, '−11…0°'],
  [-0.4, 5, '0…5°'],
  [3, 3, '3°'],
])('%d to %d is %s', (min, max, text) => {
  expect(formatTemperatureRange(min, max)).toBe(text);
});

test('a number is tied to its unit', () => {
  const text = formatQuantity(reader('ru'), { amount: 760, unit: 'mmhg' });
  expect(text).not.toContain(' ');
  expect(plain(text)).toBe('760 мм рт. ст.');
});

test.each([
  ['en', 1, '1 metre per second'],
  ['en', 5, '5 metres per second'],
  ['et', 3.6, '3,6 meetrit sekundis'],
  ['ru', 21, '21 метр в секунду'],
  ['ru', 5, '5 метров в секунду'],
  ['ru', 5.5, '5,5 метра в секунду'],
])('%s says %d m/s as "%s"', (language, amount, text) => {
  expect(speakQuantity(reader(language), { amount, unit: 'ms' })).toBe(text);
});
