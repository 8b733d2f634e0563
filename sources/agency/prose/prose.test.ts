import { retell } from '@/test/wording';

import { VOCABULARY } from './vocabulary';

const NOTHING = 'The agency has given no forecast for this time.';

/** Pairs of lines: what the forecaster typed, and what Selge writes. */
const pairs = (text) =>
  text
    .trim()
    .split(/\n\n/)
    .map((pair) => pair.split('\n').map((line) => line.trim()));

test.each(
  pairs(`
  South-east wind 3-9, in thunderstorms gusts up to 20 m/s.
  South-easterly wind 3–9 m/s, gusts up to 20 m/s in thunderstorms.

  Wind from the north 4 to 9 m/s with gusts of 14 m/s inland and 21 m/s on the coast.
  Northerly wind 4–9 m/s, gusts up to 14 m/s, up to 21 m/s on the coast.

  NORTHESAT WIDN 6 – 12 ,ON COST IN GUTS 19 M/S
  North-easterly wind 6–12 m/s, gusts up to 19 m/s on the coast.

  Northest wind 6-12 m/s.
  Wind 6–12 m/s.

  East wind 4-10, on coast in gusts 15-17, on islands 18-20 m/s.
  Easterly wind 4–10 m/s, gusts up to 17 m/s on the coast, up to 20 m/s on the islands.

  East wind 4-9, in gusts 12, on coast up to 14, in gusts 19 m/s.
  Easterly wind 4–9 m/s, gusts up to 12 m/s. On the coast, wind up to 14 m/s, gusts up to 19 m/s.

  East wind 8-14, on northern coast 15-20, in gusts over 25 m/s.
  Easterly wind 8–14 m/s. On the north coast, wind 15–20 m/s, gusts over 25 m/s.

  West wind 3-8, on coast gusts 12, in the evening strengthening to 8-13, in gusts 18 m/s.
  Westerly wind 3–13 m/s, gusts up to 18 m/s. The wind will pick up in the evening.

  West wind 7-12, on coast 12-16, by morning weakening to 3-8 m/s.
  Westerly wind 3–12 m/s, 12–16 m/s on the coast. The wind will ease towards morning.

  South wind 2-6, after midnight turning northwest 5-10 m/s.
  Southerly wind, later north-westerly, 2–10 m/s.

  South, on islands west wind 5-10, in gusts 14 m/s.
  Southerly wind 5–10 m/s, gusts up to 14 m/s.

  In western Estonia south wind 6-12, in eastern Estonia east wind 3-8 m/s.
  In the west, southerly wind 6–12 m/s. In the east, easterly wind 3–8 m/s.

  North wind 7-12, on islands, western and northern coast in gusts 20-25 m/s.
  Northerly wind 7–12 m/s, gusts up to 25 m/s on the islands, west coast and north coast.

  North wind 5-11, in Virumaa in gusts 19 m/s.
  Northerly wind 5–11 m/s, gusts up to 19 m/s in places.

  North wind 5-11, in gusts 15. On coast 22 m/s.
  Northerly wind 5–11 m/s, gusts up to 15 m/s, up to 22 m/s on the coast.

  Locally rain North wind 5-11 on coast in gusts 15 m/s Air temperature 1..5°C
  Rain in places. Temperature 1…5°. Northerly wind 5–11 m/s, gusts up to 15 m/s on the coast.

  Moderate south wind, on coast strong.
  Moderate southerly wind. On the coast, strong wind.

  South wind 4-10 m/s, during thunder strong gusts.
  Southerly wind 4–10 m/s. Strong gusts in thunderstorms.

  South wind 4-10 m/s, wave height 1-2 m, visibility 4-12 km.
  Southerly wind 4–10 m/s.

  S, SW wind 5 -10m/s,gusts to15m/s.
  Southerly to south-westerly wind 5–10 m/s, gusts up to 15 m/s.

  Calm.
  Light wind.

  West wind 5-11, in gusts 15, on coast up to 250 m/s.
  Strong gusts are possible in places.

  West wind 15-25, gusts 35 knots.
  Strong gusts are possible in places.

  West wind 5-11, on coast in gusts up to 2
  ${NOTHING}

  West wind 5-11 m/s. On coast wind 18-12 m/s.
  ${NOTHING}
`),
)('wind: %s', (prose, paragraph) => {
  expect(retell(prose)).toBe(paragraph);
});

