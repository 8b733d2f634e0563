import { at, TestPhone } from '@/test/headless';

describe('a warning', () => {
  const on = { warningPushOn: true };

  test('comes once, though it is dismissed and the app restarts between three runs', async () => {
    const phone = new TestPhone(on, { warningLevel: 2 });
    for (const time of ['01-07 14:00', '01-07 14:30', '01-07 15:00']) {
      await phone.run(time);
      phone.notifications.shown.clear();
      phone.kill();
    }
    expect(phone.texts).toEqual([
      expect.stringMatching(
        /^Wind: Harju County\nLevel 2, dangerous\nThu 7 Jan, 13:00 – Fri 8 Jan, 01:00\n.*26/,
      ),
    ]);
    expect(phone.stored('notifications')).toMatchObject([
      { kind: 'warning', key: '9001', sentAt: '2027-01-07T12:00:00.000Z' },
    ]);
  });

  test.each([
    [
      [1, 2, 2, 1, 2],
      ['warning 10:00', 'warning 11:00'],
    ],
    [
      [2, 1, 2, 3, 3],
      ['warning 10:00', 'warning 13:00'],
    ],
    [
      [1, 3, 2, 3],
      ['warning 10:00', 'warning 11:00'],
    ],
  ])('at levels %j comes at first sight and at a new height', async (levels, expected) => {
    const phone = new TestPhone(on);
    for (const [hour, warningLevel] of levels.entries()) {
      phone.scenario = { warningLevel };
      await phone.run(`01-07 1${hour}:00`);
    }
    expect(phone.arrived).toEqual(expected);
    expect(phone.texts[1]).toMatch(/^Wind, level raised: Harju County/);
  });

  test.each([
    [{ warningCounty: 'tartu' }, {}, 0],
    [{ warningCounty: 'peipsi' }, {}, 0],
    [{ warningCounty: 'peipsi' }, { seaWarnings: true, counties: [] }, 1],
    [{ warningInHours: 20 }, {}, 1],
    [{ warningInHours: -12 }, {}, 0],
    [{ warningStage: 'advance' }, {}, 1],
    [{}, { warningPushOn: false }, 0],
  ])('with %j and the settings %j gives %i', async (scenario, settings, count) => {
    const phone = new TestPhone({ ...on, ...settings }, { warningLevel: 1, ...scenario });
    await phone.run('01-07 14:00');
    expect(phone.arrived).toHaveLength(count);
  });

  test('that begins as an advance notice comes when it is issued', async () => {
    const phone = new TestPhone(on, {
      warningLevel: 1,
      warningInHours: 9,
      warningStage: 'advance',
    });
    await phone.run('01-07 14:00');
    phone.scenario.warningStage = 'issued';
    await phone.run('01-07 14:30');
    expect(phone.arrived).toEqual(['warning 14:30']);
  });

  test('over two counties and two levels comes once, at the higher', async () => {
    const phone = new TestPhone({ ...on, counties: ['harju', 'saare'] }, { warningLevel: 1 });
    phone.edit('warnings', ([row]) => [
      row,
      { ...row, level: 2 },
      { ...row, level: 2, area: 'saare' },
    ]);
    await phone.run('01-07 14:00');
    expect(phone.texts).toEqual([
      expect.stringMatching(/^Wind: Harju County, Saare County\nLevel 2/),
    ]);
  });
});

