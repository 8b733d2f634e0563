import { sampleReply } from '@/dev/standIn';
import { hasCaptures, readCapture } from '@/test/captures';
import { ROAD_CONDITIONS } from '@/weather/road';

import { CAMERAS_URL, ROAD_URL, roadSources } from '.';

const now = Date.parse('2027-01-15T05:20Z');
const read = (reply, onUnknown) => roadSources.road.parse(reply, { now, onUnknown });
const cameras = (reply, onUnknown) => roadSources.cameras.parse(reply, { now, onUnknown });

const JOHVI = {
  site_name: 'Jõhvi',
  road_status_aggregate: 'OK',
  road_status: 'WET_AND_CHEMICAL',
  road_temp: -1.2,
  air_temp: -2,
  measurement_time: 1799989800000,
};
const row = (changes, geometry = { x: 27.44067, y: 59.36536 }) => ({
  attributes: { ...JOHVI, ...changes },
  geometry,
});
const camera = (number, changes) =>
  row({
    measurement_time: undefined,
    weather_time: JOHVI.measurement_time,
    closest_weather_station: 'Jõhvi',
    distance: 0,
    image_path: `${number}/${number}_202701150712.jpg`,
    image_time: 1799989920000,
    ...changes,
  });
const layer = (...features) => JSON.stringify({ features });
const one = (...args) => read(layer(row(...args)))[0];

test('a row becomes a reading', () => {
  expect(one()).toEqual({
    stationId: 'Jõhvi',
    measuredAt: '2027-01-15T05:10:00.000Z',
    surfaceTempC: -1.2,
    airTempC: -2,
    condition: 'wet',
    cameraUrls: [],
    lat: 59.36536,
    lon: 27.44067,
  });
});

test.each([
  ['DRY', 'OK', 'dry'],
  ['MOIST_AND_CHEMICAL', 'OK', 'moist'],
  ['WET', 'COLD_WET_SURFACE', 'wet'],
  ['DRY', 'COLD_WET_SURFACE', 'dry'],
  ['BLACK_ICE', 'OK', 'ice'],
  ['ICY', null, 'ice'],
  ['SNOW_AND_ICE', 'OK', 'ice'],
  ['SNOW/ICE', 'OK', 'ice'],
  ['FROST', 'OK', 'slippery'],
  ['SLUSH', 'OK', 'slippery'],
  ['WET', 'RISK_OF_ICE', 'slippery'],
  ['SNOW', 'SLIPPERY', 'slippery'],
  ['WET_SNOW', 'OK', 'snow'],
  ['ICE', 'OVER_2_HOURS', 'unknown'],
  ['SERVICE', 'OK', 'unknown'],
  ['DRYING', 'OK', 'unknown'],
  ['NOT_DRY', 'OK', 'unknown'],
  ['', 'OK', 'unknown'],
  [null, null, 'unknown'],
])('%j with %j is %s', (road_status, road_status_aggregate, condition) => {
  expect(one({ road_status, road_status_aggregate }).condition).toBe(condition);
});

test('an unfamiliar status is reported, and stays on its reading', () => {
  const onUnknown = jest.fn();
  const [reading] = read(layer(row({ road_status: 'GRAVEL' })), onUnknown);
  expect(reading).toMatchObject({ condition: 'unknown', unfamiliarStatus: 'GRAVEL' });
  expect(onUnknown.mock.calls).toEqual([['road status', 'GRAVEL']]);
});

test.each([
  { site_name: ' JÕHVI ' },
  { site_name: 'Jo\u0303hvi' },
  { site_name: 'Johvi' },
  { road_status: ' wet and chemical', road_status_aggregate: 'Ok' },
  { road_temp: '-1,2', air_temp: ' -2.0 ', measurement_time: '1799989800000' },
])('%j changes nothing', (changes) => {
  expect(one(changes)).toEqual(one());
});

