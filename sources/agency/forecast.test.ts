import { hasCaptures, readCapture } from '@/test/captures';

import { parseForecast } from './forecast';
import { parseWording } from './forecastWording';

const parse = (reply, onUnknown) =>
  parseForecast(reply, { now: Date.parse('2027-01-07T09:42Z'), onUnknown });
const dated = (date, night) => `<forecast date="${date}"><night>${night}</night></forecast>`;
const night = (xml, onUnknown) =>
  parse(`<forecasts>${dated('2027-01-08', xml)}</forecasts>`, onUnknown)[0];
const wind = (direction, min = '', max = '', gust = '') =>
  `<wind><direction>${direction}</direction><speedmin>${min}</speedmin><speedmax>${max}</speedmax><gust>${gust}</gust></wind>`;
const FOG = '<phenomenon>Fog</phenomenon>';

test("a place's values are not taken for the nation's", () => {
  const day = night(
    `<place><name> JOHVI </name><phenomenon>Mist</phenomenon><tempmin>-7</tempmin></place>${FOG}<tempmin></tempmin>`,
  );
  expect(day).toMatchObject({ nightPhenomenon: 'Fog', nightMinC: undefined, dayMaxC: undefined });
  expect(day.regions).toEqual([
    { place: 'Jõhvi', period: 'night', phenomenon: 'Mist', tempMinC: -7 },
  ]);
});

test('a range with its warmer end first is put in order', () => {
  expect(night('<tempmin>-5</tempmin><tempmax>-11</tempmax>')).toMatchObject({
    nightMinC: -11,
    nightMaxC: -5,
  });
});

test('the wind sites are joined', () => {
  const day = night(
    FOG +
      wind('Northwest wind', 5, 9) +
      wind('Northerly winds', 4, 8, 13) +
      wind('north-west', 6, 10, 12),
  );
  expect(day.nightWind).toEqual({ directions: ['NW', 'N'], minMs: 4, maxMs: 10, gustMs: 13 });
  expect(day).toMatchObject({ windMinMs: 4, windMaxMs: 10, gustMs: 13 });
  expect(night(FOG + wind('Variable wind', '', 4)).nightWind).toEqual({
    directions: 'variable',
    maxMs: 4,
  });
});

test('the prose has the last word on the wind, if it can be read and gives a strength', () => {
  const speeds = (text) => {
    const day = night(`${FOG}<text>${text}</text>${wind('West wind', 4, 8, 12)}`);
    return [day.windMinMs, day.windMaxMs, day.gustMs];
  };
  expect(speeds('West wind 5-10, on coast 11-16, in gusts 21 m/s.')).toEqual([5, 10, 21]);
  expect(speeds('In the west south wind 6-12, in the east 2-7 m/s.')).toEqual([2, 12, undefined]);
  expect(speeds('West wind 10-5 m/s.')).toEqual([4, 8, 12]);
  expect(speeds('West wind.')).toEqual([4, 8, 12]);
});

test("the agency's wording keeps its paragraphs and loses its line wraps", () => {
  const xml = '<text> Fog &amp;\r\n mist. </text><sea>Gulf.\r\n \r\nBaltic.\n</sea><peipsi/>';
  const wording = { land: 'Fog & mist.', sea: 'Gulf.\nBaltic.' };
  expect(night(FOG + xml).nightWording).toEqual(wording);
  const reply = (text) => `<forecasts>${dated('2027-01-08', text)}</forecasts>`;
  expect(parseWording(reply(xml), { now: 0 })).toMatchObject([{ nightWording: wording }]);
  expect(() => parseWording(reply(FOG), { now: 0 })).toThrow('no forecast');
});

test('empty wind elements are no wind', () => {
  expect(night(FOG + wind('')).nightWind).toBeUndefined();
});