describe('the summary', () => {
  const on = { morningOn: true, morningTime: '07:00' };

  /** After a run at 23:00 on a day that has had its summary. */
  async function atBedtime() {
    const phone = new TestPhone(on);
    await phone.run('01-06 07:00');
    phone.notifications.arrivals.length = 0;
    await phone.run('01-06 23:00');
    return phone;
  }

  test('comes with the first run after its time, which cancels the booking', async () => {
    const phone = await atBedtime();
    for (const time of ['01-07 07:10', '01-07 07:40']) await phone.run(time);
    expect(phone.arrived).toEqual(['morning 07:10']);
    expect(phone.texts[0]).toMatch(
      /^Weather in Estonia, Thu 7 Jan\nDaytime\. .*Temperature.* Up to \S+° in Harku\.\nNo active warnings for your counties\.\nForecast received Wed 6 Jan at 23:00\.$/,
    );
  });

  test('gives no all-clear on a morning when a warning has an unknown area', async () => {
    const phone = new TestPhone(on, { warningLevel: 1, warningCounty: 'voru' });
    const working = phone.fetch.bind(phone);
    phone.fetch = async (url) =>
      new Response((await (await working(url)).text()).replaceAll('"87"', '"87,784"'));
    await phone.run('01-07 07:05');
    phone.fetch = working;
    await phone.run('01-08 07:05');
    expect(phone.texts.map((text) => text.match(/.*warnings.*/g))).toEqual([
      ['Some warnings could not be read. They may apply to your area.'],
      ['No active warnings for your counties.'],
    ]);
  });

  test('comes as booked when no run is in time, dated and with no all-clear', async () => {
    const phone = await atBedtime();
    phone.kill();
    phone.waitUntil(at('01-07 08:00'));
    phone.notifications.shown.clear();
    await phone.run('01-07 14:00');
    expect(phone.arrived).toEqual(['morning 07:30']);
    expect(phone.texts[0]).toMatch(
      /Thu 7 Jan\nDaytime.*\nOpen Selge for the latest warnings\.\nForecast received Wed 6 Jan at 23:00\.$/,
    );
  });

  test('describes only what is ahead when it is late', async () => {
    const phone = new TestPhone(on);
    await phone.run('01-07 19:00');
    expect(phone.texts[0]).toMatch(/Fri 8 Jan\nOvernight into Friday\. .*\nDaytime\. /);
  });

  test('lists the warnings first', async () => {
    const phone = new TestPhone(on, { warningLevel: 1 });
    await phone.run('01-07 07:00');
    expect(phone.texts[0]).toMatch(
      /Jan\nWind, level 1 warning: Harju County\. Thu 7 Jan, 06:00–18:00\./,
    );
    expect(phone.texts[0]).not.toContain('No active');
  });

  test('gives no all-clear when the check fails, however recent the last good one', async () => {
    const phone = new TestPhone(on);
    await phone.run('01-07 06:55');
    phone.scenario = { warnings: '500' };
    await phone.run('01-07 07:00');
    expect(phone.texts[0]).toContain('Warnings could not be checked.');
    expect(phone.texts[0]).not.toContain('No active');
  });

  test.each([
    ['23:45', '01-06 22:00', '01-07 01:00', 'morning 00:15'],
    ['07:00', '03-27 23:00', '03-28 09:00', 'morning 07:30'],
    ['07:00', '10-30 23:00', '10-31 09:00', 'morning 07:30'],
  ])(
    'set for %s and booked on %s keeps to the wall clock',
    async (morningTime, booked, later, expected) => {
      const phone = new TestPhone({ ...on, morningTime });
      await phone.run(booked);
      phone.notifications.arrivals.length = 0;
      await phone.run(later);
      expect(phone.arrived).toEqual([expected]);
    },
  );
});

describe('frost', () => {
  const on = { frostOn: true };

  test.each([
    ['05-15 18:00', 0, 1],
    ['05-15 17:59', -1, 0],
    ['05-15 18:30', 1, 0],
    ['03-31 23:59', -1, 0],
    ['04-01 18:30', -1, 1],
    ['10-31 23:59', -1, 1],
    ['11-01 18:30', -1, 0],
  ])('on %s with a minimum of %i° gives %i', async (time, nightMinC, count) => {
    const phone = new TestPhone(on, { nightMinC });
    await phone.run(time);
    await phone.run(time);
    expect(phone.arrived).toHaveLength(count);
  });

  test.each([
    [3, -1, 1],
    [-1, 3, 0],
  ])(
    'with %i° under 15 May and %i° under 16 May gives %i on the 15th',
    async (past, coming, count) => {
      const phone = new TestPhone(on);
      phone.edit('forecast', ([day]) => [
        { ...day, regions: [], date: '2027-05-15', nightMinC: past },
        { ...day, regions: [], date: '2027-05-16', nightMinC: coming },
      ]);
      await phone.run('05-15 18:30');
      expect(phone.arrived).toHaveLength(count);
    },
  );

  test.each([
    [-1, 4, 'down to +4° in Tartu; the lowest in Estonia is −1°.'],
    [-1, undefined, 'down to −1° in parts of Estonia.'],
    [undefined, -0.4, 'down to 0° in Tartu.'],
    [1, 0, 'down to 0° in Tartu.'],
    [-1, 5, undefined],
    [undefined, undefined, undefined],
  ])(
    'with %s° for the nation and %s° for the nearest place says "%s"',
    async (nightMinC, tempMinC, text) => {
      const phone = new TestPhone(on, {}, ['voru']);
      const regions = [
        { place: 'Harku', period: 'night', tempMinC: -9 },
        { place: 'Tartu', period: 'night', tempMinC },
      ];
      phone.edit('forecast', (days) => days.map((day) => ({ ...day, nightMinC, regions })));
      await phone.run('05-15 18:30');
      expect(phone.texts).toEqual(
        text ? [`Frost tonight\nOvernight into Sunday, ${text}\nForecast received at 18:30.`] : [],
      );
    },
  );

  test('that is no longer forecast loses its booking', async () => {
    const phone = new TestPhone(on, { nightMinC: -1 });
    await phone.run('05-15 13:00');
    expect(phone.notifications.booked.size).toBe(1);
    phone.scenario = { nightMinC: 2 };
    await phone.run('05-15 16:00');
    phone.waitUntil(at('05-15 23:00'));
    expect(phone.arrived).toEqual([]);
  });
});

