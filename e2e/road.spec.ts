import { setTextScale } from '@/dev/browser';
import { hasCaptures, readCapture } from '@/test/captures';

import { expect, test } from './app';
import { expectAccessible, expectSound } from './layout';

const cameras = (app) => app.role('button', /^Road camera:/);

test('the nearest station shows ice, and its camera opens and zooms', async ({ app }) => {
  app.scenario = { roadCondition: 'ice', tempC: -3.2, observations: '500', air: '500' };
  await app.open();
  await app.role('tab', 'Road').click();
  await expect(app.text(/^Measured 14:30 · /)).toBeVisible();
  await expect(app.pair('Road surface')).toContainText('−4.1°');
  await expect(app.pair('Condition')).toContainText('Ice');
  await expect(app.pair('Condition').locator('..')).toHaveCSS('border-left-width', '6px');
  await expect(app.pair('Air temperature')).toContainText('−3°');
  await expect(cameras(app)).toHaveText([/^Tabasalu14:30/, /^Hüüru, 7\skm/, /12\skm/, /13\skm/]);

  await app.press(/^Road camera: Hüüru/);
  const picture = app.role('img', /^Road camera: Hüüru/).first();
  const width = async () => Math.round((await picture.boundingBox()).width);
  await expect.poll(width).toBe(390);
  await expect(app.text('Loading…')).toHaveCount(0);
  await app.press('Zoom in');
  await expect.poll(width).toBe(780);
  await app.press('Back');
  await expect(cameras(app)).toHaveCount(4);
});

test('a station that is gone leads to the picker, and the choice is kept', async ({
  app,
  page,
}) => {
  await app.open('/road', { settings: { nearestRoadId: 'Vanaküla' } });
  await expect(app.text('This road station is not sending readings.')).toBeVisible();
  await app.press('Pick another station');
  await app.role('searchbox').fill('[');
  await expect(app.text(/^No station matches/)).toBeVisible();
  await app.role('searchbox').fill(' МЯНДЬЯЛА');
  await expect(app.role('radio')).toHaveCount(1);
  await app.role('radio', /^Mändjala,/).click();

  await expect(app.pair('Road surface')).toContainText('°');
  await expect.poll(() => app.stored('settings')).toMatchObject({ nearestRoadId: 'Mändjala' });
  await page.reload();
  await expect(app.role('button', 'Road station: Mändjala. Change')).toBeVisible();
});

test('an error inside an HTTP 200 is a failure, and broken pictures recover', async ({ app }) => {
  app.bodies.road = '{"error":{"code":400,"message":"Invalid query","details":[]}}';
  app.scenario = { pictures: 'html' };
  await app.open('/road');
  await expect(app.text(/road readings could not be loaded/)).toBeVisible();
  await expect(app.text('Picture unavailable')).toHaveCount(4);

  app.bodies = {};
  app.scenario = { roadCondition: 'wet' };
  await app.press('Try again');
  await expect(app.pair('Condition')).toContainText('Wet');
  await expect(cameras(app).locator('img')).toHaveCount(4);
  await expect(app.text('Picture unavailable')).toHaveCount(0);
});

test('offline a day later, the reading and the cameras carry their day', async ({ app }) => {
  app.scenario = { roadCondition: 'snow' };
  await app.open('/road');
  await app.expectCached('road', 'cameras');
  await app.restartOffline('2027-01-08T09:00:00+02:00');
  await expect(app.role('alert')).toHaveText(/^Offline/);
  await expect(app.text(/^Measured Thu 7\sJan, 14:30/)).toBeVisible();
  await expect(app.pair('Condition')).toContainText('Snow');
  await expect(cameras(app).first()).toContainText('Thu 7 Jan, 14:30');
});

test('Road shows the saved replies', async ({ app }) => {
  test.skip(!hasCaptures, 'The saved replies are not here.');
  app.bodies.road = readCapture('road/2019-12-22-stations.json');
  app.bodies.cameras = readCapture('road/2026-06-27-cameras-excerpt.json');
  await app.open('/road', { now: '2019-12-22T08:20:00Z', settings: { nearestRoadId: 'Jüri' } });
  await expect(app.text(/^Measured 10:10 · /)).toBeVisible();
  await expect(app.pair('Road surface')).toContainText('3.2°');
  await expect(app.pair('Condition')).toContainText('Wet');
  await expect(app.text('There are no cameras near this station.')).toBeVisible();
});

for (const scale of [1, 2]) {
  test(`old ice and broken pictures are whole with ${scale * 100}% text @layout`, async ({
    app,
    page,
  }) => {
    app.scenario = { roadCondition: 'ice', tempC: -27.5, ageMinutes: 1500, pictures: '500' };
    await page.setViewportSize({ width: 320, height: 3000 });
    await setTextScale(page, scale);
    await app.open('/road', { settings: { language: 'ru', nearestRoadId: 'Peetrimõisa' } });
    await expect(app.role('button', /Снимок недоступен$/)).toHaveCount(4);
    await expectSound(page, '/road');
    await expectAccessible(page, '/road');
  });
}
