import { feedAt } from '@/dev/standIn';
import { FAULTS } from '@/dev/standIn/scenario';
import { sources } from '@/sources';
import { at, TestPhone } from '@/test/headless';
import { sampleFetch } from '@/test/sampleFetch';
import { askAll, launch, queriesOf } from '@/test/visit';

const NAMES = [...Object.keys(sources), 'wording'];

const FAILURES = {
  outage: { kind: 'network' },
  slow: { kind: 'timeout' },
  404: { kind: 'status', status: 404 },
  429: { kind: 'status', status: 429 },
  500: { kind: 'status', status: 500 },
  oversized: { kind: 'oversized' },
};

const goodReplies = {};

function spoil(phone, name, fault) {
  const reply = (url, faults) => sampleFetch(() => ({ warningLevel: 2, ...faults }))(url);
  // The agency's wording is the forecast feed in another language.
  phone.fetch = (url) =>
    (url.endsWith('lang=rus') ? 'wording' : feedAt(url)) === name
      ? reply(url, { [feedAt(url)]: fault })
      : (goodReplies[url] ??= reply(url));
}

/** Each source's data and its time. The archive notes a failed attempt too, so it has no time. */
function holdings(app) {
  const held = Object.entries(queriesOf(app)).map(([name, { queryKey }]) => {
    const { data, dataUpdatedAt } = app.queryClient.getQueryState(queryKey);
    return [name, name === 'archive' ? data[0].temperatures : { data, dataUpdatedAt }];
  });
  return Object.fromEntries(held);
}

const earlier = {};

// All went well, at an hour when yesterday's archive was not yet out.
beforeAll(async () => {
  const phone = new TestPhone({}, { warningSet: 'storm' }, ['parnu']);
  phone.now = at('01-07 02:30');
  await launch(phone);
  expect(await askAll(phone)).toEqual({});
  Object.assign(earlier, { disk: phone.disk, held: holdings(phone.app) });
  jest.setSystemTime(at('01-07 14:30'));
});

describe.each(NAMES)('%s', (name) => {
  test.each(FAULTS)('%s: it alone fails, and keeps its data over a restart', async (fault) => {
    const phone = new TestPhone();
    Object.assign(phone, { disk: new Map(earlier.disk), now: Date.now() });
    const app = await launch(phone);
    spoil(phone, name, fault);

    const errors = await askAll(phone);
    expect(errors).toEqual({ [name]: expect.any(app.FeedError) });
    expect({ ...errors[name] }).toMatchObject(FAILURES[fault] ?? { kind: 'malformed' });
    expect(errors[name].message).toMatch(/^.{10,100}$/);

    const held = holdings(app);
    for (const each of NAMES) {
      if (each === name) expect(held[each]).toEqual(earlier.held[each]);
      else expect(held[each]).not.toEqual(earlier.held[each]);
    }
    expect(holdings(await launch(phone))).toEqual(held);
  });
});