test.each([
  ['07:00', 'ice', 59, 1],
  ['07:00', 'ice', 60, 0],
  ['06:00', 'slippery', 5, 1],
  ['08:59', 'ice', 5, 1],
  ['05:59', 'ice', 5, 0],
  ['09:00', 'ice', 5, 0],
  ['07:00', 'snow', 5, 0],
  ['07:00', 'unknown', 5, 0],
])(
  'the road at %s, %s and %i min old, gives %i',
  async (clock, roadCondition, ageMinutes, count) => {
    const phone = new TestPhone({ roadOn: true }, { roadCondition, ageMinutes });
    await phone.run(`01-07 ${clock}`);
    await phone.run(`01-07 ${clock}`);
    expect(phone.arrived).toHaveLength(count);
  },
);

describe('bad air', () => {
  test('comes at most once in six hours', async () => {
    const phone = new TestPhone({ airOn: true, nearestAirId: '5' }, { pm25: 24.9 });
    await phone.run('01-07 09:00');
    phone.scenario = { pm25: 25 };
    for (const clock of ['10:10', '13:00', '16:09', '16:10']) await phone.run(`01-07 ${clock}`);
    expect(phone.arrived).toEqual(['air 10:10', 'air 16:10']);
    expect(phone.texts[0]).toMatch(
      /^Poor air quality: Liivalaia\nFine particles: 25 µg\/m³\.\n.+\nMeasured at 10:00\.$/,
    );
  });

  test('is not told from an old value beside a new, clean one', async () => {
    const phone = new TestPhone({ airOn: true }, { pm25: 30 });
    const pm25 = new Date(at('01-07 07:00')).toISOString();
    phone.edit('air', ([row]) => [{ ...row, times: { ...row.times, pm25 } }]);
    await phone.run('01-07 10:30');
    expect(phone.arrived).toEqual([]);
  });
});

test.each([
  ['05-14 17:30', '05-15 14:00', []],
  ['05-14 19:30', '05-15 16:00', ['frost 18:30', 'air 18:30']],
])(
  'with the sources down, a forecast of %s and air of %s give %j',
  async (forecastAt, airAt, expected) => {
    const phone = new TestPhone({ frostOn: true, airOn: true }, { nightMinC: -1, pm25: 40 });
    phone.notifications.granted = false;
    await phone.run(forecastAt);
    phone.scenario.forecast = 'outage';
    await phone.run(airAt);
    phone.scenario.air = 'outage';
    phone.notifications.granted = true;
    phone.kill();
    await phone.run('05-15 18:30');
    expect(phone.arrived).toEqual(expected);
  },
);

test.each([
  ['et', [/^Tugev tuul: Harju/, /^Ilm Eestis.*km\/h/s, /Harkus −1°/, /^Tee on jäine/, /väga halb/]],
  [
    'ru',
    [
      /^Сильный ветер: Харьюмаа.*эстонском/s,
      /^Погода.*км\/ч/s,
      /в Харку до −1°/,
      /гололедица: [А-Я]/,
      /мкг/,
    ],
  ],
])('all five are worded in %s, in the chosen units', async (language, patterns) => {
  const all = { warningPushOn: true, morningOn: true, frostOn: true, roadOn: true, airOn: true };
  const phone = new TestPhone(
    { ...all, language, windUnit: 'kmh' },
    { warningLevel: 1, nightMinC: -1, roadCondition: 'ice', pm25: 60 },
  );
  await phone.run('04-15 07:00');
  await phone.run('04-15 18:00');
  expect(phone.texts).toEqual(expect.arrayContaining(patterns.map(expect.stringMatching)));
  expect(phone.texts.join()).not.toMatch(/{{|undefined|NaN|alerts\./);
});

test.each([
  [5, ['road 07:05', 'air 07:05']],
  [3 * 1440, []],
])('ice and poor air stamped %d minutes ahead give %j', async (minutes, expected) => {
  const scenario = { roadCondition: 'ice', pm25: 60, ageMinutes: -minutes };
  const phone = new TestPhone({ roadOn: true, airOn: true }, scenario);
  await phone.run('01-07 07:05');
  expect(phone.arrived).toEqual(expected);
});
