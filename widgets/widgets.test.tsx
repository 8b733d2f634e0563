// The real widget code of each platform, in an app that has been started without a screen.
import { Platform } from 'react-native';

import { HAZARD_COLOURS, PALETTES } from '@/design/tokens';
import { ABSENT, CHOICES, NOW, PARTIAL, USUAL } from '@/dev/widgetGallery/samples';
import { pack } from '@/storage/format';
import { homeScreen, placeWidgets, seeWidget } from '@/test/widgets';

import { GLYPHS } from './glyphs';
import { KINDS, WIDGETS } from './homeScreen';
import { CANVAS } from './layouts';

const SOURCES = ['observations', 'forecast', 'warnings', 'road'];

let app, device, refresh, headlessTask;

/** A new process on a device that holds `stored`. */
function start(stored) {
  jest.resetModules();
  jest.clearAllTimers();
  device = jest.requireActual('@react-native-async-storage/async-storage');
  device.__INTERNAL_MOCK_STORAGE__ = { ...stored };
  jest
    .spyOn(jest.requireActual('react-native').AppRegistry, 'registerHeadlessTask')
    .mockImplementation((_, provide) => (headlessTask = provide()));
  app = jest.requireActual('@/widgets');
  refresh = jest.fn(app.updateWidgets);
  app.registerWidgets(refresh);
}

const restart = (changes) => start({ ...device.__INTERNAL_MOCK_STORAGE__, ...changes });

async function show(facts, choices = {}) {
  start({
    'selge.settings': pack({ ...CHOICES, nearestRoadId: facts.roadStationId, ...choices }),
    'selge.favourites': pack([{ stationId: facts.station.id }, { stationId: 'voru' }]),
    'selge.cache': pack(
      SOURCES.map((name) => ({ key: [name], updatedAt: NOW, rows: facts[name] })),
    ),
  });
  await app.updateWidgets();
}

async function receive(facts) {
  const { queryClient } = jest.requireActual('@/storage/queryClient');
  for (const name of SOURCES) queryClient.setQueryData([name], facts[name]);
  await app.updateWidgets();
}

const wake = (kind, widgetAction = 'WIDGET_UPDATE', size = CANVAS[kind]) =>
  headlessTask({ widgetName: WIDGETS[kind].name, widgetId: 1, widgetAction, ...size });

/** Lets time pass with no refresh. */
async function waitUntil(time) {
  refresh.mockRejectedValue(new Error('No refresh'));
  jest.setSystemTime(Date.parse(`2027-01-${time}+02:00`));
  if (Platform.OS === 'android') for (const kind of KINDS) await wake(kind);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  Object.assign(homeScreen, { pictures: {}, timelines: {}, handOvers: 0, inExpoGo: false });
  placeWidgets();
});

test('each widget shows its content and opens its screen', async () => {
  await show(USUAL);
  const small = ['Tallinn-Harku', '−3°', 'Feels like −9°', '14:20'];
  const wide = [...small, 'Wind, south-west', '5 m/s, gusts 9', 'Night', '−7…+1°', 'Fri', '−2…+2°'];
  const large = [
    ...wide,
    expect.stringMatching(
      /^Overnight into Friday\. Light snow in places\. South-west\w* wind 4–10 m\/s\.$/,
    ),
    ...'Fri 2° −7° Sat 4° −1° Sun 1° −4° Mon −2° −9°'.split(' '),
    'Glazed ice, level 1',
    'Harju County · until Thu 7 Jan, 21:00',
  ];
  const road = ['Kanama, road', '−4°', 'Ice', 'Air −3°', '14:20'];

  expect(seeWidget('small')).toMatchObject({
    words: small,
    icons: [GLYPHS.snow],
    link: 'selge:///',
  });
  expect(seeWidget('wide')).toMatchObject({ words: wide, link: 'selge:///' });
  expect(seeWidget('large')).toMatchObject({ words: large, link: 'selge:///forecast' });
  expect(seeWidget('road')).toMatchObject({ words: road, link: 'selge:///road' });
  expect(seeWidget('large').colours).toContain(HAZARD_COLOURS[1]);
  expect(seeWidget('road').colours).toContain(HAZARD_COLOURS[2]);
});

test('a screen reader hears whole phrases, and a warning first', async () => {
  await show(USUAL);
  expect(seeWidget('wide').spoken).toBe(
    'Tallinn-Harku, Temperature −3°, Light snow, Feels like −9°. 14:20. ' +
      'Wind, from the south-west, 5 metres per second, gusts 9 metres per second. ' +
      'Overnight into Friday, Light snow, −7…+1°. Friday daytime, Light sleet, −2…+2°.',
  );
  expect(seeWidget('large').spoken).toMatch(/^Glazed ice\. Level.1/);
});

