import { at, TestPhone } from '@/test/headless';

const warned = () => new TestPhone({ warningPushOn: true }, { warningLevel: 1 });

/** With the summary booked for 07:30. */
async function booked() {
  const phone = new TestPhone({ morningOn: true, warningPushOn: true });
  await phone.run('01-07 01:00');
  return phone;
}

test.each([
  ['permission', (system, blocked) => (system.granted = !blocked)],
  ['channel', (system, blocked) => (system.muted = new Set(blocked ? ['warning'] : []))],
])(
  'without its %s nothing counts as sent, and a warning comes once it is allowed',
  async (_, block) => {
    const phone = warned();
    block(phone.notifications, true);
    expect(await phone.run('01-07 14:00')).toMatchObject({
      result: 'ok',
      note: { alerts: [{ kind: 'warning', outcome: 'blocked' }] },
    });
    expect(phone.stored('notifications')).toBeUndefined();

    block(phone.notifications, false);
    await phone.run('01-07 14:30');
    await phone.run('01-07 15:00');
    expect(phone.arrived).toEqual(['warning 14:30']);
  },
);

test('clearing the work log sends nothing again', async () => {
  const phone = warned();
  await phone.run('01-07 14:00');
  phone.app.clearWorkLog();
  phone.notifications.shown.clear();
  phone.kill();
  await phone.run('01-07 14:30');
  expect(phone.arrived).toEqual(['warning 14:00']);
  expect(phone.stored('workLog')).toHaveLength(1);
});

test.each([
  [/getItem selge.notifications/, 'unrecorded'],
  [/setItem selge.notifications/, 'unrecorded'],
  [/^schedule/, 'refused'],
])('while %s fails the alert waits, and the run says so', async (broken, outcome) => {
  const phone = warned();
  for (const [minute, fails] of [true, true, false, true, false].entries()) {
    phone.broken = fails ? broken : undefined;
    await phone.run(`01-07 14:0${minute}`);
    phone.notifications.shown.clear();
    phone.kill();
  }
  expect(phone.arrived).toEqual(['warning 14:02']);
  expect(phone.stored('workLog').at(-1)).toMatchObject({
    result: 'error',
    note: { alerts: [{ outcome }] },
  });
});

test('a summary that cannot be recorded is left to its booking', async () => {
  const phone = await booked();
  phone.broken = /setItem/;
  await phone.run('01-07 07:10');
  phone.broken = undefined;
  phone.waitUntil(at('01-07 07:35'));
  phone.notifications.shown.clear();
  await phone.run('01-07 07:40');
  expect(phone.arrived).toEqual(['morning 07:30']);
});

test('a damaged log is rebuilt from what the system shows', async () => {
  const phone = new TestPhone({ warningPushOn: true, morningOn: true }, { warningLevel: 2 });
  await phone.run('01-07 07:00');
  phone.kill();
  phone.disk.set('selge.notifications', '{"version":1,"da');
  await phone.run('01-07 07:30');
  phone.notifications.shown.clear();
  await phone.run('01-07 08:00');
  phone.scenario.warningLevel = 3;
  await phone.run('01-07 08:30');
  expect(phone.arrived).toEqual(['warning 07:00', 'morning 07:00', 'warning 08:30']);
});

test.each(['07:20', '08:00'])(
  'a run killed at any step, then one at %s, send everything once',
  async (next) => {
    let calls = 0;
    for (let killed = true; killed; calls++) {
      const phone = await booked();
      phone.kill();
      phone.scenario = { warningLevel: 1 };
      phone.waitUntil(at('01-07 07:10'));
      killed = await phone.killAfter(calls, (app) => app.refresh('system'));
      await phone.run(`01-07 ${next}`);
      phone.waitUntil(at('01-07 23:00'));
      const kinds = phone.notifications.arrivals.map(({ kind }) => kind).sort();
      expect([calls, ...kinds]).toEqual([calls, 'morning', 'warning']);
    }
    expect(calls).toBeGreaterThan(25);
  },
);

test('a cancellation killed at any step is not later taken for a delivery', async () => {
  for (let calls = 0, killed = true; killed; calls++) {
    const phone = await booked();
    phone.app.changeSettings({ morningOn: false });
    killed = await phone.killAfter(calls, (app) => app.rebook());
    phone.waitUntil(at('01-07 08:00'));
    await phone.change({ morningOn: true });
    await phone.run('01-07 08:00');
    expect([calls, phone.arrived.length]).toEqual([calls, 1]);
  }
});

test.each([
  ['still holds after its time', (phone) => (phone.now = at('01-07 08:00')), 'morning 08:00'],
  ['has lost', (phone) => phone.notifications.booked.clear(), 'morning 07:30'],
])('a booking that the system %s is made good', async (_, mishap, expected) => {
  const phone = await booked();
  mishap(phone);
  await phone.app.refresh('system');
  await phone.run('01-07 09:00');
  expect(phone.arrived).toEqual([expected]);
});

test('a change of settings moves, rewords or cancels the booking, with no request', async () => {
  const phone = await booked();
  phone.requests.length = 0;
  await phone.change({ morningOn: false });
  expect(phone.notifications.booked.size).toBe(0);
  await phone.change({ morningOn: true });
  await phone.change({ morningTime: '06:15' });
  await phone.change({ language: 'et' });
  phone.waitUntil(at('01-07 12:00'));
  expect(phone.arrived).toEqual(['morning 06:45']);
  expect(phone.texts[0]).toMatch(/^Ilm Eestis/);
  expect(phone.notifications.channelNames.get('frost')).toBe('Öökülm');
  expect(phone.requests).toEqual([]);
});

test('a time moved into the past cancels the booking, and the next run sends the summary', async () => {
  const phone = await booked();
  phone.waitUntil(at('01-07 06:00'));
  await phone.change({ morningTime: '05:00' });
  await phone.run('01-07 08:00');
  expect(phone.arrived).toEqual(['morning 08:00']);
});

test('a blocked summary is noted once, with its bookings', async () => {
  const phone = new TestPhone({ morningOn: true });
  phone.notifications.granted = false;
  const { note } = await phone.run('01-07 07:10');
  expect(note.alerts).toEqual([{ kind: 'morning', outcome: 'blocked' }]);
});

test('on a day with no run, the booked alerts still arrive', async () => {
  const phone = new TestPhone({ morningOn: true, frostOn: true }, { nightMinC: -1 });
  await phone.run('05-15 02:00');
  phone.kill();
  phone.waitUntil(at('05-15 23:59'));
  expect(phone.arrived).toEqual(['morning 07:30', 'frost 20:00']);
});