test.each([null, undefined, '', 'n/a', -9999, 255, {}, true])('%j is no temperature', (value) => {
  expect(one({ road_temp: value })).toEqual({ ...one(), surfaceTempC: undefined });
});

test('a bad row drops only itself, and a repeated station keeps its newest row', () => {
  const reply = layer(
    null,
    { attributes: null },
    row({ site_name: null }),
    row({ site_name: 'Mäo', measurement_time: null }),
    row({ site_name: 'Loo', measurement_time: 1799989800 }),
    row({ measurement_time: 1799980000000, road_temp: 5 }),
    row(),
    row({ measurement_time: 1799970000000, road_temp: 6 }),
  );
  expect(read(`\ufeff${reply}\r\n`)).toEqual([one()]);
});

test('metres are turned into degrees, whatever their label', () => {
  const { lat, lon } = one({}, { x: 500_000, y: 6_375_000 });
  // The projection's origin, 57° 31′ 3.19″ N, 24° E.
  expect([lat, lon]).toEqual([57.51755, 24]);
});

test.each([null, {}, { x: 0, y: 0 }, { x: 'NaN', y: 'NaN' }])(
  'with geometry %j, the position is the bundled one or none',
  (geometry) => {
    expect(one({ site_name: 'Adavere' }, geometry)).toMatchObject({ lat: 58.69361, lon: 25.90778 });
    expect(one({ site_name: 'Uusküla' }, geometry).lat).toBeUndefined();
  },
);

test.each([
  ['{"error":{"code":400,"message":"Bad\\nrequest"}}', 'the provider reported error 400'],
  [JSON.stringify({ error: 'busy', features: [camera(1)] }), 'the provider reported an error'],
  [JSON.stringify({ features: [camera(1)], exceededTransferLimit: true }), 'cut the list short'],
  ['{"features":[]}', 'the reply has no road'],
  ['{}', 'not a list of road stations'],
  ['[]', 'not a list of road stations'],
  ['<html></html>', 'not whole JSON'],
  [layer(row()).slice(0, -3), 'not whole JSON'],
])('%j is an error', (reply, cause) => {
  expect(() => read(reply)).toThrow(cause);
  expect(() => cameras(reply)).toThrow(cause);
});

test("cameras join their station's reading, nearest first", () => {
  const reply = layer(camera(7, { site_name: 'Kukruse', distance: 5.5 }), camera(94));
  expect(read(reply)).toEqual([
    {
      ...one(),
      cameraUrls: [
        'https://tarktee.transpordiamet.ee/images/94/94_202701150712.jpg',
        'https://tarktee.transpordiamet.ee/images/7/7_202701150712.jpg',
      ],
    },
  ]);
  expect(cameras(reply)[0]).toMatchObject({
    id: '7',
    place: 'Kukruse',
    stationId: 'Jõhvi',
    distanceKm: 5.5,
    takenAt: '2027-01-15T05:12:00.000Z',
  });
});

test.each([
  'https://other.invalid/1.jpg',
  '//other.invalid/1.jpg',
  '../1.jpg',
  '1/%2e%2e/%2e%2e/1.jpg',
  '1\\..\\..\\1.jpg',
  '1/1.jpg?next=other',
  'data:image/png;base64,AAAA',
])('the picture path %j gives no URL', (image_path) => {
  const onUnknown = jest.fn();
  const reply = layer(camera(1, { image_path }), camera(2));
  expect(cameras(reply, onUnknown).map(({ id }) => id)).toEqual(['2']);
  expect(read(reply)[0].cameraUrls).toHaveLength(1);
  expect(onUnknown).toHaveBeenCalledWith('picture path', image_path);
});

test('the live layer is asked for, uncompressed', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(layer(row())));
  expect(await roadSources.road.fetch({ now })).toEqual([one()]);
  expect(fetch.mock.calls).toMatchObject([
    [expect.stringContaining('/tram/road_weather'), { headers: { 'Accept-Encoding': 'identity' } }],
  ]);
});