describe.each([
  ['en', 'Tallinn-Harku', 'Kanama, road', 'Out of date', 'Thu 7 Jan, 14:20', 'Open Selge'],
  ['et', 'Tallinn-Harku', 'Kanama, tee', 'Aegunud', 'N, 7. jaan, 14:20', 'Ava Selge'],
  [
    'ru',
    'Таллинн-Харку',
    'Канама, дорога',
    'Данные устарели',
    'чт, 7 янв., 14:20',
    'Откройте Selge',
  ],
])('in %s', (language, station, roadStation, oldMark, dated, invitation) => {
  function expectEveryWidget(theme, [air, surface], age) {
    for (const kind of KINDS) {
      for (const system of ['light', 'dark']) {
        const { words, spoken, ground, colours } = seeWidget(kind, system);
        const palette = PALETTES[theme === 'system' ? system : theme];
        const inks = colours.filter((colour) => !Object.values(HAZARD_COLOURS).includes(colour));

        expect(words.slice(0, 2)).toEqual(
          kind === 'road' ? [roadStation, surface] : [station, air],
        );
        expect(words.filter((text) => [oldMark, dated, '14:20'].includes(text))).toEqual(age);
        expect(words).not.toContain('');
        expect(`${words} ${spoken}`).not.toMatch(/undefined|NaN|−0°|{{|widgets\./);
        if (language === 'ru') expect(`${words} ${spoken}`).not.toMatch(/[a-z]/i);
        expect(spoken).toContain(words[0]);
        expect(spoken).not.toContain('—');
        expect(spoken.includes(oldMark)).toBe(age.includes(oldMark));
        expect([ground, ...inks]).toEqual([palette.ground, palette.ink, palette.muted]);
      }
    }
  }

  test.each(['system', 'light', 'dark'])(
    'every widget draws absent, partial, fresh and old data in the %s theme',
    async (theme) => {
      await show(ABSENT, { language, theme });
      expectEveryWidget(theme, ['—', '—'], []);
      await receive(PARTIAL);
      expectEveryWidget(theme, ['0°', '—'], ['14:20']);
      await receive(USUAL);
      expectEveryWidget(theme, ['−3°', '−4°'], ['14:20']);
      await waitUntil('07T19:00');
      expectEveryWidget(theme, ['−3°', '−4°'], [oldMark, dated]);
    },
  );

  test('a widget added before onboarding invites opening the app', async () => {
    start({ 'selge.settings': pack({ language }) });
    refresh.mockResolvedValue();
    await jest.advanceTimersByTimeAsync(1000);
    for (const kind of KINDS) {
      if (Platform.OS === 'android') await wake(kind, 'WIDGET_ADDED');
      expect(seeWidget(kind)).toMatchObject({
        words: [invitation],
        spoken: invitation,
        link: 'selge:///',
      });
    }
  });
});

test('a missing value is a dash, and an unknown road is not called dry', async () => {
  await show(PARTIAL);
  expect(seeWidget('wide').words.join('|')).toBe(
    'Tallinn-Harku|0°|Feels like —|14:20|Wind|—|Night|—|Fri|—…2°',
  );
  expect(seeWidget('road').words).toEqual(['Kanama, road', '—', 'Condition —', 'Air 0°', '14:20']);
});

test('without the app, data is marked old and what has ended is dropped', async () => {
  const largeAt = async (time) => {
    await waitUntil(time);
    return seeWidget('large').words.join('|');
  };
  await show(USUAL);
  expect(await device.getItem('selge.widgets')).not.toMatch(/ago|today|tomorrow/i);
  restart();

  expect(await largeAt('07T15:50:59')).toContain('−9°|14:20|');
  expect(await largeAt('07T15:51')).toContain('−9°|Out of date|Thu 7 Jan, 14:20|');
  expect(await largeAt('07T20:59')).toContain('Glazed ice');
  expect(await largeAt('07T21:00')).not.toContain('Glazed ice');
  expect(await largeAt('08T05:59')).toContain('|Night|−7…+1°|Fri|−2…+2°|Overnight into Friday.');
  expect(await largeAt('08T06:00')).toContain('|Fri|−2…+2°|Night|−1…+3°|Friday daytime.');

  const twoDaysLater = await largeAt('09T14:32');
  expect(twoDaysLater).toMatch(/Thu 7 Jan, 14:20.*\|Sat\|4°\|−1°\|Sun\|/);
  expect(twoDaysLater).not.toContain('Fri');
  expect(await largeAt('12T00:00')).toMatch(/gusts 9\|No forecast$/);
});

test('a warning shows from its start, the highest level first, and only for the home counties', async () => {
  const [glaze] = USUAL.warnings;
  const wind = { ...glaze, id: 'wind', type: 'Wind', level: 2, validFrom: '2027-01-07T16:00:00Z' };
  await show({ ...USUAL, warnings: [glaze, wind, { ...glaze, area: 'voru', level: 3 }] });
  expect(seeWidget('large').words.at(-2)).toBe('Glazed ice, level 1');
  await waitUntil('07T18:00');
  expect(seeWidget('large').words.at(-2)).toMatch(/wind, level 2$/i);
});

test('a fresh reading from before midnight carries its day, and an old forecast its own mark', async () => {
  const observations = [{ ...USUAL.observations[0], measuredAt: '2027-01-07T21:50:00.000Z' }];
  await show({ ...USUAL, observations });
  await waitUntil('08T00:00');
  const { words } = seeWidget('wide');
  expect(words[3]).toBe('Thu 7 Jan, 23:50');
  expect(words.slice(-2)).toEqual(['Old forecast', 'Thu 7 Jan, 14:31']);
});

test('an update with nothing new does nothing', async () => {
  await show(USUAL);
  device.setItem.mockClear();
  await Promise.all([app.updateWidgets(), app.updateWidgets()]);
  expect(homeScreen.handOvers).toBe(4);
  expect(device.setItem).not.toHaveBeenCalled();
});

test.each(['selge.cache', 'selge.settings', 'selge.favourites'])(
  'the widgets keep their readings when %s cannot be read',
  async (key) => {
    await show(USUAL);
    restart();
    // The query library reports a failed read.
    for (const level of ['error', 'warn'])
      jest.spyOn(console, level).mockImplementationOnce(() => {});
    const read = device.getItem.getMockImplementation();
    device.getItem.mockImplementation((name) =>
      name === key ? Promise.reject(new Error('I/O')) : read(name),
    );
    await app.updateWidgets();
    await waitUntil('07T14:40');
    expect(seeWidget('small').words).toEqual(['Tallinn-Harku', '−3°', 'Feels like −9°', '14:20']);
  },
);

test('a hand-over that fails is tried again at the next update', async () => {
  Object.assign(homeScreen, { sizes: null, timelines: null });
  await show(USUAL);
  expect(await app.widgetNeeds()).toEqual(SOURCES);

  homeScreen.timelines = {};
  placeWidgets();
  await app.updateWidgets();
  expect(seeWidget('small').words).toContain('−3°');
});

test('Expo Go loads no widget library', async () => {
  homeScreen.inExpoGo = true;
  await show(USUAL);
  app.watchForWidgets()();
  expect(await app.widgetNeeds()).toEqual([]);
  expect(homeScreen.handOvers).toBe(0);
});

if (Platform.OS === 'android') {
  test.each([
    [[], []],
    [['road'], ['road']],
    [
      ['small', 'wide'],
      ['observations', 'forecast'],
    ],
    [['large'], ['observations', 'forecast', 'warnings']],
  ])('the widgets %j need %j', async (kinds, sources) => {
    start({});
    placeWidgets(kinds);
    expect(await app.widgetNeeds()).toEqual(sources);
  });

  test('a widget added between runs draws the last snapshot before its refresh ends', async () => {
    placeWidgets([]);
    await show(USUAL);
    restart();
    refresh.mockReturnValue(new Promise(() => {}));
    void wake('road', 'WIDGET_ADDED', { width: 0, height: 0 });
    await jest.advanceTimersByTimeAsync(0);
    expect(seeWidget('road').words).toContain('Ice');
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  test('widgets woken together share a refresh, and resizing or removing starts none', async () => {
    await show(USUAL);
    await wake('small', 'WIDGET_RESIZED');
    await wake('small', 'WIDGET_DELETED');
    expect(refresh).not.toHaveBeenCalled();
    for (const kind of KINDS) await wake(kind);
    expect(refresh).toHaveBeenCalledTimes(1);
    jest.advanceTimersByTime(30 * 60_000);
    await wake('small');
    expect(refresh).toHaveBeenCalledTimes(2);
  });

  test.each(['{"vers', pack(null), pack({ invitation: '', content: { weather: {} } })])(
    'the damaged snapshot %s invites opening the app until a refresh replaces it',
    async (text) => {
      await show(USUAL, { language: 'et' });
      restart({ 'selge.widgets': text });
      await wake('small', 'WIDGET_RESIZED');
      expect(seeWidget('small').words).toEqual(['Ava Selge']);
      await wake('small');
      expect(seeWidget('small').words).toContain('Tajutav −9°');
    },
  );
} else {
  test('every source is needed, as iOS does not tell which widgets are placed', async () => {
    start({});
    expect(await app.widgetNeeds()).toEqual(SOURCES);
  });

  test.each([USUAL, PARTIAL, ABSENT])(
    'timeline %# holds only what UserDefaults can store',
    async (facts) => {
      const isStorable = (value) =>
        typeof value === 'string' ||
        Number.isFinite(value) ||
        (value instanceof Object && Object.values(value).every(isStorable));
      await show(facts);
      expect(Object.values(homeScreen.timelines).map(isStorable)).toEqual([true, true, true, true]);
    },
  );

  test.each([{}, { drawing: {} }])('the entry %j invites opening the app', async (props) => {
    await show(USUAL);
    homeScreen.timelines.SelgeSmall.entries = [{ timestamp: NOW, props }];
    expect(seeWidget('small').words).toEqual(['Open Selge']);
  });

  test('iOS 16 gets a ground of its own, and StandBy white ink in any theme', async () => {
    await show(USUAL, { theme: 'light' });
    expect(seeWidget('small', 'dark', { showsContainerBackground: true }).ground).toBe('#ffffff');
    const standBy = { showsContainerBackground: false, widgetContentMargins: {} };
    expect(seeWidget('small', 'dark', standBy).colours[0]).toBe('#ffffff');
  });
}
