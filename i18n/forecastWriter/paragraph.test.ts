import { plain, reader } from '@/test/wording';
import { PHENOMENA } from '@/weather/phenomena';

import { LANGUAGES } from '../languages';
import { writeHeadline, writeOutlook, writeParagraph } from '.';

const write = (language, facts, units) =>
  plain(writeParagraph(reader(language, units), { regions: [], ...facts }));

const SNOWY = {
  phenomenon: 'Light snowfall',
  minC: -7,
  maxC: 1,
  wind: { directions: ['SW'], minMs: 4, maxMs: 10, gustMs: 15 },
  regions: [
    { place: 'Jõhvi', phenomenon: 'Light snowfall', tempMinC: -7 },
    { place: 'Tartu', phenomenon: 'Light snowfall', tempMinC: -5 },
    { place: 'Pärnu', phenomenon: 'Moderate sleet', tempMinC: -1 },
    { place: 'Türi', phenomenon: 'Moderate sleet', tempMinC: -2 },
  ],
};

test.each([
  [
    'en',
    'Light snow. Temperature −7…+1°. Inland, south-westerly wind 4–10 m/s, gusts up to 15 m/s. Sleet in Pärnu and Türi. Colder in Jõhvi, −7°.',
  ],
  [
    'et',
    'Sajab vähest lund. Õhutemperatuur on −7…+1°. Sisemaal puhub edelatuul 4–10 m/s, puhanguti kuni 15 m/s. Pärnus ja Türil sajab lörtsi. Jõhvis on külmem, −7°.',
  ],
  [
    'ru',
    'Небольшой снег. Температура −7…+1°. Вдали от моря ветер юго-западный, 4–10 м/с, порывы до 15 м/с. В Пярну и Тюри мокрый снег. В Йыхви холоднее, −7°.',
  ],
])('a whole paragraph in %s', (language, text) => {
  expect(write(language, SNOWY)).toBe(text);
});

test('the outlook is the paragraph without its regional notes', () => {
  expect(plain(writeOutlook(reader('en'), SNOWY))).toBe(write('en', { ...SNOWY, regions: [] }));
});

test("wind is in the reader's unit", () => {
  expect(write('ru', SNOWY, { windUnit: 'kmh' })).toContain('14–36 км/ч, порывы до 54 км/ч.');
});

test.each([
  [
    'et',
    { directions: ['S', 'SW'], minMs: 5, maxMs: 5 },
    'Sisemaal puhub lõuna- ja edelatuul 5 m/s.',
  ],
  ['et', { directions: ['SE', 'S', 'SW'] }, 'Sisemaal puhub kagu-, lõuna- ja edelatuul.'],
  ['ru', { directions: ['S', 'SW'] }, 'Вдали от моря ветер южный и юго-западный.'],
  [
    'ru',
    { directions: 'variable', maxMs: 4 },
    'Вдали от моря ветер переменных направлений, до 4 м/с.',
  ],
  ['en', { directions: [], minMs: 5, maxMs: 12, gustMs: 11 }, 'Inland, wind 5–12 m/s.'],
  ['en', { directions: [], gustMs: 14 }, 'Gusts up to 14 m/s inland.'],
])('%s wind %j', (language, wind, text) => {
  expect(write(language, { wind })).toBe(text);
});

test('a place is noted from 3° off the middle of the range', () => {
  const regions = [
    { place: 'Harku', tempMaxC: 2 },
    { place: 'Pärnu', tempMaxC: 3 },
    { place: 'Kuressaare', tempMaxC: 4 },
  ];
  expect(write('en', { minC: -4, maxC: 4, regions })).toBe(
    'Temperature −4…+4°. Warmer in Pärnu and Kuressaare, +3…+4°.',
  );
});

test('two notes on one place make one sentence', () => {
  const regions = [{ place: 'Kuressaare', phenomenon: 'Mist', tempMinC: 13 }];
  expect(write('en', { phenomenon: 'Fog', minC: 2, maxC: 13, regions })).toBe(
    'Foggy. Temperature 2…13°. Mist in Kuressaare, where it will be warmer, 13°.',
  );
});

test('a missing fact loses only its own sentence', () => {
  expect(write('en', { minC: 1, maxC: 3 })).toBe('Temperature 1…3°.');
  expect(write('en', { phenomenon: 'Clear', wind: { directions: [] } })).toBe('Clear skies.');
  expect(write('en', {})).toBe('The agency has given no forecast for this time.');
});

test('one end of a range is not passed off as the whole', () => {
  expect(write('en', { maxC: 6 })).toBe('Temperature up to 6°.');
  expect(write('ru', { minC: -2 })).toBe('Температура не ниже −2°.');
  expect([{ maxC: 6 }, {}].map(writeHeadline)).toEqual(['—…6°', '—']);
});

const SYNONYMS = ['Cloudy,Overcast', 'Blowing snow,Snowstorm'];

test.each(LANGUAGES)('%s has whole sentences for every pair of phenomena', (language) => {
  for (const phenomenon of PHENOMENA) {
    for (const local of PHENOMENA) {
      const text = write(language, { phenomenon, regions: [{ place: 'Türi', phenomenon: local }] });
      const sentences = text.split(/(?<=\.) /);
      const same = local === phenomenon || SYNONYMS.includes(`${[local, phenomenon].sort()}`);
      expect(sentences).toHaveLength(same ? 1 : 2);
      for (const sentence of sentences) {
        expect(sentence).toMatch(
          language === 'ru' ? /^[А-Я][А-яё ,]+\.$/ : /^\p{Lu}[\p{Script=Latin} ,]+\.$/u,
        );
      }
    }
  }
});
