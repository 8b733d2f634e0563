import { setTextScale } from '@/dev/browser';

import { expect, test } from './app';
import { expectAccessible, expectSound } from './layout';

const dayTabs = (app) => app.role('tablist', 'Forecast').getByRole('tab');

test('each day has its night, then its day', async ({ app, page }) => {
  await app.open('/forecast');
  await expect(dayTabs(app)).toHaveText(['Tomorrow', 'Sat 9', 'Sun 10', 'Mon 11']);
  await app.role('tab', 'Sun 10').click();
  await expect(page.getByTestId('day-paragraph')).toHaveText(/wind \d+–\d+\sm\/s, gusts up to/);
  await expect(page.getByRole('heading', { level: 2 })).toContainText([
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
  await expect(page.getByTestId('night-paragraph')).toHaveText(/^Temperature −1…\+3°\. .* wind/);
});

test('prose that cannot be read falls back to the structured fields', async ({ app, page }) => {
  app.scenario = { forecastText: 'Lorem ipsum 40-50 dolor sit amet.' };
  await app.open('/forecast');
  await expect(page.getByTestId('night-paragraph')).toHaveText(/Temperature .* Inland, .* wind/);
  await app.role('tab', 'Sun 10').click();
  await expect(app.text(/no wind figures/)).toHaveCount(2);
});

test("the agency's English wording unfolds with no request, and follows the day", async ({
  app,
  page,
}) => {
  const headings = page.getByTestId('agency-wording').getByRole('heading');
  await app.open('/forecast');
  await app.press("Agency's own wording");
  await expect(headings).toHaveText([
    'Overnight into Friday',
    'Daytime',
    'Lake Peipsi overnight',
    'Lake Peipsi by day',
    'At sea',
  ]);
  await app.role('tab', 'Sun 10').click();
  await expect(headings).toHaveText(['Overnight into Sunday', 'Daytime']);
  await app.press("Agency's own wording");
  await expect(headings).toHaveCount(0);
  expect(app.asked('forecast')).toBe(1);
});

test('the Estonian wording is fetched when unfolded, and then kept for offline', async ({
  app,
}) => {
  await app.open('/forecast', { settings: { language: 'et' } });
  await expect(app.role('button', 'Agentuuri sõnastuses')).toBeVisible();
  expect(app.asked('forecast')).toBe(1);
  await app.press('Agentuuri sõnastuses');
  await expect(app.text(/^Soome laht\. Puhub/)).toBeVisible();
  expect(app.requests.filter((url) => url.endsWith('forecast.php'))).toHaveLength(1);

  await app.expectCached('wording');
  await app.restartOffline('2027-01-07T20:00:00+02:00');
  await app.press('Agentuuri sõnastuses');
  await expect(app.text(/^Soome laht\. Puhub/)).toBeVisible();
  await expect(app.text(/^Salvestatud tekst · .*14:3\d/)).toBeVisible();
});

test('while the Russian wording fails, the English one stands in and says so', async ({
  app,
  page,
}) => {
  const wording = page.getByTestId('agency-wording');
  await app.open('/forecast', { settings: { language: 'ru' } });
  await app.expectCached('forecast');
  app.scenario = { forecast: 'slow' };
  await app.press('Текст агентства');
  await expect(wording).toHaveText('Загрузка…');
  await expect.poll(() => app.asked('forecast')).toBe(2);
  await page.clock.fastForward(11_000);
  await expect(wording).toContainText('Не удалось загрузить текст агентства');
  await expect(app.role('heading', 'На море · на английском')).toBeVisible();
  await expect(app.text(/^Gulf of Finland/)).toHaveAttribute('lang', 'en');

  app.scenario = {};
  await wording.getByRole('button').click();
  await expect(app.text(/^Финский залив/)).toBeVisible();
  await expect(wording).not.toContainText('на английском');
});

test('offline, a wording that was never fetched says why it is in English', async ({ app }) => {
  await app.open('/forecast', { settings: { language: 'et' } });
  await app.restartOffline();
  await app.press('Agentuuri sõnastuses');
  await expect(app.text(/on vaja internetti/)).toBeVisible();
  await expect(app.role('heading', 'Päeval · inglise keeles')).toBeVisible();
});

test('the unfolded wording fits 320 px at 200% text', { tag: '@layout' }, async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 9000 });
  await setTextScale(page, 2);
  await app.open('/forecast', { settings: { language: 'ru', windUnit: 'kmh' } });
  await app.press('Текст агентства');
  await expect(app.role('heading', 'На море')).toBeVisible();
  await expectSound(page, 'wording');
  await expectAccessible(page, 'wording');
});
