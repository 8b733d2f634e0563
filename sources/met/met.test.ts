import { hourlyChecks } from '@/scripts/feeds/checks/hourly';
import { hasCaptures, readCapture } from '@/test/captures';
import { nextHours } from '@/weather/hourly';

import { hourlySources } from '.';

const { hourly } = hourlySources;
const now = Date.parse('2027-01-07T12:32Z');

const entry = (hour, details = {}, symbol_code = 'lightsnow') => ({
  time: `2027-01-07T${hour}:00:00Z`,
  data: {
    instant: { details: { air_temperature: -0.4, wind_speed: 5.6, ...details } },
    next_1_hours: { summary: { symbol_code }, details: { precipitation_amount: 0.3 } },
    next_6_hours: { summary: { symbol_code: 'heavysnow' }, details: { precipitation_amount: 9 } },
  },
});
const body = (...timeseries) =>
  JSON.stringify({ properties: { meta: { updated_at: '2027-01-07T12:05:00Z' }, timeseries } });
const read = (...entries) => hourly.parse(body(...entries), { now });

function answer(text, init) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(text, init));
}

afterEach(() => jest.restoreAllMocks());

test("a point takes the hour's symbol and amount, never the six hours'", () => {
  const later = entry(18);
  delete later.data.next_1_hours;
  expect(read(entry(12), later)).toEqual([
    { time: '2027-01-07T12:00:00Z', tempC: -0.4, windMs: 5.6, symbol: 'lightsnow', precipMm: 0.3 },
  ]);
});

test('order, repeats, case and a byte-order mark change nothing', () => {
  const untidy = body(entry(13, { wind_speed: '5.6' }), entry(12), entry(12, {}, ' LightSnow'));
  expect(hourly.parse(`\ufeff${untidy}\r\n`, { now })).toEqual(read(entry(12), entry(13)));
});

test.each([
  null,
  7,
  { time: '2027-01-07T13:00:00Z' },
  { ...entry(13), time: '2027-01-07T13:00:00' },
  entry(25),
])('bad entry %# drops only itself', (bad) =>
  expect(read(bad, entry(12))).toEqual(read(entry(12))),
);

test('an absent or impossible value is missing, and an unknown symbol is reported', () => {
  const onUnknown = jest.fn();
  const odd = entry(13, { air_temperature: 999, wind_speed: undefined }, 'sandstorm');
  delete odd.data.next_1_hours.details;
  expect(hourly.parse(body(entry(12), odd), { now, onUnknown })[1]).toEqual({
    time: odd.time,
    symbol: 'sandstorm',
  });
  expect(onUnknown.mock.calls).toEqual([['symbol', 'sandstorm']]);
});

test.each([
  '',
  '<html></html>',
  '[]',
  body(),
  body(entry(12)).slice(0, -2),
  body(entry(12, { air_temperature: null })),
])('bad reply %# is refused', (reply) => {
  expect(() => hourly.parse(reply, { now })).toThrow(
    expect.objectContaining({ kind: 'malformed' }),
  );
});

test('a request names the app and has at most four decimals', async () => {
  const fetch = answer(body(entry(12)));
  await hourly.fetch({ now }, { lat: 59.398122, lon: 24.60287 });
  const [url, { headers }] = fetch.mock.lastCall;
  expect(url).toBe(
    'https://api.met.no/weatherapi/locationforecast/2.0/compact?lat=59.3981&lon=24.6029',
  );
  expect(headers).toEqual({ 'User-Agent': expect.stringMatching(/^Selge\/\d/) });
});

test.each([
  ['as sent', { expires: 47 }, 47],
  ['on a device two hours fast', { date: -120, expires: -73 }, 47],
  ['when absent', {}, 30],
  ['when already past', { expires: -5 }, 30],
  ['when years ahead', { expires: 1e6 }, 1440],
])('Expires %s', async (_, offsets, minutes) => {
  const headers = Object.entries(offsets).map(([name, offset]) => [
    name,
    new Date(now + offset * 60_000).toUTCString(),
  ]);
  answer(body(entry(12)), { headers });
  const { expiresAt } = await hourly.fetch({ now }, { lat: 59, lon: 24 });
  expect((expiresAt - now) / 60_000).toBe(minutes);
});

test('the live check gives count and age, and fails on a 203', async () => {
  answer(body(entry(12), entry(13)));
  expect(await hourlyChecks.hourly({ now })).toBe('2 hours for Tallinn-Harku, updated 27 min ago');
  answer(body(entry(12)), { status: 203 });
  await expect(hourlyChecks.hourly({ now })).rejects.toThrow('HTTP 203');
});

(hasCaptures ? describe : describe.skip)('saved replies', () => {
  // prettier-ignore
  test.each([
    ['2024-05-16-innsbruck', 65, '16T13 20.2 3.1 cloudy 0', '17T12 15.7 2.1 rainshowers_day 0.5', 9.7, 20.2, 9.3],
    ['2024-02-04-norway', 53, '04T01 0.7 5.6 clearsky_night 0', '05T00 -0.2 5 clearsky_night 0', -0.4, 2.7, 0],
    ['2023-02-09-norway', 54, '09T12 3.1 4.1 partlycloudy_day 0', '10T11 -3.5 2 cloudy 0', -6.5, 3.3, 0.5],
    ['2020-07-20-new-york', 55, '20T11 26.5 3.8 partlycloudy_day 0', '21T10 22.4 1.5 clearsky_day 0', 22.4, 36, 0],
  ])('%s', (name, count, first, last, lowC, highC, totalMm) => {
    const onUnknown = jest.fn();
    const points = hourly.parse(readCapture(`hourly/${name}.json`), { now, onUnknown });
    const day = nextHours(points, Date.parse(points[0].time));
    const brief = ({ time, ...values }) => [time.slice(8, 13), ...Object.values(values)].join(' ');
    const temperatures = day.map(({ tempC }) => tempC);
    expect([points.length, brief(day[0]), brief(day.at(-1))]).toEqual([count, first, last]);
    expect([Math.min(...temperatures), Math.max(...temperatures)]).toEqual([lowC, highC]);
    expect(day.reduce((sum, { precipMm }) => sum + precipMm, 0)).toBeCloseTo(totalMm);
    expect(onUnknown).not.toHaveBeenCalled();
  });

  test('their headers set the next request', async () => {
    const lines = readCapture('hourly/2020-07-20-new-york.headers.txt').trim().split('\n');
    answer(readCapture('hourly/2020-07-20-new-york.json'), {
      headers: lines.map((line) => line.trim().split(': ')),
    });
    const [options, place] = [{ now: Date.parse('2020-07-20T11:44:31Z') }, { lat: 41, lon: -74 }];
    const first = await hourly.fetch(options, place);
    expect(first.expiresAt).toBe(Date.parse('2020-07-20T12:14:53Z'));

    const fetch = answer(null, { status: 304 });
    await hourly.fetch(options, place, first);
    expect(fetch.mock.lastCall[1].headers['If-Modified-Since']).toBe(
      'Mon, 20 Jul 2020 11:44:31 GMT',
    );
  });
});
