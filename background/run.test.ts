import { TEN_STATIONS } from '@/dev/browser';
import { pack } from '@/storage/format';
import { TestPhone } from '@/test/headless';

const ALL = { warningPushOn: true, morningOn: true, frostOn: true, roadOn: true, airOn: true };
const FEEDS = ['observations', 'forecast', 'warnings', 'road', 'air'];

const everyFeed = (fault) => Object.fromEntries(FEEDS.map((feed) => [feed, fault]));
const asked = (phone) => [...new Set(phone.requests.splice(0).map(({ feed }) => feed))];

afterEach(() => jest.useRealTimers());

test.each([
  [{}, '04-15 07:00', ['observations']],
  [{ frostOn: true }, '04-15 07:00', ['observations', 'forecast']],
  [{ frostOn: true, roadOn: true }, '11-15 10:00', ['observations']],
  [{ warningPushOn: true, counties: [] }, '04-15 07:00', ['observations']],
  [ALL, '04-15 07:00', FEEDS],
])('with %j on %s a run fetches and stores %j', async (settings, time, feeds) => {
  const phone = new TestPhone(settings);
  expect(await phone.run(time)).toMatchObject({ result: 'ok' });
  expect(asked(phone)).toEqual(feeds);
  expect(phone.stored('cache').map(({ key }) => key[0])).toEqual(feeds);
  expect([...phone.disk.keys()].join()).toContain('selge.history');
});

test('ten favourites take no more requests than one', async () => {
  const [one, ten] = [new TestPhone(ALL), new TestPhone(ALL, {}, TEN_STATIONS)];
  await one.run('04-15 07:00');
  await ten.run('04-15 07:00');
  expect(ten.requests).toEqual(one.requests);
});

test.each([
  [{ forecast: '500' }, 'partial', { failure: 'status', status: 500 }, ['warning 07:00']],
  [{ forecast: 'slow' }, 'partial', { failure: 'timeout' }, ['warning 07:00']],
  [{ forecast: 'html' }, 'partial', { failure: 'malformed' }, ['warning 07:00']],
  [everyFeed('outage'), 'offline', { failure: 'network' }, []],
  [everyFeed('slow'), 'error', { failure: 'timeout' }, []],
])('%j ends within 15 s as "%s"', async (faults, result, forecast, arrived) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const phone = new TestPhone(ALL, { warningLevel: 1, ...faults });
  void phone.run('01-07 07:00');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(phone.stored('workLog')).toMatchObject([{ result }]);
  expect(phone.stored('workLog')[0].note.sources).toContainEqual({
    source: 'forecast',
    ...forecast,
  });
  expect(phone.arrived).toEqual(arrived);
});

test('runs at once, beside changes in the open app, send once and lose nothing', async () => {
  const phone = new TestPhone(ALL, { warningLevel: 1, roadCondition: 'ice' });
  const runs = ['system', 'widget', 'user'].map((trigger) => phone.run('01-07 07:00', trigger));
  await phone.change({ windUnit: 'kmh' });
  phone.app.addFavourite('voru');
  await Promise.all(runs);
  expect(phone.arrived).toEqual(['warning 07:00', 'morning 07:00', 'road 07:00']);
  expect(phone.stored('workLog')).toHaveLength(3);
  expect(phone.stored('settings').windUnit).toBe('kmh');
  expect(phone.stored('favourites')).toHaveLength(2);
  expect(phone.stored('cache')).toHaveLength(5);
});

test('opening the app repeats no recent request, good or failed; "Run now" always asks', async () => {
  const phone = new TestPhone(ALL, { warnings: '429' });
  await phone.run('01-07 07:00');
  asked(phone);
  expect(await phone.run('01-07 07:05', 'app')).toMatchObject({ result: 'partial' });
  expect(asked(phone)).toEqual([]);
  // Also after the clock has been set back.
  await phone.run('01-07 06:58', 'user');
  expect(asked(phone)).toEqual(FEEDS);
  await phone.run('01-07 07:20', 'app');
  expect(asked(phone)).toEqual(FEEDS);
});

test.each([
  [/getItem selge.settings/, 'settings'],
  [/getPresented/, 'alerts'],
])('a failure of %s is logged as an error', async (broken, fault) => {
  const phone = Object.assign(new TestPhone(ALL), { broken });
  await phone.run('01-07 07:00');
  expect(phone.stored('workLog')).toMatchObject([{ result: 'error', note: { fault } }]);
  expect(phone.stored('settings')).toMatchObject(ALL);
});

test('a work log that cannot be read is not overwritten', async () => {
  const phone = new TestPhone({});
  await phone.run('01-07 07:00');
  phone.kill();
  phone.broken = /getItem selge.workLog/;
  await phone.run('01-07 07:30');
  expect(phone.stored('workLog')).toMatchObject([{ ranAt: '2027-01-07T05:00:00.000Z' }]);
});

test('the logs keep the last 200 runs and 500 warnings', async () => {
  const phone = new TestPhone({ warningPushOn: true });
  const entry = await phone.run('01-07 07:00');
  phone.kill();
  const record = (_, key) => ({ kind: 'warning', key: String(key), sentAt: entry.ranAt });
  phone.disk.set('selge.workLog', pack(Array(200).fill(entry)));
  phone.disk.set('selge.notifications', pack(Array.from({ length: 500 }, record)));
  phone.scenario = { warningLevel: 1 };
  const { ranAt } = await phone.run('01-07 07:30');
  expect(phone.stored('workLog')).toMatchObject({ length: 200, 0: { ranAt } });
  expect(phone.stored('notifications')).toMatchObject({ length: 500, 499: { key: '9001' } });
});

test('an unfamiliar road status is noted', async () => {
  const phone = new TestPhone({ roadOn: true });
  phone.edit('road', (rows) => rows.map((row) => ({ ...row, unfamiliarStatus: 'GLAZED' })));
  expect((await phone.run('01-07 07:00')).note.unknownRoadWord).toBe('GLAZED');
});
