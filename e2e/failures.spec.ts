import { FAULTS } from '@/dev/standIn/scenario';

import { expect, test } from './app';

for (const fault of FAULTS) {
  test(`${fault}: the last good data stays, under the banner and after a restart`, async ({
    app,
    page,
  }) => {
    app.scenario = { tempC: -3.4 };
    await app.open();
    await expect(app.pair('Temperature')).toHaveText('−3.4°');
    await app.expectCached('observations', 'forecast');

    app.scenario = { tempC: 9, nightMinC: -20, observations: fault };
    await app.go('/forecast');
    await expect(page.getByTestId('night-paragraph')).toContainText('−20…−16°');
    await expect(app.role('alert')).toHaveCount(0);

    await app.role('tab', 'Now').click();
    await page.clock.fastForward(10_000);
    await expect(app.role('alert')).toHaveText('Could not update. Showing the last saved data.');
    await expect(app.pair('Temperature')).toHaveText('−3.4°');

    await app.restartOffline();
    await expect(app.pair('Temperature')).toHaveText('−3.4°');
  });
}

test('a provider that answers 429 is not asked again until two minutes have passed', async ({
  app,
  page,
}) => {
  app.scenario = { observations: '429', forecast: '429' };
  await app.open();
  await expect(app.text(/observations could not be loaded/)).toBeVisible();
  await app.role('tab', 'Forecast').click();
  await expect(app.text(/forecast could not be loaded/)).toBeVisible();
  await app.press('Stations', /^Aesoo,/);
  await expect(app.role('heading', 'Aesoo')).toBeVisible();
  await expect(app.role('button', 'Try again')).toBeVisible();
  expect(app.asked('observations', 'forecast')).toBe(2);

  await page.clock.fastForward('02:00');
  await expect.poll(() => app.asked('observations', 'forecast')).toBe(4);
});

test('a first load shows dashes, gives up after 10 s and can be tried again', async ({
  app,
  page,
}) => {
  app.scenario = { observations: 'slow', forecast: '500' };
  await app.open();
  await expect(app.text('Loading…')).toBeVisible();
  await expect(app.pair('Temperature')).toHaveText('—');
  await expect.poll(() => app.asked('observations', 'forecast')).toBe(2);
  await page.clock.fastForward(10_000);
  await expect(
    app.text("The Environment Agency's observations could not be loaded."),
  ).toBeVisible();

  app.scenario = { tempC: 0, forecast: '500' };
  await app.press('Try again');
  await expect(app.pair('Temperature')).toHaveText('0.0°');
  await app.role('tab', 'Forecast').click();
  await expect(app.text("The Environment Agency's forecast could not be loaded.")).toBeVisible();
});

for (const [now, age] of [
  ['2027-01-08T15:32:00+02:00', '25 h ago'],
  ['2027-02-16T14:32:00+02:00', '40 days ago'],
]) {
  test(`data from ${age} opens offline, with its date`, async ({ app }) => {
    await app.open();
    await app.restartOffline(now);
    await expect(app.text(`Measured Thu 7 Jan, about 14:20 · ${age}`)).toBeVisible();
    await expect(app.role('alert')).toHaveText(/^Offline/);
  });
}

test('a screen that was left still has its data an hour later, offline', async ({ app, page }) => {
  app.scenario = { nightMinC: -20 };
  await app.open('/forecast');
  await expect(page.getByTestId('night-paragraph')).toContainText('−20');
  await app.press('Settings');
  app.offline = true;
  await page.clock.fastForward('01:00:00');
  await app.press('Back');
  await expect(app.role('alert')).toBeVisible();
  await expect(page.getByTestId('night-paragraph')).toContainText('−20');
});

test("a browser that cannot fetch the Stations screen's code can try again", async ({
  app,
  page,
}) => {
  await page.route(/heavyCode/, (route) => route.abort());
  await app.open('/stations');
  await expect(app.text('This page could not be loaded.')).toBeVisible();
  await page.clock.fastForward(5000);
  await page.unroute(/heavyCode/);
  await app.press('Try again');
  await expect(app.text('Favourites, 1 of 10')).toBeVisible();
});

/** Makes a method of localStorage throw, until `mend()` is called in the page. */
function breakStorage(method) {
  const working = Storage.prototype[method];
  Storage.prototype[method] = () => {
    throw new Error('broken');
  };
  window.mend = () => (Storage.prototype[method] = working);
}

test('storage that cannot be read is not taken for a fresh install', async ({ app, page }) => {
  await page.addInitScript(breakStorage, 'getItem');
  await app.open('/', { stations: ['voru'] });
  await expect(app.text(/could not be read/)).toBeVisible();
  await page.evaluate('void mend()');
  await app.press('Try again');
  await expect(app.role('heading', 'Võru')).toBeVisible();
  await app.expectCached('observations', 'forecast');
});

test('a failed save is shown, and can be repeated', async ({ app, page }) => {
  await app.open('/stations');
  await page.evaluate(breakStorage, 'setItem');
  await app.press('Add Ahja to favourites');
  await expect(app.text(/could not be saved/)).toBeInViewport();
  await page.evaluate('void mend()');
  await app.press('Try again');
  await expect(app.role('alert')).toHaveCount(0);
  expect(await app.favouriteIds()).toEqual(['tallinn-harku', 'ahja']);
});

test('data dated in the future is not shown as fresh', async ({ app }) => {
  app.scenario = { ageMinutes: -600 };
  await app.open('/road');
  await expect(app.role('alert')).toHaveText(/^This data is dated in the future/);
  await expect(app.text(/^Measured .* in\sthe\sfuture$/)).toBeVisible();
});
