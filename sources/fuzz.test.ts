import * as fc from 'fast-check';
import * as v from 'valibot';

import { manyRows, usualReplies } from '@/dev/standIn/usualReplies';
import { escapeXml } from '@/dev/standIn/xml';
import { AirReadingSchema } from '@/weather/air';
import { ForecastDaySchema, WordingSchema } from '@/weather/forecast';
import { HourlyForecastSchema } from '@/weather/hourly';
import { ObservationSchema } from '@/weather/observation';
import { RoadReadingSchema } from '@/weather/road';
import { RoadCameraSchema } from '@/weather/roadCameras';
import { WarningSchema } from '@/weather/warning';

import { sources } from '.';
import { parseWording } from './agency/forecastWording';
import { VOCABULARY } from './agency/prose/vocabulary';
import { FeedError } from './feedError';
import { SIZE_LIMIT } from './http';

// For a longer search: FUZZ_SEED=2 FUZZ_RUNS=5000 npx jest sources/fuzz
fc.configureGlobal({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 100),
});

const now = Date.parse('2027-01-07T14:32+02:00');
const USUAL = usualReplies(now);

const STORED = {
  observations: v.array(ObservationSchema),
  forecast: v.array(ForecastDaySchema),
  wording: v.array(WordingSchema),
  warnings: v.array(WarningSchema),
  hourly: HourlyForecastSchema.entries.points,
  road: v.array(RoadReadingSchema),
  cameras: v.array(RoadCameraSchema),
  air: v.array(AirReadingSchema),
  archive: v.array(ObservationSchema),
};

/** By the field's name. A number in any other field fails. */
const POSSIBLE = [
  [/^surfaceTempC$/, -60, 80],
  [/C$/, -60, 50],
  [/Ms$/, 0, 75],
  [/Deg$/, 0, 360],
  [/Pct$/, 0, 100],
  [/Hpa$/, 870, 1090],
  [/^(visibilityKm|precipMm)$/, 0, 200],
  [/^distanceKm$/, 0, 1000],
  [/^uvIndex$/, 0, 15],
  [/^level$/, 1, 3],
  [/^lat$/, 56, 61],
  [/^lon$/, 20, 30],
  [/^(pm25|pm10|no2|o3)$/, 0, 5000],
];

function impossible(value, name = '') {
  if (typeof value === 'object') {
    return Object.entries(value).flatMap(([key, inner]) => impossible(inner, key));
  }
  let possible = true;
  if (typeof value === 'number') {
    const [, min, max] = POSSIBLE.find(([pattern]) => pattern.test(name)) ?? [];
    possible = value >= min && value <= max && !Object.is(value, -0);
  } else if (typeof value === 'string') {
    possible = /At$|^valid|^time$/.test(name)
      ? /^(19|20|21)\d\d-/.test(value)
      : value.length <= 10_000;
  }
  return possible ? [] : [`${name}: ${value}`.slice(0, 80)];
}

/** The rows, or none if the reply is refused as it should be. */
function read(name, reply) {
  try {
    return (sources[name]?.parse ?? parseWording)(reply, { now });
  } catch (error) {
    if (error instanceof FeedError && /^.{10,100}$/.test(error.message)) return [];
    throw error;
  }
}

function readSoundly(name, reply) {
  const rows = read(name, reply);
  expect(impossible(rows)).toEqual([]);
  if (rows.length > 0)
    expect(v.parse(STORED[name], JSON.parse(JSON.stringify(rows)))).toEqual(rows);
  return rows;
}

const ODD_TIMES = ['2027-02-30', '2027-01-07 25:00', '0000-01-01 00:00', '9999-12-31T23:00:00Z'];

const oddText = fc.oneof(
  fc.constantFrom('', ' ', '-', '.', ',', '-0.0', '1e3', '0x25', '1 2', '-999', '9'.repeat(14)),
  fc.constantFrom('NaN', 'Infinity', 'null', '__proto__', 'constructor', '\0', '\ud800', '../..'),
  fc.constantFrom('9999', ...ODD_TIMES),
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
);

