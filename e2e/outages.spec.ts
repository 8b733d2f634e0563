import { STAND_INS } from '@/dev/standIn/feeds';

import { expect, test } from './app';

/** By tab: a source, what shows while it works, and what shows in its place while it is down. */
const signs = (app, page) => ({
  Now: [
    ['observations', app.role('group', /^Temperature .*3\.4/), /observations could not be loaded/],
    ['observations archive', app.text(/a year ago$/)],
  ],
  Forecast: [
    ['forecast', app.text(/−20…−16°/).first(), /Agency's forecast could not be loaded/],
    ['hourly', app.role('img', /^Temperature chart: /), /^The hourly forecast .* not be loaded/],
  ],
  Map: [
    [
      'observations',
      page.getByTestId('label-viljandi').getByText('−3°'),
      /observations could not be loaded/,
    ],
  ],
  Warnings: [['warnings', app.text(/^No active warnings/), /warnings could not be checked/]],
  Road: [
    ['road', app.role('group', 'Condition Wet'), /road readings could not be loaded/],
    ['cameras', app.role('button', /^Road camera:/).first(), /cameras could not be loaded/],
    [
      'cameras pictures',
      app
        .role('button', /^Road camera:/)
        .locator('img')
        .first(),
    ],
  ],
  Air: [['air', app.role('group', /^Air quality:.*step/), /air readings could not be loaded/]],
});

for (const down of Object.keys(STAND_INS)) {
  test(`with ${down} down and nothing saved, the six tabs show all the rest`, async ({
    app,
    page,
  }) => {
    app.scenario = { tempC: -3.4, nightMinC: -20, roadCondition: 'wet', [down]: 'outage' };
    await app.open('/', { settings: { counties: ['harju'] } });

    for (const [tab, rows] of Object.entries(signs(app, page))) {
      await app.role('tab', tab).click();
      for (const [needs, working, failure] of rows) {
        const lost = needs.split(' ').includes(down);
        if (lost && failure) await expect(app.text(failure), tab).toBeVisible();
        await expect(working, tab).toBeVisible({ visible: !lost });
      }
    }
    expect(app.asked(down)).toBeGreaterThan(0);
  });
}
