// How often the hourly forecast and the archive are asked for, restarts included.
import { sampleFetch } from '@/test/sampleFetch';
import { findStation } from '@/weather/stations';

let mockDisk;
let scenario;
let network;
let app;

jest.mock('expo-localization', () => ({ getLocales: () => [] }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockDisk.get(key) ?? null,
  setItem: async (key, value) => mockDisk.set(key, value),
}));

const wait = (minutes) => Date.now.mockReturnValue(Date.now() + minutes * 60_000);

async function restart() {
  await app?.cacheWritten();
  jest.resetModules();
  const modules = await Promise.all([
    import('@tanstack/react-query'),
    import('..'),
    import('../cache'),
    import('../favourites'),
    import('../queryClient'),
    import('./archive'),
    import('./hourly'),
    import('./hourlyPause'),
  ]);
  app = Object.assign({}, ...modules);
  await app.openStorage();
}

beforeEach(async () => {
  await app?.cacheWritten();
  mockDisk = new Map();
  scenario = {};
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T12:05Z'));
  network = jest.fn(sampleFetch(() => scenario));
  // Resetting the modules would clear the calls of a global mock.
  globalThis.fetch = (...request) => network(...request);
  await restart();
});

afterEach(() => jest.restoreAllMocks());

describe('MET Norway', () => {
  const ask = (id = 'voru') =>
    app.queryClient.fetchQuery(app.hourlyQuery(findStation(id))).catch((error) => error);

  test('is not asked before Expires, and then only for what is newer', async () => {
    const first = await ask();
    wait(29.9);
    await restart();
    expect(await ask()).toEqual(first);
    expect(network).toHaveBeenCalledTimes(1);

    wait(0.1);
    expect(await ask()).toEqual({ ...first, expiresAt: Date.parse('2027-01-07T13:05Z') });
    expect(network.mock.lastCall[1].headers['If-Modified-Since']).toBe(
      'Thu, 07 Jan 2027 12:00:00 GMT',
    );
    expect((await network.mock.results[1].value).status).toBe(304);
  });

  test('is asked again when the clock has been set back from far ahead', async () => {
    await ask();
    wait(-3 * 1440);
    await restart();
    expect((await ask()).points[0].time).toBe('2027-01-04T12:00:00Z');
  });

  test('is left alone after a 429, for every station, and twice as long after the next', async () => {
    scenario = { hourly: '429' };
    for (const minutes of [10, 20, 40]) {
      network.mockClear();
      await ask();
      wait(minutes - 1);
      await restart();
      app.allowAnotherTry();
      await ask('narva');
      expect(network).toHaveBeenCalledTimes(1);
      wait(1);
    }
    scenario = {};
    await ask();
    scenario = { hourly: '429' };
    await ask('narva');
    expect(app.pausedUntil(Date.now())).toBe(Date.now() + 10 * 60_000);
  });

  test('is asked after a 403 only when the user tries again', async () => {
    scenario = { hourlyStatus: 403 };
    await ask();
    scenario = {};
    wait(7 * 1440);
    await restart();
    await ask('narva');
    expect(network).toHaveBeenCalledTimes(1);
    app.allowAnotherTry();
    expect((await ask()).points).toHaveLength(56);
  });

  test.each(['outage', '429', '500', 'html', 'empty', 'truncated'])(
    'keeps its last forecast through the fault %s',
    async (hourly) => {
      const good = await ask();
      wait(90);
      scenario = { hourly };
      expect((await ask()).name).toBe('FeedError');
      await restart();
      expect(app.queryClient.getQueryData(['hourly', 'voru'])).toEqual(good);
    },
  );
});

describe('the archive', () => {
  const ask = (stationId = 'voru') =>
    app.completeArchive({ stationId, measuredAt: new Date(Date.now()).toISOString() });
  const asked = () => network.mock.calls.map(([url]) => new URL(url).searchParams.get('jaam_kood'));
  const hoursHeld = (id = 'voru') => Object.keys(app.extractOf(id).temperatures).length;

  test('is asked once a day for all favourites, and once for another station', async () => {
    ['voru', 'tartu', 'narva'].forEach(app.addFavourite);
    await Promise.all(['tartu', 'voru', 'narva'].map(ask));
    wait(600);
    await restart();
    await Promise.all(['voru', 'kihnu'].map(ask));
    wait(600);
    await ask();
    expect(asked()).toEqual(['in.(AJNARV01,AJVORU01)', 'in.(AJKIHN01)', 'in.(AJNARV01,AJVORU01)']);
    expect(['voru', 'narva', 'kihnu'].map(hoursHeld)).toEqual([48, 48, 48]);
  });

  test('is asked every 30 minutes until it has yesterday', async () => {
    Date.now.mockReturnValue(Date.parse('2027-02-01T04:40+02:00'));
    await ask();
    wait(29);
    await ask();
    expect([asked().length, hoursHeld()]).toEqual([1, 24]);
    wait(1);
    await ask();
    expect([asked().length, hoursHeld()]).toEqual([2, 48]);
  });

  test.each(['outage', '429', 'html'])(
    'loses nothing by the fault %s, and is left alone',
    async (archive) => {
      Date.now.mockReturnValue(Date.parse('2027-02-01T04:40+02:00'));
      await ask();
      wait(30);
      scenario = { archive };
      await ask();
      wait(29);
      await restart();
      await ask();
      expect([asked().length, hoursHeld()]).toEqual([2, 24]);
    },
  );

  test('is asked as soon as the network is back', async () => {
    app.onlineManager.setOnline(false);
    scenario = { archive: 'outage' };
    await ask();
    app.onlineManager.setOnline(true);
    scenario = {};
    await ask();
    expect(hoursHeld()).toBe(48);
  });
});
