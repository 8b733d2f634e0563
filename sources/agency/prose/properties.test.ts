import * as fc from 'fast-check';

import { LANGUAGES } from '@/i18n/languages';
import { retell } from '@/test/wording';
import { PLACES } from '@/weather/forecast';
import { PHENOMENA } from '@/weather/phenomena';
import { WIND_UNITS, windSpeed } from '@/weather/units';

import { VOCABULARY } from './vocabulary';

const SEEDED = { seed: 20270107, numRuns: 500 };

const oneOf = (...words) => fc.constantFrom(...words);
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const degrees = fc.integer({ min: -25, max: 25 });

const area = oneOf(
  'on coast',
  'on islands and western coast',
  'in eastern Estonia',
  'inland',
  'locally',
  'in thunderstorms',
  'in Virumaa',
);
const time = oneOf('', 'at first', 'after midnight', 'in the evening');
const direction = oneOf('West', 'South, southwest', 'Northerly', 'Variable', 'Mainly north-east');

const weather = fc
  .tuple(
    time,
    fc.oneof(area, oneOf('', 'in many places', 'at times')),
    oneOf('', '', 'no', 'possible', 'light', 'heavy'),
    oneOf(...Object.values(VOCABULARY.kind).map((list) => list.split(', ')[0]), 'dry'),
    oneOf('', 'and sleet', 'and thunder', 'dying out', '10-20 mm'),
  )
  .map((words) => `${words.join(' ').trim()}.`);

const speeds = fc
  .tuple(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 2, max: 7 }), oneOf(0, 3, 9))
  .map(
    ([min, span, extra]) =>
      `${min}-${min + span}${extra ? `, in gusts up to ${min + span + extra}` : ''}`,
  );
const stage = fc
  .tuple(
    time,
    fc.oneof(area, oneOf('later')),
    fc.oneof(
      speeds,
      fc.integer({ min: 10, max: 33 }).map((gust) => `in gusts ${gust}`),
    ),
  )
  .map((words) => `, ${words.join(' ')}`);
const wind = fc
  .tuple(direction, speeds, fc.array(stage, { maxLength: 3 }), oneOf('', ', decreasing'))
  .map(([from, general, stages, end]) => `${from} wind ${general}${stages.join('')} m/s${end}.`);

/** A half-day's structured fields, and prose that agrees with them. */
const edition = fc
  .tuple(
    fc.array(weather, { maxLength: 3 }),
    wind,
    degrees,
    oneOf('', ', on the ground -0', ', on the ground to -3'),
  )
  .chain(([skies, windText, low, ground]) =>
    fc.record({
      prose: fc.constant(
        `${skies.join(' ')} ${windText} Air temperature ${low + 4}..${low}${ground}, on coast up to ${low + 8}°C.`,
      ),
      phenomenon: maybe(oneOf(...PHENOMENA)),
      tempmin: maybe(fc.constant(low)),
      tempmax: maybe(fc.oneof(fc.constant(low + 8), degrees)),
      places: fc
        .array(fc.tuple(oneOf(...PLACES), oneOf(...PHENOMENA), degrees), { maxLength: 3 })
        .map((rows) =>
          rows
            .map(
              ([name, code, tempC]) =>
                `<place><name>${name}</name><phenomenon>${code}</phenomenon><tempmin>${tempC}</tempmin></place>`,
            )
            .join(''),
        ),
      language: oneOf(...LANGUAGES),
      units: fc.record({ windUnit: oneOf(...WIND_UNITS) }),
    }),
  );

const shuffled = (parts) =>
  fc.shuffledSubarray(parts, { minLength: parts.length }).map((order) => order.join(' '));

const DAMAGE = {
  whole: (prose) => fc.constant(prose),
  cut: (prose) => fc.nat(prose.length).map((end) => prose.slice(0, end)),
  'shuffled by clause': (prose) => shuffled(prose.split(/(?<=[,.]) /)),
  'shuffled by word': (prose) => shuffled(prose.split(' ')),
  'replaced by noise': () => fc.string({ unit: 'grapheme', maxLength: 60 }),
};

const numbersIn = (text) => (text.match(/\d+/g) ?? []).map(Number);
const speedsIn = (text) => (text.match(/[\d–]+ (?:k?m\/|к?м\/)/g) ?? []).flatMap(numbersIn);
const signed = (text) => Number(text.replace('−', '-'));

test.each(Object.keys(DAMAGE))('prose that is %s gives sound text and no new number', (damage) => {
  const damaged = edition.chain((whole) =>
    DAMAGE[damage](whole.prose).map((prose) => ({ ...whole, prose })),
  );
  fc.assert(
    fc.property(damaged, ({ prose, ...fields }) => {
      const text = retell(prose, fields);
      expect(text).not.toMatch(
        /undefined|null|NaN|Infinity|[{}]|forecastText|−0| {2}| [,.]|[,.]{2}/,
      );
      if (fields.language === 'ru') expect(text).not.toMatch(/[a-z]/i);

      const sentences = text.split(/(?<=\.) /);
      expect(sentences.filter((sentence) => !/^\p{Lu}.*\.$/u.test(sentence))).toEqual([]);
      expect(new Set(sentences).size).toBe(sentences.length);

      for (const [, low, high] of text.matchAll(/([−+]?\d+)[–…]([−+]?\d+)/g)) {
        expect(signed(low)).toBeLessThan(signed(high));
      }
      const typed = numbersIn(prose).map((ms) => windSpeed(ms, fields.units.windUnit).amount);
      expect(typed).toEqual(expect.arrayContaining(speedsIn(text)));
      const input = `${prose} ${fields.tempmin} ${fields.tempmax} ${fields.places}`;
      const temperatures = (input.match(/(?<!\d)-?\d+/g) ?? []).map((number) => signed(number) + 0);
      expect(temperatures).toEqual(
        expect.arrayContaining((text.match(/−?\d+(?=[…°])/g) ?? []).map(signed)),
      );
    }),
    SEEDED,
  );
});

test('the highest figure of a wind sentence is always written', () => {
  fc.assert(
    fc.property(wind, (prose) => {
      expect(Math.max(...speedsIn(retell(prose)))).toBe(Math.max(...numbersIn(prose)));
    }),
    SEEDED,
  );
});

test('case, spacing, line breaks and the kind of dash change nothing', () => {
  fc.assert(
    fc.property(edition, ({ prose, ...fields }) => {
      const retyped = prose
        .toUpperCase()
        .replaceAll(' ', ' \r\n')
        .replaceAll(',', '\u00a0,')
        .replaceAll('-', '–');
      expect(retell(retyped, fields)).toBe(retell(prose, fields));
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

test('"dry" never stands beside precipitation', () => {
  fc.assert(
    fc.property(edition, ({ prose, ...fields }) => {
      const text = retell(`Dry. ${prose}`, { ...fields, language: 'en' });
      const wet =
        /rain|shower|drizzle|sleet|(?<!drifting |blowing )snow(?! may drift)|hail|thunder/i;
      expect(/\bdry\b/i.test(text) && wet.test(text) && text).toBe(false);
    }),
    SEEDED,
  );
});