test.each(ROAD_CONDITIONS)('the stand-in can report %s', (roadCondition) => {
  for (const url of [ROAD_URL, CAMERAS_URL]) {
    const readings = read(sampleReply(url, now, { roadCondition, ageMinutes: 59 }).body);
    expect(
      new Set(readings.map(({ condition, measuredAt }) => `${condition} ${measuredAt}`)),
    ).toEqual(new Set([`${roadCondition} 2027-01-15T04:21:00.000Z`]));
  }
});

(hasCaptures ? describe : describe.skip)('saved replies', () => {
  const saved = (name) => readCapture(`road/${name}.json`);
  const byId = (name) => Object.fromEntries(read(saved(name)).map((r) => [r.stationId, r]));
  const facts = (r) => [r.measuredAt.slice(0, 16), r.surfaceTempC, r.airTempC, r.condition];

  test('78 stations in metres', () => {
    const all = byId('2019-12-22-stations');
    const count = (word) => Object.values(all).filter(({ condition }) => condition === word).length;
    expect(Object.keys(all)).toHaveLength(78);
    expect(['wet', 'moist', 'dry', 'unknown'].map(count)).toEqual([43, 18, 1, 16]);
    expect(facts(all['Jüri'])).toEqual(['2019-12-22T08:10', 3.2, 4.1, 'wet']);
    expect(facts(all['Rõngu'])).toEqual(['2019-12-22T08:10', undefined, 5.9, 'unknown']);
    expect(facts(all['Partsi Lufft'])).toEqual([
      '2019-12-19T12:50',
      undefined,
      undefined,
      'unknown',
    ]);
    expect(all['Aranküla']).toMatchObject({ lat: 59.03889, lon: 24.83528 });
    expect(all['Kõpu']).toMatchObject({ lat: 58.91611, lon: 22.20083 });
    expect(all['Sinimäe']).toMatchObject({ lat: 59.375, lon: 27.93861 });
  });

  test('the frozen layer keeps its own time', () => {
    const { Kurevere } = byId('2026-07-02-station-frozen');
    expect(facts(Kurevere)).toEqual(['2026-06-04T18:00', 30, 20.5, 'unknown']);
  });

  test('cameras without weather', () => {
    const name = '2026-06-27-cameras-excerpt';
    expect(cameras(saved(name))).toMatchObject([
      { place: 'Jõhvi', takenAt: '2026-06-27T01:41:50.000Z' },
      { place: 'Kärevere' },
      { place: 'Mäo' },
    ]);
    expect(read(saved(name)).map((r) => [r.condition, r.cameraUrls.length])).toEqual(
      Array(3).fill(['unknown', 1]),
    );
  });

  test('cameras with weather', () => {
    const name = '2026-09-03-cameras-excerpt';
    const url = 'https://tarktee.transpordiamet.ee/images/94/94_202609030626.jpg';
    expect(read(saved(name)).map((r) => [r.stationId, ...facts(r)])).toEqual([
      ['Jõhvi', '2026-09-03T03:20', 14.1, 13, 'dry'],
      ['Kärevere', '2026-09-03T03:20', 14.7, 13.6, 'moist'],
      ['Riisipere', '2026-09-03T03:20', 15.2, 14.8, 'wet'],
      ['Ikla', '2026-09-03T03:20', undefined, 16.6, 'unknown'],
      ['Mändjala', '2026-09-03T03:20', 14, 15.2, 'moist'],
    ]);
    expect(byId(name)['Jõhvi'].cameraUrls).toEqual([url]);
    expect(cameras(saved(name))[0]).toMatchObject({ url, takenAt: '2026-09-03T03:26:41.000Z' });
    expect(cameras(saved(name))[4]).toMatchObject({ place: 'Liivi laht', stationId: 'Mändjala' });
  });
});
