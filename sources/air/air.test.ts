import { hasCaptures, readCapture } from '@/test/captures';
import { sampleFetch } from '@/test/sampleFetch';

import { airSources } from '.';

const NOW = '2027-01-15T05:20Z';
const read = (reply, time = NOW, onUnknown) =>
  airSources.air.parse(reply, { now: Date.parse(time), onUnknown });
const row = (changes) => ({
  id: 1,
  measured: '2027-01-15 07:00:00',
  value: '31.4',
  station: 8,
  indicator: 23,
  ...changes,
});
const list = (...rows) => JSON.stringify(rows);
const EARLIER = row({ measured: '2027-01-15 06:00:00', value: '9' });
const READING = {
  stationId: '8',
  measuredAt: '2027-01-15T05:00:00.000Z',
  pm25: 31.4,
  times: { pm25: '2027-01-15T05:00:00.000Z' },
  indexClass: 'poor',
};

afterEach(() => jest.restoreAllMocks());

test('the newest row gives the reading, in any order', () => {
  expect(read(list(EARLIER, row()))).toEqual([READING]);
  expect(read(`\ufeff${list(row(), EARLIER)}\r\n`)).toEqual([READING]);
});

test.each([
  { value: 31.4 },
  { value: ' 31,4 ' },
  { station: '8', indicator: '23' },
  { measured: ' 2027-01-15  07:00 ' },
  { measured: '2027-01-15T07:00:00' },
])('%j changes nothing', (changes) => {
  expect(read(list(row(changes)))).toEqual([READING]);
});

test.each([
  { value: null },
  { value: '' },
  { value: 'NaN' },
  { value: '-999' },
  { value: '99999' },
  { measured: '2027-01-15 08:00:00' },
  { measured: '2027-01-15' },
  { measured: 'today' },
  { measured: undefined },
  { station: null },
  { indicator: 78 },
])('a row with %j drops only itself', (changes) => {
  expect(read(list(EARLIER, null, row(changes)))).toMatchObject([
    { pm25: 9, measuredAt: '2027-01-15T04:00:00.000Z' },
  ]);
});

test.each(['-1.9', '-0'])('%s is noise around zero', (value) => {
  expect(read(list(row({ value })))[0].pm25).toBe(0);
});

test('with no value there is no reading, and so no class', () => {
  expect(read(list(row({ value: null })))).toEqual([]);
  expect(read('[]')).toEqual([]);
});

test('when the clocks go back, the later 03:00 wins', () => {
  const measured = '2027-10-31 03:00:00';
  const reply = list(row({ measured, value: '5' }), row({ measured, value: '7' }));
  expect(read(reply, '2027-10-31T01:20Z')[0].pm25).toBe(7);
});

test.each(['{"message":"Server Error"}', '[{"name":"Osoon"}]', 'null', '<html>', '', '[{"id":1'])(
  '%j is an error',
  (reply) => {
    expect(() => read(reply)).toThrow(/^the reply is not (whole JSON|a list of air)/);
  },
);

describe('fetching', () => {
  const fetchAir = (stationId, time = NOW) =>
    airSources.air.fetch({ now: Date.parse(time) }, stationId);
  const answer = (replyTo) =>
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (url) => replyTo(+new URL(url).searchParams.get('indicators')));
  const failure = () => new Response('', { status: 500 });

  test("asks once for each pollutant that the station measures, by Tallinn's date", async () => {
    const fetch = answer(() => new Response('[]'));
    expect(await fetchAir('33', '2026-12-31T22:30Z')).toEqual([]);
    expect(fetch.mock.calls.map(([url]) => url)).toEqual(
      [3, 6].map(
        (id) =>
          `https://www.ohuseire.ee/api/monitoring/en?type=INDICATOR&stations=33&indicators=${id}&range=31.12.2026,01.01.2027`,
      ),
    );
  });

  test('a failed request leaves only its pollutant missing', async () => {
    answer((indicator) => (indicator === 23 ? new Response(list(row())) : failure()));
    expect(await fetchAir('8')).toEqual([READING]);
  });

  test('a failure with no value beside it is a failure, and not a silent station', async () => {
    answer((indicator) => (indicator === 23 ? failure() : new Response('[]')));
    await expect(fetchAir('8')).rejects.toThrow('HTTP 500');
  });

  test("another station's rows are not borrowed", async () => {
    answer((indicator) => new Response(list(row({ station: 4, indicator }))));
    expect(await fetchAir('8')).toEqual([]);
  });

  test('an unknown station is never asked for', async () => {
    const fetch = answer(failure);
    await expect(fetchAir('8&resolution=1')).rejects.toThrow('there is no air station');
    expect(fetch).not.toHaveBeenCalled();
  });

  test('the stand-in can report poor air', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
    jest.spyOn(globalThis, 'fetch').mockImplementation(sampleFetch(() => ({ pm25: 31.4 })));
    expect(await fetchAir('8')).toMatchObject([READING]);
  });
});

(hasCaptures ? describe : describe.skip)('saved replies', () => {
  const _ = undefined;

  test.each([
    ['05-27-lahemaa-pm25', _, '3', ['13:00', 2, _, _, _, 'very_good']],
    ['05-27-three-stations', _, '3', ['12:00', 2, _, 0.4, 69.7, 'good']],
    ['05-27-three-stations', _, '9', ['12:00', 1, _, 0.4, 69.8, 'good']],
    ['05-27-three-stations', _, '10', ['12:00', _, _, 0.2, _, 'very_good']],
    ['02-15-tartu-very-poor', _, '8', ['21:00', 52.9, 60.6, 10.8, 24.3, 'very_poor']],
    ['02-15-tartu-very-poor', '18:30', '8', ['18:00', 16, 23.2, 15.6, 21.3, 'moderate']],
    ['02-15-tartu-very-poor', '09:30', '8', ['09:00', 7.7, 10.5, 13.8, 14.6, 'very_good']],
    ['05-31-with-resolution', '15:26', '4', ['15:00', _, 4.9, 0.7, 20.6, 'very_good']],
  ])('%s at %s, station %s', (name, clock, stationId, [time, pm25, pm10, no2, o3, indexClass]) => {
    const date = `2026-${name.slice(0, 5)}`;
    const readings = read(readCapture(`air/2026-${name}.json`), clock && `${date}T${clock}Z`);
    const measuredAt = `${date}T${time}:00.000Z`;
    const times = expect.anything();
    expect(readings).toContainEqual({
      stationId,
      measuredAt,
      pm25,
      pm10,
      no2,
      o3,
      times,
      indexClass,
    });
    expect(readings).toHaveLength(name.includes('three') ? 3 : 1);
  });

  test('null ids are pointed out, and their zeros are not taken for clean air', () => {
    const onUnknown = jest.fn();
    const readings = read(readCapture('air/2026-05-31-with-resolution.json'), NOW, onUnknown);
    expect(readings.map(({ pm10 }) => pm10)).toEqual([3.5, 14.1, 10, 3.5]);
    expect(onUnknown.mock.calls).toEqual([['row id', 'null']]);
  });

  test.each(['stations', 'indicators'])('the list of %s is not a reading', (name) => {
    expect(() => read(readCapture(`air/2026-05-27-${name}.json`))).toThrow('not a list of air');
  });
});
