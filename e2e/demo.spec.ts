import { expect, test } from './app';

test.use({ build: 'build/sample' });

test('the demo says that its data is a sample, and follows the scenario form', async ({
  app,
  page,
}) => {
  app.usesServer = true;
  await app.open('/scenario', { now: new Date().toISOString() });
  await page.getByLabel('uvIndex').fill('2');
  await app.press('Apply');
  await app.role('link', 'the app').click();
  await expect(app.text('UV 2')).toBeVisible();
  await expect(app.text('Sample data')).toBeVisible();
  await app.press('Settings');
  await expect(app.text('Sample data')).toBeVisible();
  expect(app.requests).toEqual([]);
});
