import { setTextScale } from '@/dev/browser';
import { localeFor } from '@/i18n';
import { LANGUAGES } from '@/i18n/languages';
import { stationName } from '@/i18n/names';
import { findStation } from '@/weather/stations';

import { expect, test } from './app';
import { expectAccessible, expectSound, findFaults } from './layout';

const PATHS = [
  '/',
  '/forecast',
  '/map',
  '/warnings',
  '/road',
  '/air',
  '/road-stations',
  '/air-stations',
  '/camera/67',
  '/stations',
  '/station/kloostrimetsa',
  '/settings',
  '/settings/theme',
  '/settings/counties',
  '/settings/work-log',
  '/settings/about',
  '/settings/privacy',
  '/nowhere',
];

test.describe.configure({ timeout: 300_000 });

test('the check finds each kind of fault @layout', async ({ page }) => {
  await page.setContent(`<div id="root">
    <p style="width: 20px; overflow-wrap: anywhere">narrow</p>
    <p style="margin-left: -30px">outside</p>
    <p style="height: 4px; overflow: hidden">cut</p>
    <p>under<span style="margin-left: -20px">over</span></p>
    <button aria-label="tiny"></button>
  </div>`);
  expect(await page.evaluate(findFaults)).toEqual([
    'broken: narrow',
    'clipped: outside',
    'clipped: cut',
    'overlapping: under, over',
    'small: tiny',
  ]);
});

for (const language of LANGUAGES) {
  const { t } = localeFor({ language });

  for (const [width, scale, theme] of [
    [320, 1, 'light'],
    [360, 1, 'dark'],
    [390, 1.25, 'light'],
    [320, 2, 'light'],
    [320, 2, 'dark'],
  ]) {
    test(`every screen is whole at ${width} px in ${language} with ${scale * 100}% text, ${theme} @layout`, async ({
      app,
      page,
    }) => {
      app.scenario = {
        tempC: -28.4,
        windMs: 18.8,
        phenomenon: 'Light snow shower',
        ageMinutes: 100,
        warningSet: 'storm',
        roadCondition: 'ice',
        pm25: 120,
      };
      await page.setViewportSize({ width, height: 640 });
      await setTextScale(page, scale);
      await app.open('/', {
        stations: [],
        settings: {
          onboarded: false,
          language,
          theme,
          seaWarnings: true,
          windUnit: 'kmh',
          pressureUnit: 'mmhg',
          morningOn: true,
        },
      });

      for (const step of [1, 2, 3, 4]) {
        await expect(
          app.role('group', t('onboarding.step', { position: step, total: 4 })),
        ).toBeVisible();
        if (step === 2) await app.role('radio', /^(Tartu-Tõravere|Тарту-Тыравере)/).click();
        await expectSound(page, `onboarding ${step}`);
        await app.press(t('onboarding.continue'));
      }
      await expect(app.role('heading')).toHaveText(/^(Tartu-Tõravere|Тарту-Тыравере)$/);
      await expect(app.role('heading')).toHaveCSS('font-size', `${20 * scale}px`);

      // The longest names, in the rows that have the least room.
      for (const id of ['roomassaare', 'kloostrimetsa']) {
        await app.go(`/station/${id}`);
        await app.press(t('stations.add', { name: stationName({ language }, findStation(id)) }));
      }

      for (const path of PATHS) {
        await app.go(path);
        await expect(app.role('heading').first()).toBeVisible();
        await expect(app.text(t('common.loading'))).toHaveCount(0);
        await expectSound(page, path);
      }
    });
  }
}

for (const theme of ['light', 'dark']) {
  test(`axe finds nothing serious in the ${theme} theme @layout`, async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 9000 });
    app.scenario = { warningSet: 'storm' };
    await app.open('/', {
      stations: ['tallinn-harku', 'voru'],
      settings: { theme, counties: ['harju'] },
    });
    for (const path of PATHS) {
      await app.go(path);
      await expect(app.role('heading').first()).toBeVisible();
      await expect(app.text('Loading…')).toHaveCount(0);
      await expectAccessible(page, path);
    }
  });
}
