import { hasCaptures, readCapture } from '@/test/captures';
import { findStation } from '@/weather/stations';

import { parseObservations } from './observations';

const now = Date.parse('2026-05-29T12:46:00Z');
const row = (fields) =>
  `<station>${Object.entries(fields)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('\n')}</station>`;
const feed = (...rows) =>
  `<?xml version="1.0"?>\n<observations timestamp="1780058735">\n${rows.map(row).join('\n')}\n</observations>`;
const parse = (reply, onUnknown) => parseObservations(reply, { now, onUnknown });
const readings = (fields) =>
  parse(feed({ name: 'Pärnu', airtemperature: 1, relativehumidity: 50, ...fields }))[0];

test('the measurement time is the stamp less ten minutes, floored to ten', () => {
  expect(readings({})).toMatchObject({
    measuredAt: '2026-05-29T12:30:00.000Z',
    fetchedAt: '2026-05-29T12:46:00.000Z',
  });
});

test.each([
  ['0', 0],
  ['-0.0', 0],
  [' -3.4 ', -3.4],
  ['-3,4', -3.4],
  ['−3.4', -3.4],
  ['+2', 2],
  ['<![CDATA[ 7 ]]>', 7],
])('%j is %d°', (text, tempC) => {
  expect(readings({ airtemperature: text }).tempC).toBe(tempC);
});

test.each(['', ' ', 'NaN', 'null', '0x10', '1e1', '12 13', '-', '-999', '80'])(
  '%j is a missing temperature',
  (text) => {
    expect(readings({ airtemperature: text }).tempC).toBeUndefined();
  },
);

test('an impossible value is missing, and costs no other', () => {
  const impossible = readings({
    airpressure: 0,
    relativehumidity: 140,
    windspeed: -1,
    winddirection: 999,
    visibility: -5,
    uvindex: 99,
  });
  expect(impossible).toEqual({ ...readings({}), humidityPct: undefined });
});

test.each([
  [0, 0, undefined],
  [0, 120, undefined],
  [0.6, 0, undefined],
  [0.6, 90, 90],
  [5, 0, 0],
])('%d m/s from %d° has the direction %s', (windspeed, winddirection, expected) => {
  expect(readings({ windspeed, winddirection }).windDirDeg).toBe(expected);
});

test.each([
  ['Tuulemäe ', '', 'tuulemae'],
  ['PÄRNU', '', 'parnu'],
  ['P&#228;rnu', '', 'parnu'],
  ['Tartu', '', 'tartu'],
  ['Tartu-Kvissental', '', 'tartu'],
  ['Narva linn', '', 'narva-linn'],
  ['Uue-Lõve', '41156', 'uue-love'],
  ['Uue-Lõve', '41080', 'uue-love-2'],
  ['Renamed', '26038', 'tallinn-harku'],
])('the row %j with code %j is %s', (name, wmocode, id) => {
  expect(readings({ name, wmocode }).stationId).toBe(id);
});

test('bog sensors, repeats and unknown rows are dropped, and the unknown are named', () => {
  const unknown = jest.fn();
  const rows = parse(
    feed(
      { name: 'Tooma', wmocode: '00', airtemperature: 9 },
      { name: 'Tooma', wmocode: '26147', airtemperature: 1, phenomenon: 'Sandstorm' },
      { name: 'Tooma', wmocode: '26147', airtemperature: 2 },
      { name: 'Elsewhere', wmocode: '0', airtemperature: 3 },
      { name: 'constructor', wmocode: '41080', airtemperature: 4 },
    ),
    unknown,
  );
  expect(rows).toMatchObject([{ stationId: 'tooma', tempC: 1, phenomenon: undefined }]);
  expect(unknown.mock.calls).toEqual([
    ['phenomenon', 'Sandstorm'],
    ['station', 'Elsewhere'],
    ['station', 'constructor'],
  ]);
});

const GOOD = feed({ name: 'Võru', airtemperature: 1, phenomenon: 'Light rain', uvindex: '' });

