import { readFileSync } from 'node:fs';

import { setTextScale } from '@/dev/browser';
import { STATIONS } from '@/weather/stations';

import { expect, test } from './app';
import { expectAccessible, expectSound } from './layout';

const labels = (page) => page.getByTestId(/^label-/);

async function openMap(app, options) {
  app.scenario = { tempC: -3.4, windMs: 5, ...app.scenario };
  await app.open('/map', options);
  await expect(app.page.getByTestId('station-list').locator('> *')).toHaveCount(STATIONS.length);
  await expect(labels(app.page).first()).toContainText('°');
}

async function middleOf(page, id) {
  const { x, y, width, height } = await page.getByTestId(`label-${id}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** How far Viljandi is to the east of Pärnu, which tells the zoom. */
const span = async (page) =>
  (await middleOf(page, 'viljandi')).x - (await middleOf(page, 'parnu')).x;

async function tapLabel(page, id) {
  const { x, y } = await middleOf(page, id);
  await page.touchscreen.tap(x, y);
}

test('a label opens the sheet, which opens its station and makes it a favourite', async ({
  app,
  page,
}) => {
  await openMap(app);
  await tapLabel(page, 'viljandi');
  const sheet = app.role('dialog', 'Viljandi');
  await expect(sheet).toContainText(/Feels like −9°.*Measured about 14:20.*−3°.*5\sm\/s/);

  await app.press('Open');
  await expect(page).toHaveURL(/station\/viljandi$/);
  await app.press('Back', 'Add to favourites', 'Open');
  await expect(app.role('tab', 'Now')).toHaveAttribute('aria-selected', 'true');
  await expect(app.role('heading', 'Viljandi')).toBeVisible();
  expect(await app.favouriteIds()).toEqual(['tallinn-harku', 'viljandi']);
});

test('the keyboard reaches the sheet from the list, where an eleventh favourite is refused', async ({
  app,
  page,
}) => {
  await openMap(app, { stations: STATIONS.slice(0, 10).map(({ id }) => id) });
  const row = app.role('button', 'Kihnu, Pärnu, −3°');
  await row.press('Enter');
  await expect(app.role('heading', 'Kihnu')).toBeFocused();
  await app.press('Add to favourites');
  await expect(app.text('Remove a favourite first.')).toBeVisible();
  expect(await app.favouriteIds()).toHaveLength(10);

  await page.keyboard.press('Escape');
  await expect(app.role('dialog')).toHaveCount(0);
  await expect(row).toBeFocused();
});

test('the buttons zoom, more labels appear at their own size, and a drag pans', async ({
  app,
  page,
}) => {
  await openMap(app);
  const viljandi = page.getByTestId('label-viljandi');
  const whole = {
    count: await labels(page).count(),
    span: await span(page),
    box: await viljandi.boundingBox(),
  };
  await expect(app.role('button', 'Zoom out')).toBeDisabled();

  await app.press('Zoom in');
  await expect.poll(() => span(page)).toBeCloseTo(2 * whole.span, 1);
  expect(await labels(page).count()).toBeGreaterThan(whole.count);
  expect((await viljandi.boundingBox()).width).toBeCloseTo(whole.box.width, 0);

  const { x } = await middleOf(page, 'viljandi');
  await app.drag(page.getByTestId('sideways-zoom'), -100, 0);
  await expect.poll(async () => (await middleOf(page, 'viljandi')).x).toBeLessThan(x - 60);
  await tapLabel(page, 'tartu-toravere');
  await expect(app.role('dialog', 'Tartu-Tõravere')).toBeVisible();

  await app.drag(page.getByTestId('sideways-zoom'), 0, 100);
  await app.press('Zoom out');
  await expect.poll(() => viljandi.boundingBox()).toEqual(whole.box);
  expect(app.asked('observations')).toBe(1);

  // With nothing to pan, the drag scrolls the page.
  await app.drag(page.getByTestId('sideways-zoom'), 0, -100);
  await expect.poll(async () => (await viljandi.boundingBox()).y).toBeLessThan(whole.box.y - 50);
});

test('a pinch and a double tap zoom in on the place under the fingers', async ({ app, page }) => {
  await openMap(app);
  const whole = await span(page);
  const { x, y } = await middleOf(page, 'viljandi');
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...offsets) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((dx, id) => ({ x: x + dx, y, id })),
    });

  await touch('touchStart', -30, 30);
  for (let apart = 32; apart <= 120; apart += 2) await touch('touchMove', -apart, apart);
  await touch('touchEnd');
  await expect(app.role('button', 'Zoom out')).toBeEnabled();
  await expect.poll(() => span(page)).toBeGreaterThan(2 * whole);

  // The clock stands still, so that the two taps are one gesture on any machine.
  await page.clock.pauseAt(app.now + 120_000);
  const pinched = await span(page);
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await expect.poll(() => span(page)).toBeCloseTo(2 * pinched, 0);
  const after = await middleOf(page, 'viljandi');
  expect(Math.hypot(after.x - x, after.y - y)).toBeLessThan(12);
  await expect(app.role('dialog')).toHaveCount(0);
});

test('a failure names its source, and offline the map shows what was saved', async ({
  app,
  page,
}) => {
  app.scenario = { observations: 'outage' };
  await app.open('/map');
  await expect(
    app.text("The Environment Agency's observations could not be loaded."),
  ).toBeVisible();
  app.scenario = { tempC: 7 };
  await app.press('Try again');
  await expect(page.getByTestId('label-parnu')).toHaveText('7°');

  await app.restartOffline('2027-01-08T09:00+02:00');
  await expect(app.text('Offline. Showing the last saved data.')).toBeVisible();
  await expect(app.text(/^Measured Thu 7\sJan, about 14:20/)).toBeVisible();
  await expect(page.getByTestId('label-parnu')).toHaveText('7°');
});

test("the gesture libraries are in none of the first screen's scripts", () => {
  const scripts = [...readFileSync('dist/index.html', 'utf8').matchAll(/<script src="(.+?)"/g)];
  const code = scripts.map(([, path]) => readFileSync(`dist${path}`, 'utf8')).join('');
  const holds = (text) => code.includes(text);
  expect(['Zoom in', 'PinchGestureHandler', '[Reanimated]'].filter(holds)).toEqual(['Zoom in']);
});

for (const scale of [1, 2]) {
  test(`the sheet is whole at 320 px with ${scale * 100}% text @layout`, async ({ app, page }) => {
    app.scenario = { tempC: -28.4, windMs: 18.8, phenomenon: 'Light snow shower' };
    await page.setViewportSize({ width: 320, height: 640 });
    await setTextScale(page, scale);
    await openMap(app, { settings: { language: 'ru', windUnit: 'kmh', pressureUnit: 'mmhg' } });
    for (const name of ['Таллинн-Харку', 'Клоостриметса']) {
      await app.press(new RegExp(`^${name},`));
      await expect(app.role('dialog', name)).toBeVisible();
      await expectSound(page, name);
      await app.press('Закрыть');
    }
  });
}

test('axe finds nothing serious with the sheet open @layout', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 8000 });
  await openMap(app);
  await app.press(/^Kihnu,/);
  await expect(app.role('dialog', 'Kihnu')).toBeVisible();
  await expectAccessible(page, 'the sheet');
});
