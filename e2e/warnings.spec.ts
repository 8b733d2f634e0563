import { setTextScale } from '@/dev/browser';
import { warningsHtml } from '@/dev/standIn/warnings';
import { LANGUAGES } from '@/i18n/languages';

import { expect, test, THURSDAY } from './app';
import { expectAccessible, expectSound } from './layout';

const ALL_CLEAR = 'No active warnings for your counties.';
const UNCHECKED = "The Environment Agency's warnings could not be checked.";
const HOME = { counties: ['harju', 'parnu'] };

test('a storm is listed by level, and each warning leaves when it ends, offline too', async ({
  app,
  page,
}) => {
  app.scenario = { warningSet: 'storm' };
  await app.open('/', { settings: HOME });
  await app.role('tab', 'Warnings, 3 active').click();
  await expect(app.role('heading')).toHaveText([
    'Warnings',
    'Wind',
    'Storm surge',
    'Heavy rain',
    'Upcoming',
    'Wind',
    'Fog',
  ]);
  await expect(app.role('article').first()).toHaveText(
    'Wind Level 2, dangerous Harju County, Pärnu County Until tomorrow 06:00 Southwest wind in gusts up to 27 m/s.',
    { useInnerText: true },
  );

  await app.expectCached('warnings');
  await app.restartOffline('2027-01-08T05:50:00+02:00');
  await expect(app.role('alert')).toHaveText(/^Offline/);
  await expect(app.role('heading')).toHaveText(['Warnings', 'Wind', 'Upcoming', 'Wind', 'Fog']);
  await page.clock.fastForward('10:00:00');
  await expect(app.role('heading')).toHaveText(['Warnings', 'Upcoming', 'Fog']);
  await expect(app.role('tab', 'Warnings')).toBeVisible();
  await expect(app.text(UNCHECKED)).toBeVisible();
});

test('the line on Now leads to a warning outside the home counties', async ({ app }) => {
  app.scenario = { warningLevel: 2, warningCounty: 'voru' };
  await app.open('/', { stations: ['voru'], settings: HOME });
  await app.role('link', 'Warning: Wind, until tomorrow 01:00. Level 2, dangerous').click();
  await expect(app.role('article')).toContainText('Võru County');

  await app.role('tab', 'Now').click();
  await app.role('tab', 'Warnings').click();
  await expect(app.text(ALL_CLEAR)).toBeVisible();
});

test("a failure is no all-clear, with nothing stored or with yesterday's empty reply", async ({
  app,
  page,
}) => {
  app.scenario = { warnings: 'html', tempC: 4 };
  await app.open('/', { settings: HOME });
  await expect(app.pair('Temperature')).toHaveText('4.0°');
  await app.role('tab', 'Warnings').click();
  await expect(app.text(UNCHECKED)).toBeVisible();
  await expect(app.text(ALL_CLEAR)).toHaveCount(0);

  app.scenario = {};
  await app.press('Try again');
  await expect(app.text(ALL_CLEAR)).toBeVisible();
  await app.expectCached('warnings');

  app.scenario = { warnings: '500' };
  await page.clock.setSystemTime('2027-01-08T09:00:00+02:00');
  await page.reload();
  await expect(app.role('alert')).toHaveText(/^Could not update/);
  await expect(app.text(/checked\sThu\s7\sJan,\s14:3\d$/)).toBeVisible();
  await expect(app.text(ALL_CLEAR)).toHaveCount(0);
});

test('with no home county, Warnings offers to choose one', async ({ app }) => {
  app.scenario = { warningLevel: 1 };
  await app.open('/warnings');
  await expect(app.role('button', 'Choose counties')).toBeVisible();
  await expect(app.text(ALL_CLEAR)).toHaveCount(0);
  await app.press('Choose counties');
  await app.role('switch', 'Harju').click();
  await app.press('Back');
  await expect(app.role('article')).toContainText('Harju County');
});

test("in Russian the agency's text is marked with its language, and stays text", async ({
  app,
}) => {
  const page = warningsHtml(Date.parse(THURSDAY), { warningLevel: 3, warningCounty: 'peipsi' });
  app.bodies.warnings = page.replaceAll('Edelatuul', '<b>Edelatuul</b>');
  await app.open('/warnings', { settings: { ...HOME, seaWarnings: true, language: 'ru' } });
  await expect(app.role('article')).toContainText(
    'Сильный ветер Уровень 3, особо опасная погода Чудское озеро До завтра, 01:00 На эстонском',
    { useInnerText: true },
  );
  await expect(app.text('<b>Edelatuul</b> puhanguti kuni 34 m/s.')).toHaveAttribute('lang', 'et');
});

for (const language of LANGUAGES) {
  test(`a storm is whole at 320 px in ${language} with 200% text @layout`, async ({
    app,
    page,
  }) => {
    app.scenario = { warningSet: 'storm' };
    await page.setViewportSize({ width: 320, height: 8000 });
    await setTextScale(page, 2);
    await app.open('/', { settings: { ...HOME, seaWarnings: true, language } });
    const line = app.role('link', /^(Warning|Hoiatus|Предупреждение):/);
    await expect(line).toBeVisible();
    await expect(app.role('tab').nth(5)).toBeInViewport({ ratio: 0.99 });
    await expectSound(page, 'Now');

    await line.click();
    await expect(app.role('article')).toHaveCount(7);
    await expectSound(page, 'Warnings');
    await expectAccessible(page, 'Warnings');
  });
}