test.each(
  pairs(`
  No significant precipitation.
  Mostly dry.

  Rain isn't expected. Thunder is unlikely. No fog or glaze.
  Dry.

  The probability of thunder is low.
  ${NOTHING}

  Thunder cannot be ruled out.
  Thunder is possible.

  Moderate, locally heavy rain.
  Rain, heavy in places.

  Moderate or heavy snow.
  Snow, possibly heavy.

  After rain fog may form.
  Fog is possible.

  Thunderstorms, heavy showers and hail in many places.
  Heavy rain in many places, with thunder and hail.

  Showers without thunder.
  Showers.

  Showers in many places, locally heavy, thunder and hail possible.
  Showers in many places, heavy in places. Thunder and hail are possible.

  Locally showers and a risk of thunder, rainfall 15-30 mm.
  Showers in places, possibly with thunder.

  Snow and blizzard, 10-15 cm of fresh snow. Roads are icy!
  Snow. Blizzard conditions. Roads will be slippery.

  Rain, sleet and snow in many places.
  Rain, sleet and snow in many places.

  At times snow, also sleet.
  Snow and sleet at times.

  Rain in the west and snow in the east.
  Rain in the west. Snow in the east.

  Mainly dry. In the evening, rain on Saaremaa.
  Rain on Saaremaa in the evening.

  In the evening rain on islands, later also on the mainland.
  Rain later.

  Snow is spreading from the southwest to the northeast.
  Snow.

  Fog will clear by noon.
  Fog at first.

  Locally fog materialises.
  Fog is possible in places.

  Dry. Frost on the ground in places.
  Dry. Ground frost in places.

  A cold front stays near the ground. The wind is slower.
  ${NOTHING}

  High fire danger in forests!
  The risk of wildfire is high.

  Dry. Sajab vihma.
  ${NOTHING}
`),
)('weather: %s', (prose, paragraph) => {
  expect(retell(prose)).toBe(paragraph);
});

test.each([
  [18, 28, '23-28, on coast 18-21°C.', '23…28°, but 18…21° on the coast.'],
  [22, 32, '27 to 32, by the sea down to 22 degrees.', '27…32°, down to 22° on the coast.'],
  [-27, -18, '-18…-23, with clear sky to -27°C.', '−23…−18°, down to −27° under clear skies.'],
  [-3, 4, '−3..+1, on islands up to 4°C.', '−3…+1°, up to +4° on the islands.'],
  [1, 5, '1..5, on the ground 0..-2°C.', '1…5°. Ground frost, down to −2°.'],
  [1, 5, '1..5, on the ground -20°C.', '1…5°. Ground frost.'],
  [1, 5, '1..5°C. Locally frost!', '1…5°. Ground frost in places.'],
  [-9, 0, '-4..-9, on islands around zero.', '−9…−4°, around 0° on the islands.'],
  [6, 9, '6..9, on the ground 3°C.', '6…9°.'],
  [2, 13, '2..7, on coast up to 31°C.', '2…13°.'],
  [2, 13, '-2..7, on coast up to 13°C.', '2…13°.'],
  [2, 13, '2..7°C. Water temperature on coast 13°C.', '2…13°.'],
  [2, 13, '2..7, on coast up to 1', '2…13°.'],
])('temperature %d…%d: %s', (tempmin, tempmax, prose, words) => {
  expect(retell(`Air temperature ${prose}`, { tempmin, tempmax })).toBe(`Temperature ${words}`);
});

test.each([
  ['Light shower', 'Mainly dry.', 'Light showers.'],
  ['Light snowfall', 'Locally precipitation.', 'Light snow in places.'],
  ['Light rain', 'Locally drizzle.', 'Drizzle in places.'],
  ['Heavy rain', 'Rain, in the east heavy rain.', 'Rain, heavy in the east.'],
  ['Thunderstorm', 'Showers and thunder in places.', 'Showers in places, with thunder.'],
  ['Mist', 'Locally fog, mist and drizzle.', 'Fog in places, with drizzle.'],
  ['Risk of glaze', 'Risk of glaze inland.', 'There is a risk of glazed ice inland.'],
])('the code %s and the prose make one statement: %s', (phenomenon, prose, paragraph) => {
  expect(retell(prose, { phenomenon })).toBe(paragraph);
});

test('a regional note neither repeats nor contradicts the main sentences', () => {
  const tartu = (code) => ({
    phenomenon: 'Cloudy',
    places: `<place><name>Tartu</name><phenomenon>${code}</phenomenon></place>`,
  });
  expect(retell('Fog.', tartu('Fog'))).toBe('Cloudy. Fog.');
  expect(retell('Dry.', tartu('Light rain'))).toBe('Cloudy. Light rain in Tartu.');
});

test('only the sentences that were not understood are reported', () => {
  const onUnknown = jest.fn();
  retell('Partly cloudy. Aurora overhead! West wind 9-3 m/s. Air temperature 1..5°C.', {
    onUnknown,
  });
  expect(onUnknown.mock.calls).toEqual([
    ['sentence', 'Aurora overhead!'],
    ['sentence', 'West wind 9-3 m/s.'],
  ]);
});

test('very long prose is refused, and the structured fields stand', () => {
  const onUnknown = jest.fn();
  const prose = 'West wind 3-8, '.repeat(500);
  expect(retell(prose, { phenomenon: 'Cloudy', onUnknown })).toBe('Cloudy.');
  expect(onUnknown.mock.calls).toEqual([['sentence', `${prose.slice(0, 80)}…`]]);
});

test('no phrase has two meanings', () => {
  const phrases = Object.values(VOCABULARY)
    .flatMap((meanings) => Object.values(meanings))
    .flatMap((list) => list.split(', '));
  expect(phrases.filter((phrase, at) => phrases.indexOf(phrase) !== at)).toEqual([]);
});