test.each([
  ['a byte-order mark', `\ufeff${GOOD}`],
  ['CRLF', GOOD.replaceAll('\n', '\r\n')],
  ['a trailing comment', `${GOOD}\n<!-- cached -->\n`],
  ['self-closed elements', GOOD.replace('<uvindex></uvindex>', '<uvindex/>')],
  ['another case and spacing', GOOD.replace('Light rain', ' light  RAIN')],
])('%s changes nothing', (_, reply) => {
  expect(parse(reply)).toEqual(parse(GOOD));
});

test.each([
  [' \n', 'is empty'],
  ['<!DOCTYPE html><html><body>429</body></html>', 'not the <observations> feed'],
  ['{"error":true}', 'not the <observations> feed'],
  [GOOD.replace('<station>', '<script>'), 'not the <observations> feed'],
  [GOOD.replace('</name>', '</wrong>'), 'not well-formed'],
  [GOOD.replace('<uvindex>', '<uvindex a="1>'), 'not well-formed'],
  [GOOD.replace('1780058735', ''), 'no valid timestamp'],
  [feed(), 'no readings'],
  [feed({ name: 'Võru', airtemperature: '' }), 'no readings'],
])('bad reply %# is refused', (reply, cause) => {
  expect(() => parse(reply)).toThrow(cause);
});

test('a reply that is cut anywhere is refused', () => {
  for (let length = 0; length < GOOD.length; length++) {
    expect(() => parse(GOOD.slice(0, length))).toThrow(/^the reply is/);
  }
});

(hasCaptures ? describe : describe.skip)('real replies', () => {
  const capture = (name, onUnknown) => parse(readCapture(`observations/${name}.xml`), onUnknown);

  test.each([
    ['2026-05-29', 107, 95, '2026-05-29T12:30:00.000Z', 0],
    ['2023-03-07', 107, 98, '2023-03-06T22:30:00.000Z', 4],
    ['2020-10-10-damaged', 97, 90, '2020-10-10T07:50:00.000Z', 8],
  ])('%s has %d stations', (name, matched, withTemperature, measuredAt, unknownRows) => {
    const unknown = jest.fn();
    const rows = capture(name, unknown);
    expect(rows).toHaveLength(matched);
    expect(
      rows.filter((entry) => findStation(entry.stationId) && entry.tempC !== undefined),
    ).toHaveLength(withTemperature);
    expect(rows[0].measuredAt).toBe(measuredAt);
    expect(unknown).toHaveBeenCalledTimes(unknownRows);
  });

  test.each([
    ['2026-05-29', 'tallinn-harku', '14.5 3.6 8.2 281 55 1012.6 35 3.1'],
    ['2026-05-29', 'johvi', '8.4 4.4 8.9 32 77 1012.3 20 —'],
    ['2026-05-29', 'virtsu', '15 5.3 9.9 334 56.195 1014.7 35 —'],
    ['2026-05-29', 'tiirikoja', '10.4 — — — 71 1011.7 20 —'],
    ['2026-05-29', 'roomassaare', '14.1 8.8 11.3 325 45.9 1015.6 50 —'],
    ['2026-05-29', 'tuulemae', '9.9 — — — — — — —'],
    ['2026-05-29', 'uue-love', '— — — — — — — —'],
    ['2023-03-07', 'tallinn-harku', '-7.6 1.6 2.1 252 84 997 35 0'],
    ['2023-03-07', 'kuusiku', '-10.4 0.3 0.6 177 98 997.3 0.4 —'],
    ['2023-03-07', 'parnu', '-4.2 2.1 2.8 274 89 997.4 28 —'],
    ['2023-03-07', 'tartu', '-5 — — — — — — —'],
    ['2020-10-10-damaged', 'tallinn-harku', '10.8 2.9 4.2 200 86 1016.7 35 1'],
    ['2020-10-10-damaged', 'johvi', '10.1 4.5 6.2 212 89 1018.2 20 —'],
  ])('%s at %s', (name, id, expected) => {
    const found = capture(name).find(({ stationId }) => stationId === id);
    const fields =
      'tempC windMs gustMs windDirDeg humidityPct pressureHpa visibilityKm uvIndex'.split(' ');
    expect(fields.map((field) => found[field] ?? '—').join(' ')).toBe(expected);
  });

  test('the interrupted download is refused', () => {
    expect(() => capture('2026-07-27-truncated')).toThrow('cut short');
  });
});
