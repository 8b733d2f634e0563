import { TEN_STATIONS } from '@/dev/browser';

import { expect, test } from './app';
import { notifications, openLog, runNow } from './workLog';

test('1. first launch', async ({ app }) => {
  await app.open('/', { stations: null });
  await app.press('Continue');
  await expect(app.role('button', 'Continue')).toBeDisabled();
  await app.role('searchbox', 'Search stations').fill('voru');
  await app.role('radio', /^Võru,/).click();
  await app.press('Continue');
  await expect(app.page.getByRole('switch', { checked: true })).toHaveText(['Võru']);
  await app.press('Continue');
  await expect(app.page.getByRole('switch', { checked: false })).toHaveCount(5);
  await expect(app.text(/independent of its data providers/)).toBeVisible();
  await app.press('Continue');

  await expect(app.role('heading', 'Võru')).toBeVisible();
  await expect(app.text(/^Measured about 14:20 · 1\d\smin\sago$/)).toBeVisible();
  await app.page.reload();
  await app.press('Stations');
  await expect(app.text('Favourites, 1 of 10')).toBeVisible();
});

test('2. favourite limit', async ({ app }) => {
  await app.open('/stations', { stations: TEN_STATIONS });
  await app.press('Add Ahja to favourites');
  await expect(app.text('Remove a favourite first.')).toBeInViewport();
  await expect(app.text('Favourites, 10 of 10')).toBeVisible();
  expect(await app.favouriteIds()).toEqual(TEN_STATIONS);
});

test('3. language switch', async ({ app, page }) => {
  const NAMES = /MET\sNorway|CC\sBY|EKUK|ohuseire\.ee|PM(?=\d)|NO2|O3/g;
  const expectNoLatin = () =>
    expect
      .poll(async () => (await page.locator('#root').innerText()).replace(NAMES, ''))
      .not.toMatch(/[a-z]|Загрузка/i);
  await app.open('/forecast', { settings: { counties: ['harju'] } });
  await expect(page.getByTestId('night-paragraph')).toContainText('Temperature');

  await app.choose('Language', 'Русский');
  await expect(app.role('heading', 'Настройки')).toBeVisible();
  await expectNoLatin();
  await app.press('Назад');
  await expect(page.getByTestId('night-paragraph')).toContainText(/Температура .* Ветер .*м\/с/);
  await expectNoLatin();
  for (const tab of ['Карта', 'Предупреждения', 'Дорога', 'Воздух']) {
    await app.role('tab', tab).click();
    await expectNoLatin();
  }
  await app.role('tab', 'Сейчас').click();
  await expect(app.role('heading', 'Таллинн-Харку')).toBeVisible();
  await expectNoLatin();
  expect(app.asked('observations', 'forecast')).toBe(2);
});

// Its widget half is in widgets/inApp.test.tsx, as a browser has no widgets.
test('4. wind unit', async ({ app, page }) => {
  app.scenario = { windMs: 5 };
  await app.open();
  await expect(app.text('5 m/s')).toBeVisible();
  await app.choose('Wind', 'km/h');
  await app.press('Back');
  await expect(app.text('18 km/h')).toBeVisible();
  await app.role('tab', 'Forecast').click();
  await expect(page.getByTestId('day-paragraph')).toContainText('km/h');
  expect(app.asked('observations', 'forecast')).toBe(2);
});

test('5. pressure unit', async ({ app }) => {
  app.scenario = { pressureHpa: 1013 };
  await app.open();
  await expect(app.text('1013 hPa')).toBeVisible();
  await app.choose('Pressure', 'mmHg');
  await app.press('Back');
  await expect(app.text('760 mmHg')).toBeVisible();
});

test('6. UV display', async ({ app }) => {
  app.scenario = { uvIndex: 0 };
  await app.open();
  await expect(app.text(/^Measured/)).toBeVisible();
  await expect(app.text(/UV/)).toHaveCount(0);
  app.scenario = { uvIndex: 2 };
  await app.press('Refresh');
  await expect(app.text('UV 2')).toBeInViewport();
});

test('7. location denied', async ({ app, context, page }) => {
  await context.setGeolocation({ latitude: 58.3812, longitude: 26.7227 });
  await context.grantPermissions([]);
  await app.open('/stations');
  await app.press('Find the nearest');
  await expect(app.text(/not allowed to use your location/)).toBeInViewport();
  await expect(app.role('button', /^Aesoo,/)).toBeInViewport();

  const traces = [await page.evaluate(() => JSON.stringify(localStorage)), ...app.logs];
  expect(traces.join()).not.toMatch(/58\.38|26\.72|latitude|"lat\b|nearestWeatherId/);
});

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
});

test('11. offline', async ({ app, page }) => {
  app.scenario = { tempC: -3.4 };
  await app.open();
  await app.restartOffline();
  await expect(app.role('alert')).toHaveText('Offline. Showing the last saved data.');
  await expect(app.pair('Temperature')).toHaveText('−3.4°');
  await expect(app.text(/^Measured about 14:20/)).toBeVisible();

  await app.role('tab', 'Forecast').click();
  await expect(page.getByTestId('day-paragraph')).toContainText('Temperature');
  await expect(app.role('alert')).toHaveText(/^Offline/);
});

test('12. empty warnings', async ({ app }) => {
  await app.open('/', { settings: { counties: ['harju', 'parnu'] } });
  await app.role('tab', 'Warnings').click();
  await expect(app.text('No active warnings for your counties.')).toBeVisible();
  await expect(app.text(/^Harju, Pärnu\s· checked\s14:3\d$/)).toBeVisible();
});
