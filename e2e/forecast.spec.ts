import { expect, test } from './app';

const dayTabs = (app) => app.role('tablist', 'Forecast').getByRole('tab');

test('each day has its night, then its day', async ({ app, page }) => {
  await app.open('/forecast');
  await expect(dayTabs(app)).toHaveText(['Tomorrow', 'Sat 9', 'Sun 10', 'Mon 11']);
  await expect(app.text(/no wind figures/)).toHaveCount(0);
  await app.role('tab', 'Sun 10').click();
  await expect(app.text(/no wind figures/)).toHaveCount(2);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Overnight into Sunday',
    'Daytime',
  ]);
});

test("Thursday's forecast, read offline, loses each day as it passes", async ({ app }) => {
  await app.open('/forecast', { now: '2027-01-07T11:00:00+02:00' });
  await expect(dayTabs(app)).toHaveText(['Today', 'Tomorrow', 'Sat 9', 'Sun 10']);
  await app.restartOffline('2027-01-08T07:00:00+02:00');
  await expect(dayTabs(app)).toHaveText(['Today', 'Tomorrow', 'Sun 10']);
  await expect(app.role('heading', 'Overnight into Friday')).toBeVisible();
  await expect(app.text(/Received Thu 7\sJan, 11:00/)).toBeVisible();

  await app.restartOffline('2027-01-11T07:00:00+02:00');
  await expect(app.text('The saved forecast has run out.')).toBeVisible();
});

test('the time of receipt moves only when the forecast changes', async ({ app, page }) => {
  await app.open('/forecast');
  await expect(app.text(/Received 14:32/)).toBeVisible();
  await page.clock.fastForward('05:00');
  await app.press('Refresh');
  await expect
    .poll(async () => JSON.stringify(await app.stored('cache')))
    .toContain('"fetchedAt":"2027-01-07T12:37');
  await expect(app.text(/Received 14:32/)).toBeVisible();
  app.scenario = { nightMinC: -20 };
  await app.press('Refresh');
  await expect(app.text(/Received 14:37/)).toBeVisible();
});

test('an unknown phenomenon loses only its own sentence', async ({ app, page }) => {
  app.scenario = { phenomenon: '<b>Sandstorm</b>', nightMinC: -1 };
  await app.open('/forecast');
  await expect(page.getByTestId('night-paragraph')).toHaveText(
    /^Temperature −1…\+3°\. Inland, .* wind/,
  );
});
