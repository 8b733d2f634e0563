import { TEN_STATIONS } from '@/dev/browser';

import { expect, test } from './app';

const stations = ['tallinn-harku', 'parnu', 'voru'];

/** Opens Stations and waits for the whole list, by when the rows have been measured. */
async function openList(app) {
  await app.open('/stations', { stations });
  await expect(app.role('button', /^Add /)).toHaveCount(96);
}

async function standAt(context, latitude, longitude) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude, longitude });
}

test('search takes either script, and has an empty state', async ({ app, page }) => {
  await app.open('/stations', { settings: { language: 'ru' } });
  await app.role('searchbox').fill(' PÄRNU ');
  await expect(page.getByTestId('station-list')).toHaveText(/^ПярнуПярнумаа−?\d+°$/);
  await app.role('searchbox').fill('[');
  await expect(app.text(/^Ничего не найдено/)).toBeVisible();
  await app.press('Очистить поиск');
  await expect(app.role('button', /^Добавить в избранное/)).toHaveCount(98);
});

test('dragging a handle reorders, and Now follows', async ({ app }) => {
  await openList(app);
  await app.drag(app.role('button', 'Reorder Tallinn-Harku'), 0, 140, 1000);
  await expect.poll(() => app.favouriteIds()).toEqual(['parnu', 'voru', 'tallinn-harku']);
  await app.press('Back');
  await expect(app.role('heading', 'Pärnu')).toBeVisible();
});

test('tapping a handle reorders without a gesture', async ({ app }) => {
  await openList(app);
  await app.press('Reorder Pärnu');
  await expect(app.role('button', /^Move /)).toHaveCount(2);
  await app.drag(app.role('button', 'Reorder Võru'), 0, 0, 50);
  await expect(app.role('button', /^Move /)).toHaveCount(1);
  await app.press('Move up');
  await expect.poll(() => app.favouriteIds()).toEqual(['tallinn-harku', 'voru', 'parnu']);
});

test('a swipe removes, and undo puts the station back in its place', async ({ app }) => {
  await openList(app);
  await app.drag(app.role('button', /^Pärnu,/).first(), -180, 0);
  await expect(app.text('Pärnu removed.')).toBeInViewport();
  await expect.poll(() => app.favouriteIds()).toEqual(['tallinn-harku', 'voru']);
  await app.press('Undo');
  await expect.poll(() => app.favouriteIds()).toEqual(stations);
  await expect(app.role('button', /^Pärnu,/).first()).toBeInViewport({ ratio: 1 });
});

test('a mouse can swipe without opening the station', async ({ app, page }) => {
  await openList(app);
  const row = app.role('button', /^Pärnu,/).first();
  await row.hover();
  const { y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(10, y + height / 2, { steps: 15 });
  await page.mouse.up();
  await expect(app.text('Favourites, 2 of 10')).toBeVisible();
});

test('the nearest station opens, and each kind is remembered', async ({ app, context }) => {
  await standAt(context, 58.3812, 26.7227);
  await app.open();
  await app.press('Stations', 'Find the nearest');
  await expect(app.role('heading', 'Tartu-Tõravere')).toBeVisible();
  await expect(app.pair('Temperature')).toBeInViewport({ ratio: 1 });

  expect(await app.stored('settings')).toMatchObject({
    nearestWeatherId: 'tartu-toravere',
    nearestAirId: '8',
  });
});

test('with ten favourites the nearest is shown but not added', async ({ app, context }) => {
  await standAt(context, 58.36, 25.6);
  await app.open('/stations', { stations: TEN_STATIONS });
  await app.press('Find the nearest');
  await expect(app.role('heading', 'Viljandi')).toBeVisible();
  await expect(app.text('Remove a favourite first.')).toBeVisible();
  expect(await app.favouriteIds()).toEqual(TEN_STATIONS);
});

test('no fix within 15 s is "Location unavailable"', async ({ app, context, page }) => {
  await standAt(context, 58.36, 25.6);
  await page.addInitScript(
    () => (navigator.geolocation.getCurrentPosition = () => (window.asked = true)),
  );
  await app.open('/stations');
  await expect(app.role('button', 'Find the nearest')).toBeVisible();
  await page.clock.pauseAt('2027-01-07T14:35:00+02:00');
  await app.press('Find the nearest');
  await expect.poll(() => page.evaluate('window.asked')).toBe(true);
  await page.clock.fastForward(14_900);
  await expect(app.text('Finding your location…')).toBeVisible();
  await page.clock.fastForward(100);
  await expect(app.text('Location unavailable')).toBeVisible();
});

test('onboarding can start from the nearest station', async ({ app, context }) => {
  await standAt(context, 59.377, 28.19);
  await app.open('/forecast', { stations: null });
  await app.press('Continue', 'Find the nearest', 'Continue');
  await expect(app.role('switch', 'Ida-Viru')).toBeChecked();
  await app.role('switch', 'Saare').click();

  await app.press('Back');
  await app.role('radio', /^Haapsalu,/).click();
  await app.press('Continue', 'Continue', 'Continue');
  await expect(app.role('heading', 'Haapsalu')).toBeVisible();
  expect((await app.stored('settings')).counties).toEqual(['laane', 'saare']);
});
