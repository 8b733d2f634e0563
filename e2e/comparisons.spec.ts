import { TEN_STATIONS } from '@/dev/browser';
import { feedAt } from '@/dev/standIn';

import { expect, test } from './app';

const NORM = '1.6° colder than the 1991–2020 average';

test('Now neither waits for the archive nor moves when it comes', async ({ app, page }) => {
  app.scenario = { tempC: -3.4, yesterdayC: -1, yearAgoC: -3 };
  await app.open('/settings', { stations: TEN_STATIONS });
  const request = new Promise((resolve) =>
    page.route((url) => feedAt(url.href) === 'archive', resolve),
  );
  await app.go('/');
  await expect(page.getByTestId('comparison').first()).toHaveText(NORM);
  const room = page.getByTestId('comparison').first().locator('..');
  const { height } = await room.boundingBox();

  await (await request).fallback();
  await expect(app.text('2.4° colder than yesterday at this time')).toBeVisible();
  await expect(app.text('About the same as a year ago')).toBeVisible();
  expect(await room.boundingBox()).toMatchObject({ height });

  await app.press(/Show the next$/, /Show the next$/, /Show the next$/);
  await expect(app.role('heading', 'Narva')).toBeVisible();
  await expect(app.text('About the same as a year ago')).toBeVisible();
  await expect(app.text(/average$/)).toHaveCount(0);
  expect(app.asked('archive')).toBe(1);
});

test('a failed archive hides its two lines and nothing else', async ({ app, page }) => {
  app.scenario = { tempC: -3.4, archive: '500' };
  await app.open('/station/tallinn-harku', { stations: ['tartu'] });
  await app.expectCached('archive');
  await expect(page.getByTestId('comparison')).toHaveText([NORM]);
  await expect(page.getByText('Loading…')).toHaveCount(0);
  await expect(app.role('alert')).toHaveCount(0);
});

test("a station with no archive is compared with the app's own history", async ({ app, page }) => {
  app.scenario = { tempC: 1.2 };
  await app.open('/', { stations: ['tartu'] });
  await page.waitForFunction(() => Object.keys(localStorage).join().includes('selge.history'));
  await expect(page.getByTestId('comparison')).toHaveCount(0);

  app.scenario = { tempC: 2.3 };
  app.now = Date.parse('2027-01-08T15:02:00+02:00');
  await page.clock.setSystemTime(app.now);
  await page.reload();
  await expect(page.getByTestId('comparison')).toHaveText([
    '1.1° warmer than yesterday at this time',
  ]);
  expect(app.asked('archive')).toBe(0);
});

test('an old reading does not speak of yesterday', async ({ app, page }) => {
  app.scenario = { tempC: -3.4, yesterdayC: -1, yearAgoC: -9 };
  await app.open();
  await app.expectCached('archive');
  await app.restartOffline('2027-01-10T09:00:00+02:00');
  await expect(page.getByTestId('comparison')).toHaveText([
    '2.4° colder than at that time the day before',
    '5.6° warmer than a year before',
    NORM,
  ]);
});