const FORMATS = {
  xml: {
    value: /(?<=<\w+>)[^<]*(?=<\/)|(?<==")[^"]*/g,
    write: escapeXml,
    odd: oddText.map(escapeXml),
    spaced: (reply) => reply.replace(/(?<!\?)>/g, ' >\n\t').replaceAll('="', ' = "'),
  },
  json: {
    value: /(?<=":)(?:"[^"]*"|[^,{}[\]]+)/g,
    write: JSON.stringify,
    odd: fc.oneof(oddText, fc.jsonValue({ maxDepth: 1 })).map((value) => JSON.stringify(value)),
    spaced: (reply) => reply.replace(/\{|":|,(?=")/g, '$& \n\t'),
  },
};

const MARKUP = fc.oneof(
  fc.constantFrom(...'<>/"&{}[]:,\\-.09e', '</', '<!--', '<![CDATA[', '<?', '<br/>', '&#0;'),
  oddText,
);

const fill = (unit, size = SIZE_LIMIT) => unit.repeat(size / unit.length);

const forecastOf = (night) =>
  USUAL.forecast.join([
    `<forecast date="2027-01-08"><night><phenomenon>Fog</phenomenon>${night}</night></forecast>`,
  ]);

/** By CPU time, which other work does not lengthen. Quadratic work would take minutes. */
function expectQuick(name, reply) {
  const before = process.cpuUsage();
  const rows = read(name, reply);
  expect(process.cpuUsage(before).user / 1e6).toBeLessThan(3);
  expect(impossible(rows.slice(0, 40))).toEqual([]);
}

describe.each([...Object.keys(sources), 'wording'])('%s', (name) => {
  const usual = USUAL[name] ?? USUAL.forecast;
  const { join } = usual;
  const rows = usual.rows.slice(0, 4).map(usual.copy);
  const format = FORMATS[rows[0].startsWith('<') ? 'xml' : 'json'];

  function withValue(row, index, value) {
    let left = index % row.match(format.value).length;
    return row.replace(format.value, (old) => (left-- === 0 ? value : old));
  }

  test('damage anywhere gives sound rows or a FeedError', () => {
    const edit = fc.tuple(fc.noBias(fc.nat(join(rows).length)), fc.nat(3), MARKUP);
    const splice = (text, [at, length, put]) => text.slice(0, at) + put + text.slice(at + length);
    fc.assert(
      fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), (edits) => {
        readSoundly(name, edits.reduce(splice, join(rows)));
      }),
    );
  });

  test('a damaged row costs only itself', () => {
    const [first, ...others] = rows;
    const expected = read(name, join(others));
    const damaged = fc.oneof(
      { weight: 1, arbitrary: format.odd },
      {
        weight: 9,
        arbitrary: fc.tuple(fc.nat(999), format.odd).map((change) => withValue(first, ...change)),
      },
    );
    expect(expected.length).toBeGreaterThanOrEqual(others.length);
    fc.assert(
      fc.property(damaged, fc.nat(others.length), (row, at) => {
        const found = readSoundly(name, join(others.toSpliced(at, 0, row)));
        expect(found).toEqual(expect.arrayContaining(expected));
      }),
      { examples: ODD_TIMES.map((time) => [first.replace(/\d{4}-\d\d-[^"]+/g, time), 0]) },
    );
  });

  test.each([
    ['a byte-order mark', (reply) => `\ufeff${reply}`],
    ['other spacing', format.spaced],
    ['CRLF', (reply) => format.spaced(reply).replace(/\r?\n/g, '\r\n')],
    ['CR', (reply) => reply.replace(/\r?\n/g, '\r')],
    ['no line breaks', (reply) => reply.replaceAll('>\n', '>')],
    ['blank lines around it', (reply) => `\n\n${reply}\n\n`],
  ])('%s changes nothing', (_, change) => {
    const reply = join(usual.rows);
    expect(read(name, reply)).not.toEqual([]);
    expect(read(name, change(reply))).toEqual(read(name, reply));
  });

  // Each row has the run in another of its fields.
  const runs = (unit) => () =>
    manyRows(usual, 40).map((row, at) =>
      withValue(row, at, format.write(`1${fill(unit, SIZE_LIMIT / 40)}x`)),
    );

  test.each([
    ['rows', () => manyRows(usual, (SIZE_LIMIT / join(rows).length) * rows.length)],
    ['tiny rows', () => [`${fill('0,')}0`]],
    ['long runs of spaces', runs(' ')],
    ['long runs of digits', runs('1')],
    ['long runs of words', runs('wind 5-1, ')],
    ['one field', () => [withValue(rows[0], 1, format.write(fill('õ'))), rows[1]]],
  ])('3 MB of %s is read or refused quickly', (_, write) => expectQuick(name, join(write())));
});

test.each([
  ['nesting', () => fill('<a>', SIZE_LIMIT * 0.42) + fill('</a>', SIZE_LIMIT * 0.56)],
  ...['<', '<!--', '&#', '<a b="', '<wind><gust>1</gust></wind>'].map((unit) => [
    unit,
    () => fill(unit),
  ]),
])('3 MB of %s in XML is read or refused quickly', (_, write) => {
  expectQuick('forecast', forecastOf(write()));
});

test.each([
  ['nesting', () => `${fill('{"a":', SIZE_LIMIT * 0.8)}0${fill('}', SIZE_LIMIT * 0.16)}`],
  ['brackets', () => fill('[  ')],
])('3 MB of %s in JSON is read or refused quickly', (_, write) => {
  expectQuick('warnings', USUAL.warnings.join([write()]));
});

test('markup inside a value is not taken for its end', () => {
  const [day] = read(
    'forecast',
    forecastOf('<tempmin>-1<!---->2</tempmin><text>Rain,<br/>later <b>snow</b></text>'),
  );
  expect(day).toMatchObject({ nightMinC: undefined, nightWording: { land: 'Rain, later snow' } });
});

test('any string of the words and figures of a forecast gives sound facts', () => {
  const words = Object.values(VOCABULARY).flatMap((group) =>
    Object.values(group).flatMap((list) => list.split(', ')),
  );
  const figure = fc.oneof(
    fc.integer({ min: -9, max: 30 }),
    fc.constantFrom('-0', '0,5', 80, -999, 1e21),
  );
  const word = fc.oneof(
    fc.constantFrom(...words),
    fc.constantFrom('West wind', 'in gusts', 'Air temperature', 'on the ground', 'on coast'),
    fc.constantFrom(',', '.', 'm/s', '°C'),
    fc.tuple(figure, fc.constantFrom('-', '..', ' to '), figure).map((range) => range.join('')),
    figure,
  );
  const fields = fc.constantFrom('', '<tempmin>-9</tempmin><tempmax>30</tempmax>');
  fc.assert(
    fc.property(fc.array(word, { maxLength: 30, size: 'max' }), fields, (prose, range) => {
      const reply = forecastOf(`${range}<text>${prose.join(' ')}.</text>`);
      expect(readSoundly('forecast', reply)).toHaveLength(1);
    }),
    { numRuns: 5 * fc.readConfigureGlobal().numRuns },
  );
});
