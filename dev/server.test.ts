import { sources } from '@/sources';
import { FORECAST_URL } from '@/sources/agency/forecast';
import { OBSERVATIONS_URL } from '@/sources/agency/observations';
import * as http from '@/sources/http';
import { findStation } from '@/weather/stations';

import { gateway } from './liveGateway';
import { addressOf, startServer } from './server';
import { sampleReply } from './standIn';

jest.mock('@/sources/http', () => ({ get: jest.fn() }));

let server;
const start = async (live) => (server = await startServer({ folder: 'assets', port: 0, live }));
const get = (url) => fetch(addressOf(server) + gateway.route(url));
const post = (body) => fetch(`${addressOf(server)}/scenario`, { method: 'POST', body });

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test.each([
  ['2027-01-07T10:00+02:00', '2027-01-07', -15, 5],
  ['2027-07-15T15:00+03:00', '2027-07-16', 14, 28],
])('the samples for %s cover every station, in season', (time, firstDate, coldest, warmest) => {
  const options = { now: Date.parse(time), onUnknown: jest.fn() };
  const urls = { observations: OBSERVATIONS_URL, forecast: FORECAST_URL };
  const read = (name) =>
    sources[name].parse(sampleReply(urls[name], options.now, {}).body, options);
  const temperatures = read('observations')
    .filter(({ stationId }) => findStation(stationId))
    .map(({ tempC }) => tempC);

  expect(read('observations')).toHaveLength(107);
  expect(Math.min(...temperatures)).toBeGreaterThan(coldest);
  expect(Math.max(...temperatures)).toBeLessThan(warmest);
  expect(read('forecast')).toMatchObject([{ date: firstDate }, {}, {}, {}]);
  expect(options.onUnknown).not.toHaveBeenCalled();
});

test('a scenario is set while the server runs, and a bad one changes nothing', async () => {
  await start();
  await post('nightMinC=-1&observations=429&uvIndex=');
  const refused = await post('uvIndex=high');
  expect([refused.status, await refused.text()]).toEqual([400, 'uvIndex: must be a number\n']);

  expect((await get(OBSERVATIONS_URL)).status).toBe(429);
  const [day] = sources.forecast.parse(await (await get(FORECAST_URL)).text(), { now: Date.now() });
  expect([day.nightMinC, day.regions[0].tempMinC]).toEqual([-1, -1]);
});

test("the relay passes on the providers' feeds and nothing else", async () => {
  await start(true);
  http.get
    .mockResolvedValueOnce({ status: 200, headers: new Headers(), text: '<forecasts/>' })
    .mockRejectedValueOnce(new Error('down'));
  expect(await (await get(FORECAST_URL)).text()).toBe('<forecasts/>');
  expect((await get(OBSERVATIONS_URL)).status).toBe(502);
  expect((await get('https://other.invalid/feed')).status).toBe(404);
  expect(http.get.mock.calls.map(([url]) => url)).toEqual([FORECAST_URL, OBSERVATIONS_URL]);
});
