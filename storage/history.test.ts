import { observationsXml } from '@/dev/standIn/observations';

let mockDisk;
let mockBroken;
let mockWrites;

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => {
    if (mockBroken === 'hangs' && key.includes('history')) await new Promise(() => {});
    if (key.includes(mockBroken)) throw new Error('I/O');
    return mockDisk.get(key) ?? null;
  },
  setItem: async (key, value) => {
    if (mockBroken === 'writes') throw new Error('full');
    if (key.includes('history')) mockWrites += 1;
    mockDisk.set(key, value);
  },
}));

const NOON = Date.parse('2027-01-07T12:00Z');
const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

const at = (stationId, time, tempC) => ({
  stationId,
  measuredAt: new Date(time).toISOString(),
  tempC,
});
const sheets = () => [...mockDisk].filter(([key]) => key.includes('history'));

function favour(...ids) {
  const data = ids.map((stationId) => ({ stationId }));
  mockDisk.set('selge.favourites', JSON.stringify({ version: 1, data }));
}

/** A new process on the same device, with nothing loaded. */
async function start() {
  jest.resetModules();
  const modules = [import('./history'), import('./favourites'), import('./feeds/observations')];
  return Object.assign({}, ...(await Promise.all(modules)));
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOON + 1000 * DAY);
  mockDisk = new Map();
  mockBroken = undefined;
  mockWrites = 0;
  favour('voru', 'parnu');
});

afterEach(() => jest.restoreAllMocks());

test('only the temperatures of favourites are kept, and they outlast a restart', async () => {
  const readings = [at('voru', NOON, 0), at('parnu', NOON, undefined), at('narva', NOON, 3)];
  await (await start()).recordHistory(readings);
  const { readHistory } = await start();
  expect(await readHistory('voru', [NOON])).toEqual([at('voru', NOON, 0)]);
  expect(await readHistory('parnu', [NOON])).toEqual([]);
  expect(await readHistory('narva', [NOON])).toEqual([]);
});

test('overlapping calls lose nothing, and a repeated one writes nothing', async () => {
  const app = await start();
  const readings = [0, 10, 20].map((minutes) => at('voru', NOON + minutes * MINUTE, -12.3));
  await Promise.all([...readings, ...readings].map((reading) => app.recordHistory([reading])));
  expect(await app.readHistory('voru', [NOON, NOON + MINUTE])).toEqual(readings);
  expect(mockWrites).toBe(3);
});

test('a favourite that is removed and put back has its history', async () => {
  const app = await start();
  const both = (time) => [at('voru', time, -4.1), at('parnu', time, 1.7)];
  await app.recordHistory(both(NOON));
  app.removeFavourite('voru');
  await app.recordHistory(both(NOON + 10 * MINUTE));
  app.addFavourite('voru');
  await app.recordHistory(both(NOON + 20 * MINUTE).reverse());
  expect(await app.readHistory('voru', [NOON])).toEqual([
    at('voru', NOON, -4.1),
    at('voru', NOON + 20 * MINUTE, -4.1),
  ]);
});

test.each(['history', 'favourites', 'writes'])(
  'a fault in %s costs only the reading of the moment',
  async (fault) => {
    const [first, lost, last] = [0, 10, 20].map((minute) => at('voru', NOON + minute * MINUTE, 2));
    await (await start()).recordHistory([first]);
    const app = await start();
    mockBroken = fault;
    await expect(app.recordHistory([lost])).resolves.toBeUndefined();
    mockBroken = undefined;
    await app.recordHistory([last]);
    expect(await app.readHistory('voru', [NOON])).toEqual([first, last]);
  },
);

test.each(['', '{"vers', 'null', '{"version":1,"data":{"day":20825,"rows":7}}'])(
  'the damaged value %j costs only its own day',
  async (damage) => {
    const app = await start();
    await app.recordHistory([at('voru', NOON, 1), at('voru', NOON - DAY, 2)]);
    mockDisk.set(sheets()[0][0], damage);
    await app.recordHistory([at('voru', NOON + 10 * MINUTE, 3)]);
    const kept = await app.readHistory('voru', [NOON - DAY, NOON]);
    expect(kept.map(({ tempC }) => tempC)).toEqual([2, 3]);
  },
);

test('a leap year is kept, and older days make way', async () => {
  const app = await start();
  for (let ago = 800; ago >= 0; ago--) await app.recordHistory([at('voru', NOON - ago * DAY, 5)]);
  expect(sheets()).toHaveLength(370);
  expect(await app.readHistory('voru', [NOON - 367 * DAY])).toHaveLength(1);
  expect(await app.readHistory('voru', [NOON - 370 * DAY])).toEqual([]);
});

test('the fullest day of ten stations is under 9 kB', async () => {
  const ten = 'voru narva kunda pakri turi valga kihnu ruhnu parnu tallinn-harku'.split(' ');
  favour(...ten);
  const app = await start();
  for (let minute = -720; minute < 720; minute += 10) {
    await app.recordHistory(ten.map((id) => at(id, NOON + minute * MINUTE, -28.4)));
  }
  expect(await app.readHistory('ruhnu', [NOON])).toHaveLength(144);
  expect(sheets()).toHaveLength(1);
  expect(sheets()[0][1].length).toBeLessThan(9000);
});

describe('a fetch of the observations', () => {
  beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(observationsXml(NOON)));
  });

  test('is recorded', async () => {
    const app = await start();
    const rows = await app.observationsQuery.queryFn();
    await app.recordHistory([]);
    const { measuredAt, tempC } = rows.find(({ stationId }) => stationId === 'voru');
    expect(await app.readHistory('voru', [NOON])).toEqual([at('voru', measuredAt, tempC)]);
  });

  test('does not wait for the history', async () => {
    mockBroken = 'hangs';
    expect((await (await start()).observationsQuery.queryFn()).length).toBeGreaterThan(50);
  });
});

test("a reading stamped days ahead does not take the place of last year's", async () => {
  const app = await start();
  const lastYear = at('ahja', NOON - 365 * DAY, 1);
  favour('ahja');
  Date.now.mockReturnValue(NOON);
  await app.recordHistory([lastYear, at('ahja', NOON + 5 * DAY, 2)]);
  expect(await app.readHistory('ahja', [NOON - 365 * DAY, NOON + 5 * DAY])).toEqual([lastYear]);
});
