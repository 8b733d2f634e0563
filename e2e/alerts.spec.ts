import { expect, test } from './app';
import { notifications, openLog, runNow, runs } from './workLog';

test.describe('with the stand-in for notifications', () => {
  test.use({ build: 'build/sample' });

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
