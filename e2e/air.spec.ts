import { hasCaptures, readCapture } from '@/test/captures';

import { expect, test } from './app';

const quality = (app) => app.role('group', /^Air quality:/);

test('the nearest station shows its class, and another can be picked', async ({ app }) => {
  app.scenario = { pm25: 31.4, observations: '500', road: '500' };
  await app.open();
  await app.role('tab', 'Air').click();
  await expect(quality(app)).toHaveAccessibleName('Air quality: Poor, step 4 of 5');
  await expect(app.text(/^Cut down on hard exercise/)).toBeVisible();
  await expect(app.pair('PM2.5')).toHaveText('PM2.5 · 14:0031 µg/m³');

  await app.press('Air station: Õismäe. Change');
  await app.role('searchbox').fill('tallinn');
  await expect(app.role('radio')).toHaveText([/^Õismäe/, /^Liivalaia/, /^Rahu/]);
  await app.role('radio', /^Rahu/).click();
  await expect(app.text('Not measured here: PM2.5')).toBeVisible();
  await expect(app.pair('PM2.5')).toHaveText('PM2.5—');
  await expect(quality(app)).toHaveAccessibleName(/Good, step 2/);
});

test('a failure can be tried again, and an old reading has no class', async ({ app }) => {
  app.bodies.air = '{"message":"Server Error"}';
  await app.open('/air');
  await expect(app.text(/air readings could not be loaded/)).toBeVisible();
  app.bodies = {};
  app.scenario = { pm25: 4 };
  await app.press('Try again');
  await expect(quality(app)).toHaveAccessibleName(/Very good/);

  await app.expectCached('air');
  await app.restartOffline('2027-01-07T17:05:00+02:00');
  await expect(app.role('alert')).toHaveText(/^Offline/);
  await expect(quality(app)).toHaveAccessibleName('Air quality: no data');
  await expect(app.pair('PM2.5')).toHaveText('PM2.5 · 14:004 µg/m³');
});

test('a silent station has no class, and a lagging pollutant is named', async ({ app }) => {
  app.bodies.air = '[]';
  await app.open('/air', { settings: { nearestAirId: '21' } });
  await expect(app.text('This station has sent no readings today or yesterday.')).toBeVisible();
  await expect(quality(app)).toHaveCount(0);

  app.bodies.air = JSON.stringify([
    { measured: '2027-01-06 22:00:00', value: '60', station: 21, indicator: 23 },
    { measured: '2027-01-07 14:00:00', value: '8.25', station: 21, indicator: 21 },
  ]);
  await app.press('Refresh');
  await expect(app.text('No recent reading of PM2.5, so the air may be worse.')).toBeVisible();
  await expect(app.pair('PM2.5')).toHaveText('PM2.5 Wed 6 Jan, 22:0060 µg/m³');
  await expect(app.pair('PM10')).toHaveText('PM10 · 14:008.3 µg/m³');
});

test('Air shows a saved reply', async ({ app }) => {
  test.skip(!hasCaptures, 'The saved replies are not here.');
  app.bodies.air = readCapture('air/2026-02-15-tartu-very-poor.json');
  await app.open('/air', { now: '2026-02-15T21:20:00Z', stations: ['tartu-toravere'] });
  await expect(quality(app)).toHaveAccessibleName(/Very poor/);
  await expect(app.pair('(PM2.5|PM10|NO2|O3)')).toContainText(
    [53, 61, 11, 24].map((value) => `23:00${value} µg/m³`),
  );
});
