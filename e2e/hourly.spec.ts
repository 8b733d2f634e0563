import { setTextScale } from '@/dev/browser';

import { expect, test } from './app';
import { expectSound } from './layout';

const hoursOf = (app) => app.role('group', /^(tomorrow )?\d\d:00, /);

const middles = (locator) =>
  locator.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect()).map(({ x, width }) => x + width / 2),
  );

test('the chart stands over the columns, and buttons reach every hour', async ({ app, page }) => {
  await app.open('/forecast');
  const hours = hoursOf(app);
  await expect(hours).toHaveCount(24);
  const dots = await middles(app.role('img', /^Temperature chart: /).locator('circle'));
  expect(dots).toEqual((await middles(hours)).map((x) => expect.closeTo(x, 0)));

  await app.role('link', 'CC BY 4.0').scrollIntoViewIfNeeded();
  await expect(app.role('button', 'Earlier hours')).toBeDisabled();
  for (const last of [9, 14, 19, 23]) {
    await app.press('Later hours');
    await expect(hours.nth(last)).toBeInViewport({ ratio: 0.95 });
  }
  await expect(app.role('button', 'Later hours')).toBeDisabled();
  await expect(app.role('img', /^Temperature chart/).getByText('0°')).toBeInViewport();
  for (const label of ['Tomorrow', 'Wind, m/s', 'Precipitation, mm']) {
    await expect(page.getByTestId('sideways-hours').getByText(label)).toBeInViewport({
      ratio: 0.95,
    });
  }
});

test('hours that have passed drop off offline, until none is left', async ({ app }) => {
  await app.open('/forecast');
  await expect(hoursOf(app).first()).toContainText('14:00');
  await app.expectCached('hourly');

  await app.restartOffline('2027-01-08T09:10:00+02:00');
  await expect(hoursOf(app).first()).toContainText('09:00');
  await expect(hoursOf(app)).toHaveCount(24);
  await expect(app.text('The hourly forecast could not be updated.')).toBeVisible();
  await expect(app.text('Updated Thu 7 Jan, 14:00')).toBeVisible();

  await app.restartOffline('2027-01-10T09:10:00+02:00');
  await expect(app.text(/^The hourly forecast from MET Norway could not/)).toBeVisible();
  await expect(hoursOf(app)).toHaveCount(0);
});

test('a hard frost fits at 200% text on 320 px @layout', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextScale(page, 2);
  app.scenario = { hourlyTempC: -28.4, windMs: 30, hourlyStatus: 203 };
  await app.open('/forecast', { settings: { language: 'ru', windUnit: 'kmh' } });
  await expect(app.role('img', 'График температуры: всё время около −28°.')).toBeVisible();
  await expectSound(page, 'hard frost');
});
