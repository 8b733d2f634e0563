import { TEN_STATIONS } from '@/dev/browser';

import { expect, test } from './app';

test('swiping and the dots move between favourites', async ({ app }) => {
  await app.open('/', { stations: TEN_STATIONS });
  await app.drag(app.pair('Gusts'), -260, 0);
  await expect(app.role('heading', 'Tartu-Tõravere')).toBeVisible();
  // The swipe is still gliding, and must not turn the page back.
  await app.press('Station 2 of 10. Show the next');
  await expect(app.role('heading', 'Pärnu')).toBeVisible();
  await expect(app.pair('Temperature')).toBeInViewport({ ratio: 1 });
  expect(app.asked('observations', 'forecast')).toBe(2);
});

test('the open page survives other screens, a shorter list and a new width', async ({
  app,
  page,
}) => {
  async function expectKihnu() {
    await expect(app.pair('Temperature')).toBeInViewport({ ratio: 1 });
    await expect(app.role('heading', 'Kihnu')).toBeVisible();
  }
  await app.open('/', { stations: TEN_STATIONS });
  await app.press('Stations', /^Kihnu,/);
  await expectKihnu();
  await app.press('Settings', 'Back');
  await expectKihnu();
  await app.press('Stations', 'Remove Pärnu from favourites', 'Back');
  await expectKihnu();
  await app.role('tab', 'Forecast').click();
  await app.press('Stations', /^Kihnu,/);
  await expectKihnu();
  await page.setViewportSize({ width: 320, height: 640 });
  await expectKihnu();
});

test('a pull refreshes', async ({ app }) => {
  await app.open();
  await expect(app.text(/^Measured/)).toBeVisible();
  app.scenario = { tempC: 21.6 };
  await app.drag(app.pair('Temperature'), 0, 200);
  await expect(app.pair('Temperature')).toHaveText('21.6°');
});

test('it refreshes on reconnecting and on returning to the foreground', async ({
  app,
  context,
  page,
}) => {
  await app.open();
  await expect(app.text(/^Measured/)).toBeVisible();
  await context.setOffline(true);
  await expect(app.role('alert')).toHaveText(/^Offline/);
  app.scenario = { tempC: 1 };
  await context.setOffline(false);
  await expect(app.pair('Temperature')).toHaveText('1.0°');
  await expect(app.role('alert')).toHaveCount(0);

  app.scenario = { tempC: 2 };
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect(app.pair('Temperature')).toHaveText('2.0°');
});

test('the age ticks, and the banner comes at 91 minutes', async ({ app, page }) => {
  app.scenario = { ageMinutes: 80 };
  await app.open('/', { now: '2027-01-07T14:30:00+02:00' });
  await expect(app.text('Measured about 13:00 · 90 min ago')).toBeVisible();
  await expect(app.role('alert')).toHaveCount(0);
  await page.clock.fastForward('01:00');
  await expect(app.text('Measured about 13:00 · 91 min ago')).toBeVisible();
  await expect(app.role('alert')).toHaveText('This data is more than 90 minutes old.');
});

test("times are Tallinn's in the hour that Berlin skips", async ({ app }) => {
  await app.open('/', { now: '2027-03-28T00:41:00Z' });
  await expect(app.text(/^Measured about 02:30/)).toBeVisible();
});

test('a sparse station shows dashes and offers a full one', async ({ app }) => {
  await app.open('/', { stations: ['tartu'] });
  await expect(app.text(/^Measured/)).toBeVisible();
  await expect(app.text('Feels like —')).toBeVisible();
  await expect(app.text('—')).toHaveCount(5);
  await app.role('link', /^Nearest full readings: Tartu-Tõravere/).click();
  await expect(app.pair('Pressure')).toContainText('hPa');
  await app.press('Add Tartu-Tõravere to favourites');
  await expect.poll(() => app.favouriteIds()).toEqual(['tartu', 'tartu-toravere']);
});

test('with no favourite left, Now leads to Stations', async ({ app }) => {
  await app.open('/', { stations: [] });
  await app.press('Pick a station', 'Add Ahja to favourites', 'Back');
  await expect(app.role('heading', 'Ahja')).toBeVisible();
});
