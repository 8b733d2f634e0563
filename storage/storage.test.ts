import { forecastXml } from '@/dev/standIn/forecast';
import { observationsXml } from '@/dev/standIn/observations';

import versionOne from './version1.fixture.json';

let mockLanguage;
let mockDisk;
let mockBroken;

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockLanguage }] }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) =>
    mockBroken === key ? Promise.reject(new Error('I/O')) : (mockDisk.get(key) ?? null),
  setItem: async (key, value) =>
    mockBroken === 'writes' ? Promise.reject(new Error('full')) : mockDisk.set(key, value),
  removeItem: async (key) => mockDisk.delete(key),
}));

const settle = () => new Promise((resolve) => setTimeout(resolve, 20));
const stored = (key) => JSON.parse(mockDisk.get(key)).data;
const store = (key, data) => mockDisk.set(key, JSON.stringify({ version: 1, data }));
const ids = (app) => app.favourites.get().map(({ stationId }) => stationId);

/** A new process on the same device, with no React. */
async function start() {
  await settle();
  jest.resetModules();
  const modules = await Promise.all([
    import('.'),
    import('./settings'),
    import('./favourites'),
    import('./queryClient'),
    import('./feeds/observations'),
    import('./feeds/forecast'),
  ]);
  return Object.assign({}, ...modules);
}

async function launch() {
  const app = await start();
  await app.openStorage();
  return app;
}

beforeEach(() => {
  mockLanguage = 'en';
  mockBroken = undefined;
  mockDisk = new Map(
    Object.entries(versionOne).map(([key, value]) => [key, JSON.stringify(value)]),
  );
});

afterEach(() => jest.restoreAllMocks());

test('format version 1 opens whole, however old it is', async () => {
  const app = await launch();
  expect(app.settings.get()).toEqual(versionOne['selge.settings'].data);
  expect(app.favourites.get()).toEqual(versionOne['selge.favourites'].data);
  for (const { key, rows } of versionOne['selge.cache'].data) {
    expect(app.queryClient.getQueryData(key)).toEqual(rows);
  }
});

test.each([
  ['et', 'et'],
  ['ru', 'ru'],
  ['fi', 'en'],
  [null, 'en'],
])('a fresh install on a device in %s starts in %s', async (device, language) => {
  mockLanguage = device;
  mockDisk.clear();
  const app = await launch();
  expect(app.settings.get()).toMatchObject({
    language,
    onboarded: false,
    counties: [],
    warningPushOn: false,
  });
  expect(ids(app)).toEqual([]);
});

describe.each([
  '',
  '{"vers',
  'null',
  '[]',
  '{"version":1,"data":7}',
  '{"version":1,"data":[null]}',
])('the damaged value %j', (damage) => {
  test.each(Object.keys(versionOne))('in %s resets only that key', async (key) => {
    mockDisk.set(key, damage);
    const app = await launch();
    expect(app.settings.get()).toMatchObject({
      onboarded: true,
      language: key === 'selge.settings' ? 'en' : 'ru',
    });
    expect(ids(app)).toHaveLength(key === 'selge.favourites' ? 0 : 2);
    expect(app.queryClient.getQueryCache().getAll()).toHaveLength(key === 'selge.cache' ? 0 : 2);
  });
});

test('a damaged field or row costs only itself', async () => {
  const settings = stored('selge.settings');
  const [observations, forecast] = stored('selge.cache');
  store('selge.settings', {
    ...settings,
    theme: 3,
    morningTime: '25:99',
    counties: ['saare', 'mars'],
  });
  store('selge.favourites', [
    { stationId: 'voru' },
    'junk',
    { stationId: 'atlantis' },
    { stationId: 'voru' },
  ]);
  store('selge.cache', [
    { ...observations, rows: [{ stationId: 'voru', measuredAt: 'noon' }, ...observations.rows] },
    { ...forecast, rows: {} },
  ]);

  const app = await launch();
  expect(app.settings.get()).toEqual({
    ...settings,
    theme: 'system',
    morningTime: '07:00',
    counties: ['saare'],
  });
  expect(ids(app)).toEqual(['voru']);
  expect(app.queryClient.getQueryData(['observations'])).toEqual(observations.rows);
  expect(app.queryClient.getQueryData(['forecast'])).toBeUndefined();
});

test('favourites that could not be read are not overwritten, and open on a second try', async () => {
  const app = await start();
  mockBroken = 'selge.favourites';
  await expect(app.openStorage()).rejects.toThrow('I/O');
  expect(() => app.addFavourite('narva')).toThrow('before it was loaded');

  mockBroken = undefined;
  await app.openStorage();
  expect(ids(app)).toEqual(['parnu', 'tartu']);
});

test('a cache that could not be read is left as it is', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockBroken = 'selge.cache';
  const app = await launch();
  app.queryClient.setQueryData(['observations'], []);
  await settle();
  expect(stored('selge.cache')).toEqual(versionOne['selge.cache'].data);
});

test('a failed save is flagged, keeps the change and can be repeated', async () => {
  const app = await launch();
  mockBroken = 'writes';
  app.changeSettings({ language: 'et' });
  await settle();
  expect(app.settings.store.getState()).toMatchObject({ unsaved: true, value: { language: 'et' } });

  mockBroken = undefined;
  await app.settings.save();
  expect(app.settings.store.getState().unsaved).toBe(false);
  expect(stored('selge.settings').language).toBe('et');
});

test.each([
  ['observationsQuery', observationsXml],
  ['forecastQuery', forecastXml],
])('%s survives a failed fetch and a restart', async (name, xml) => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(new Response(xml(Date.now())))
    .mockResolvedValue(new Response('<html>'));
  const app = await launch();
  const good = await app.queryClient.fetchQuery(app[name]);
  await expect(app.queryClient.fetchQuery({ ...app[name], staleTime: 0 })).rejects.toMatchObject({
    kind: 'malformed',
  });

  expect(good.length).toBeGreaterThan(3);
  expect((await launch()).queryClient.getQueryData(app[name].queryKey)).toEqual(good);
});

test('favourites are limited to ten, keep their order and can be put back', async () => {
  const app = await launch();
  const more = ['voru', 'narva', 'kunda', 'pakri', 'turi', 'valga', 'kihnu', 'ruhnu'];
  expect([...more, 'voru', 'sorve'].map(app.addFavourite)).toEqual([...Array(9).fill(true), false]);

  const removed = app.removeFavourite('tartu');
  expect(app.placeFavourite(removed)).toBe(true);
  app.moveFavourite('ruhnu', 0);

  const reopened = await launch();
  expect(ids(reopened)).toEqual(['ruhnu', 'parnu', 'tartu', ...more.slice(0, -1)]);
  expect(reopened.favourites.get().map(({ position }) => position)).toEqual([...Array(10).keys()]);
});