test('unknown words are named and left out, and the rest stays', () => {
  const unknown = jest.fn();
  const day = night(
    `<phenomenon>Frogs</phenomenon><tempmin>2</tempmin><place><name>Narva</name></place>${wind('Breeze', 1, 3)}`,
    unknown,
  );
  expect(day).toMatchObject({
    nightPhenomenon: undefined,
    nightMinC: 2,
    regions: [],
    nightWind: { directions: [], maxMs: 3 },
  });
  expect(unknown.mock.calls).toEqual([
    ['phenomenon', 'Frogs'],
    ['direction', 'Breeze'],
    ['place', 'Narva'],
  ]);
});

test('dates are sorted, and a bad, empty or repeated one is dropped', () => {
  const days = [
    dated('2027-01-09', FOG),
    dated('soon', FOG),
    dated('2027-01-08', FOG),
    dated('2027-01-09', FOG),
    dated('2027-01-10', ''),
  ];
  expect(parse(`<forecasts>${days.join('')}</forecasts>`).map(({ date }) => date)).toEqual([
    '2027-01-08',
    '2027-01-09',
  ]);
});

test.each([
  ['<forecasts></forecasts>', 'no forecast'],
  [`<forecasts>${dated('2027-01-08', FOG)}`, 'cut short'],
  ['<observations timestamp="1780058735"></observations>', 'not the <forecasts> feed'],
])('%s is refused', (reply, cause) => {
  expect(() => parse(reply)).toThrow(cause);
});

(hasCaptures ? describe : describe.skip)('real replies', () => {
  const capture = (name, onUnknown) => parse(readCapture(`forecast/${name}.xml`), onUnknown);

  test.each([
    ['2026-10-03', '2026-10-03', 'Fog 2 13', 'Variable clouds 14 18', [1, 8, 9]],
    ['2026-10-03', '2026-10-06', 'Moderate rain 8 14', 'Moderate shower 14 17', [7, 11, 20]],
    ['2024-10-31', '2024-10-31', 'Light shower 0 9', 'Moderate shower 6 11', [4, 9, 21]],
    ['2024-10-31', '2024-11-02', 'Moderate sleet -2 6', 'Moderate sleet 0 6', [3, 11, 23]],
    ['2022-09-03', '2022-09-03', 'Light shower 0 12', 'Moderate shower 12 16', [1, 8, 11]],
    [
      '2022-09-03',
      '2022-09-06',
      'Variable clouds 2 12',
      'Light shower 12 17',
      [undefined, undefined, undefined],
    ],
    ['2021-01-18', '2021-01-18', 'Light snowfall -11 0', 'Light snowfall -10 2', [2, 9, 13]],
    ['2021-01-18', '2021-01-20', 'Variable clouds -18 -3', 'Moderate snowfall -12 -1', [5, 12, 18]],
    ['2020-01-13', '2020-01-13', 'Light shower -2 3', 'Cloudy with clear spells 1 5', [4, 11, 18]],
  ])('%s on %s', (name, date, byNight, byDay, speeds) => {
    const unknown = jest.fn();
    const days = capture(`${name}-eng`, unknown);
    const day = days.find((entry) => entry.date === date);
    expect(days).toHaveLength(4);
    expect(`${day.nightPhenomenon} ${day.nightMinC} ${day.nightMaxC}`).toBe(byNight);
    expect(`${day.dayPhenomenon} ${day.dayMinC} ${day.dayMaxC}`).toBe(byDay);
    expect([day.windMinMs, day.windMaxMs, day.gustMs]).toEqual(speeds);
    expect(unknown).not.toHaveBeenCalled();
  });

  test('a place has a night and a day', () => {
    expect(
      capture('2026-10-03-eng')[0].regions.filter(({ place }) => place === 'Kuressaare'),
    ).toMatchObject([
      { period: 'night', phenomenon: 'Mist', tempMinC: 13 },
      { period: 'day', phenomenon: 'Variable clouds', tempMaxC: 16 },
    ]);
  });

  test('the Estonian reply has the same structured wind', () => {
    expect(capture('2026-11-13-est-abridged')[0].nightWind).toEqual({
      directions: ['SE'],
      minMs: 5,
      maxMs: 10,
      gustMs: 13,
    });
  });
});
