import { expect, test } from './app';

const runs = (app) => app.role('listitem');
const notifications = (app) => app.role('log').getByRole('article');

/** Opens the work log in calm weather, and waits for the run that opening the app starts. */
async function openLog(app, settings, now) {
  app.scenario = { nightMinC: 8 };
  await app.open('/settings/work-log', { settings: { counties: ['harju'], ...settings }, now });
  await expect(runs(app)).toHaveCount(1);
}

async function runNow(app, scenario) {
  const before = await runs(app).count();
  app.scenario = scenario;
  await app.press('Run now');
  await expect(runs(app)).toHaveCount(before + 1);
}

test.describe('with the stand-in for notifications', () => {
  test.use({ build: 'build/sample' });

  test('8. a new warning notifies once, and the notification opens Warnings', async ({
    app,
    page,
  }) => {
    await openLog(app, { warningPushOn: true });
    await runNow(app, { warningLevel: 1 });
    await expect(notifications(app)).toHaveText([/^Wind: Harju County/]);
    await runNow(app, { warningLevel: 1 });
    await expect(notifications(app)).toHaveCount(1);
    await expect(app.text('Sent: warning.')).toHaveCount(1);

    await app.press(/^Wind: Harju County/);
    await expect(page).toHaveURL(/\/warnings$/);
  });

  for (const [name, settings, now, scenario, expected] of [
    [
      '9. frost on 15 May',
      { frostOn: true },
      '2027-05-15T18:30+03:00',
      { nightMinC: -1 },
      [/^Frost tonight.*−1° in Harku/s],
    ],
    ['9. frost on 15 November', { frostOn: true }, '2027-11-15T18:30+02:00', { nightMinC: -1 }, []],
    [
      '10. ice at 07:00',
      { roadOn: true },
      '2027-01-07T07:00+02:00',
      { roadCondition: 'ice' },
      [/^Ice on the road/],
    ],
    ['10. ice at 10:00', { roadOn: true }, '2027-01-07T10:00+02:00', { roadCondition: 'ice' }, []],
  ]) {
    test(`${name} sends ${expected.length}`, async ({ app }) => {
      await openLog(app, settings, now);
      await runNow(app, scenario);
      await expect(notifications(app)).toHaveText(expected);
    });
  }

  test('a booked summary appears at its time, and stays dismissed', async ({ app, page }) => {
    await openLog(app, { morningOn: true }, '2027-01-07T06:00+02:00');
    await expect(app.text('Scheduled: morning summary (07:30).')).toBeVisible();
    await page.clock.setSystemTime('2027-01-07T07:30+02:00');
    await expect(notifications(app)).toHaveText([/Open Selge for the latest warnings/]);
    await app.press('Dismiss');
    await page.reload();
    await expect(runs(app)).toHaveCount(2);
    await expect(notifications(app)).toHaveCount(0);
  });
});

test('the release web build records nothing as sent, and says why', async ({ app }) => {
  await openLog(app, { warningPushOn: true });
  await runNow(app, { warningLevel: 1 });
  await expect(runs(app).first()).toContainText('notifications are not allowed: warning');
  expect(await app.stored('notifications')).toBeUndefined();
  await app.go('/settings');
  await expect(app.text('Notifications arrive only in the phone app.')).toBeVisible();
});

test('the work log names a failure, follows the language and can be cleared', async ({ app }) => {
  await openLog(app, { warningPushOn: true });
  await runNow(app, { warnings: '500' });
  await expect(runs(app).first()).toHaveText(
    /started by youPartial.*warnings \(server error 500\)/,
  );
  await app.press('Clear');
  await expect(app.text('The log is empty.')).toBeVisible();
  await app.press('Undo', 'Back');
  await app.choose('Language', 'Eesti');
  await app.press('Töölogi');
  await expect(runs(app)).toHaveText([/Osaliselt.*serveri viga 500/, /Korras/]);
});
