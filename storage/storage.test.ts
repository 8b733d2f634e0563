import { readdirSync, readFileSync } from 'node:fs';

import { TestPhone } from '@/test/headless';
import { askAll, launch, settle } from '@/test/visit';

import versionOne from './version1.fixture.json';

jest.mock('expo-localization', () => ({}));

const KEYS = Object.keys(versionOne);
const HISTORY = 'selge.history.115';
const PAST_READING = { stationId: 'parnu', measuredAt: '2025-01-07T09:50:00.000Z', tempC: -3.4 };

const WHOLE = {
  ...Object.fromEntries(KEYS.map((key) => [key, versionOne[key].data])),
  [HISTORY]: [PAST_READING],
};

/** What a key is reset to, if not to an empty list. */
const RESET = {
  'selge.settings': expect.objectContaining({ onboarded: true, language: 'en', counties: [] }),
  'selge.widgets': { scheme: 'dark', invitation: expect.stringContaining('Selge') },
};

let phone;

const versionOneDisk = () => new Map(KEYS.map((key) => [key, JSON.stringify(versionOne[key])]));
const stored = (key) => JSON.parse(phone.disk.get(key)).data;
const store = (key, data) => phone.disk.set(key, JSON.stringify({ version: 1, data }));
const ids = (app) => app.favourites.get().map(({ stationId }) => stationId);

/** What the app makes of each key. */
async function contents(app) {
  await Promise.all([app.notificationLog.load(), app.workLog.load()]);
  return {
    'selge.settings': app.settings.get(),
    'selge.favourites': app.favourites.get(),
    'selge.cache': WHOLE['selge.cache'].flatMap(({ key }) => {
      const state = app.queryClient.getQueryState(key);
      return state ? { key, updatedAt: state.dataUpdatedAt, rows: state.data } : [];
    }),
    [HISTORY]: await app.readHistory('parnu', [Date.parse(PAST_READING.measuredAt)]),
    'selge.notifications': app.notificationLog.get(),
    'selge.workLog': app.workLog.get(),
    'selge.widgets': await app.lastSnapshot(),
  };
}

/** A run with a new warning. `shown` is the temperature that the widgets are handed. */
async function runAndPublish() {
  const { app } = phone;
  phone.scenario = { tempC: 7, warningLevel: 1, warningCounty: 'parnu' };
  const { result } = await app.refresh('system');
  let shown;
  await app
    .publish(async ({ content }) => (shown = content?.weather.temperature))
    .catch((error) => expect(error.message).toBe('getItem failed'));
  await settle();
  return { result, shown, sent: phone.notifications.arrivals.map(({ kind }) => kind).sort() };
}

const ALL_WELL = { result: 'ok', shown: '7°', sent: ['morning', 'warning'] };

