import { plain, reader } from '@/test/wording';

import { conditionPairs } from './pairs';

const shown = (readings, units) =>
  conditionPairs(reader('en', units), readings).map(({ label, value, unit = '' }) =>
    plain(`${label}: ${value}${unit}`),
  );

test.each([{}, { windUnit: 'kmh', pressureUnit: 'mmhg' }])(
  'missing values are dashes with the units %j',
  (units) => {
    expect(shown({}, units)).toEqual([
      'Wind: —',
      'Gusts: —',
      'Humidity: —',
      'Pressure: —',
      'Visibility: —',
    ]);
  },
);

test('no wind is calm, with no direction or arrow', () => {
  expect(conditionPairs(reader('en'), { windMs: 0, windDirDeg: 0 })[0]).toEqual({
    label: 'Wind',
    value: 'Calm',
    spoken: 'Calm',
  });
});

test('the lightest wind keeps its direction', () => {
  expect(shown({ windMs: 0.6, windDirDeg: 90 })[0]).toBe('Wind, east: 0.6 m/s');
});

test.each([
  ['en', 'Wind 5 metres per second from the south-west'],
  ['et', 'Tuul puhub edelast 5 meetrit sekundis'],
  ['ru', 'Ветер юго-западный, 5 метров в секунду'],
])('a screen reader hears a whole phrase in %s', (language, phrase) => {
  expect(conditionPairs(reader(language), { windMs: 5, windDirDeg: 225 })[0].spoken).toBe(phrase);
});

test('UV, water and precipitation appear only when there is something to tell', () => {
  expect(shown({ uvIndex: 0.6, precipMm: 0 }).slice(5)).toEqual([]);
  expect(shown({ uvIndex: 1, waterTempC: -0.2, precipMm: 0.4 }).slice(5)).toEqual([
    'Ultraviolet: UV 1',
    'Water: 0°',
    'Precipitation, 1 h: 0.4 mm',
  ]);
});