beforeEach(() => {
  phone = new TestPhone();
  phone.now = Date.parse('2025-01-07T12:02Z');
  phone.disk = versionOneDisk();
  // The query library reports a cache that it cannot read.
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test('format version 1 opens whole, however old it is', async () => {
  phone.now = Date.parse('2035-01-01');
  expect(await contents(await launch(phone))).toEqual(WHOLE);
});

test('the fixture has every key and every kind of cache entry', async () => {
  const kinds = (keys) => new Set(keys.map((key) => key.split('.')[1]));
  const inSource = ['storage', 'background', 'widgets', 'features', 'hooks']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .filter((code) => /AsyncStorage|storedValue/.test(code))
    .flatMap((code) => code.match(/selge\.\w+/g) ?? []);
  expect(kinds(inSource)).toEqual(kinds(KEYS));

  phone.disk.clear();
  const app = await launch(phone);
  app.changeSettings(WHOLE['selge.settings']);
  app.addFavourite('parnu');
  await askAll(phone);
  expect(await runAndPublish()).toEqual(ALL_WELL);
  expect(new Set(phone.disk.keys())).toEqual(new Set(KEYS));

  const rules = readdirSync('storage/feeds')
    .filter((file) => !file.includes('.test.'))
    .flatMap((file) => Object.entries(jest.requireActual(`./feeds/${file}`)))
    .flatMap(([name, value]) => (name.endsWith('Cache') ? Object.keys(value) : []));
  expect(new Set(WHOLE['selge.cache'].map(({ key }) => key[0]))).toEqual(new Set(rules));
});

test.each([
  ['et', 'et'],
  ['ru', 'ru'],
  ['fi', 'en'],
  [null, 'en'],
])('a fresh install on a device in %s starts in %s', async (device, language) => {
  phone.languageCode = device;
  phone.disk.clear();
  const app = await launch(phone);
  expect(app.settings.get()).toMatchObject({
    language,
    onboarded: false,
    counties: [],
    warningPushOn: false,
  });
  expect(ids(app)).toEqual([]);
});

describe.each(KEYS)('%s', (key) => {
  test.each([
    ['emptied', () => ''],
    ['cut short', (text) => text.slice(0, -9)],
    ['without its envelope', () => '[]'],
    ['of another type', () => '{"version":1,"data":7}'],
    ['with an empty row', () => '{"version":1,"data":[null]}'],
  ])('%s resets only itself', async (_, damage) => {
    phone.disk.set(key, damage(phone.disk.get(key)));
    const app = await launch(phone);
    expect(await contents(app)).toEqual({ ...WHOLE, [key]: RESET[key] ?? [] });
  });

  test('damaged does not fail the next run', async () => {
    phone.disk.set(key, '\0');
    expect((await runAndPublish()).result).toBe('ok');
  });

  test('unreadable is not overwritten, and stops only what needs it', async () => {
    phone.broken = new RegExp(`getItem ${key}`);
    const stopped = { result: 'error', shown: undefined, sent: [] };
    const outcomes = {
      'selge.settings': stopped,
      'selge.favourites': stopped,
      'selge.notifications': { ...stopped, shown: '7°' },
    };
    expect(await runAndPublish()).toEqual(outcomes[key] ?? ALL_WELL);

    for (const kept of [key, 'selge.settings', 'selge.favourites']) {
      expect(stored(kept)).toEqual(versionOne[kept].data);
    }
    expect(stored('selge.cache')).toHaveLength(WHOLE['selge.cache'].length);
    expect(stored(HISTORY)).toMatchObject(versionOne[HISTORY].data);
    for (const log of ['selge.notifications', 'selge.workLog']) {
      expect(stored(log)).toContainEqual(WHOLE[log][0]);
    }
  });
});

test('offline, with neither cache nor snapshot readable, the widgets keep what they show', async () => {
  phone.broken = /getItem selge.(cache|widgets)/;
  phone.fetch = () => Promise.reject(new TypeError('Network request failed'));
  expect(await runAndPublish()).toEqual({ result: 'offline', shown: undefined, sent: [] });
});

test('a full disk loses nothing, and holds back only the alerts until there is room', async () => {
  phone.broken = /setItem/;
  const app = await launch(phone);
  expect(await askAll(phone)).toEqual({});
  expect(await runAndPublish()).toEqual({ result: 'error', shown: '7°', sent: [] });
  expect(phone.disk).toEqual(versionOneDisk());

  phone.broken = undefined;
  expect(await runAndPublish()).toEqual(ALL_WELL);
  const inMemory = await contents(app);
  expect(await contents(await launch(phone))).toEqual(inMemory);
});

test('an outsized reply stays in memory, and the rest of the cache on the device', async () => {
  const app = await launch(phone);
  app.queryClient.setQueryData(['road'], ['ä'.repeat(1_100_000)]);
  await settle();
  const names = (entries) => entries.map(({ key }) => key[0]).sort();
  expect(names(stored('selge.cache'))).toEqual(
    names(versionOne['selge.cache'].data).filter((name) => name !== 'road'),
  );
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

  const app = await launch(phone);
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

test('a stored measurement that is impossible is never shown', async () => {
  const measurement =
    /("(?:\w+(?:C|Ms|Deg|Pct|Hpa|Mm)|visibilityKm|uvIndex|pm\d+|no2|o3|\d{13})":)-?[\d.]+/g;
  const cache = phone.disk.get('selge.cache');
  const found = [...cache.matchAll(measurement)];
  expect(found.length).toBeGreaterThan(30);

  for (const { 0: whole, 1: name, index } of found) {
    phone.disk.set(
      'selge.cache',
      `${cache.slice(0, index)}${name}77777${cache.slice(index + whole.length)}`,
    );
    const { 'selge.cache': opened } = await contents(await launch(phone));
    expect(JSON.stringify(opened)).not.toContain('77777');
  }

  phone.disk.set(HISTORY, phone.disk.get(HISTORY).replace('-34', '-3400'));
  expect((await contents(await launch(phone)))[HISTORY]).toEqual([]);
});

test('favourites that could not be read are not overwritten, and open on a second try', async () => {
  const { app } = phone;
  phone.broken = /getItem selge.favourites/;
  await expect(app.openStorage()).rejects.toThrow('getItem failed');
  expect(() => app.addFavourite('narva')).toThrow('before it was loaded');

  phone.broken = undefined;
  await app.openStorage();
  expect(ids(app)).toEqual(['parnu', 'tartu']);
});

test('a failed save is flagged, keeps the change and can be repeated', async () => {
  const app = await launch(phone);
  phone.broken = /setItem/;
  app.changeSettings({ language: 'et' });
  await settle();
  expect(app.settings.store.getState()).toMatchObject({ unsaved: true, value: { language: 'et' } });

  phone.broken = undefined;
  await app.settings.save();
  expect(app.settings.store.getState().unsaved).toBe(false);
  expect(stored('selge.settings').language).toBe('et');
});

test('favourites are limited to ten, keep their order and can be put back', async () => {
  const app = await launch(phone);
  const more = ['voru', 'narva', 'kunda', 'pakri', 'turi', 'valga', 'kihnu', 'ruhnu'];
  expect([...more, 'voru', 'sorve'].map(app.addFavourite)).toEqual([...Array(9).fill(true), false]);

  const removed = app.removeFavourite('tartu');
  expect(app.placeFavourite(removed)).toBe(true);
  app.moveFavourite('ruhnu', 0);

  const reopened = await launch(phone);
  expect(ids(reopened)).toEqual(['ruhnu', 'parnu', 'tartu', ...more.slice(0, -1)]);
  expect(reopened.favourites.get().map(({ position }) => position)).toEqual([...Array(10).keys()]);
});
