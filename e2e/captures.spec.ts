import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/i18n/languages';
import { capturePath, hasCaptures } from '@/test/captures';
import { feeds } from '@/test/feedsCommand';

import { expect, test } from './app';

test.skip(!hasCaptures, 'The saved replies are not here.');

const LABELS = ['Temperature', 'Wind', 'Gusts', 'Humidity', 'Pressure', 'Visibility'];

// For each station: the pairs above, then feels-like and UV.
const OBSERVATIONS = [
  [
    '2026-05-29',
    '2026-05-29T12:46:00Z',
    '15:30',
    {
      'tallinn-harku': '14.5°|west3.6 m/s|8.2 m/s|55%|1013 hPa|35 km|15°|UV 3',
      johvi: '8.4°|north-east4.4 m/s|8.9 m/s|77%|1012 hPa|20 km|6°',
      virtsu: '15.0°|north-west5.3 m/s|9.9 m/s|56%|1015 hPa|35 km|15°',
      tiirikoja: '10.4°|—|—|71%|1012 hPa|20 km|10°',
      roomassaare: '14.1°|north-west8.8 m/s|11.3 m/s|46%|1016 hPa|50 km|14°',
      tuulemae: '9.9°|—|—|—|—|—|—',
      'uue-love': '—|—|—|—|—|—|—',
    },
  ],
  [
    '2023-03-07',
    '2023-03-06T22:44:00Z',
    '00:30',
    {
      'tallinn-harku': '−7.6°|west1.6 m/s|2.1 m/s|84%|997 hPa|35 km|−11°',
      kuusiku: '−10.4°|south0.3 m/s|0.6 m/s|98%|997 hPa|400 m|−10°',
      parnu: '−4.2°|west2.1 m/s|2.8 m/s|89%|997 hPa|28 km|−8°',
      tartu: '−5.0°|—|—|—|—|—|—',
    },
  ],
  [
    '2020-10-10-damaged',
    '2020-10-10T08:05:00Z',
    '10:50',
    {
      'tallinn-harku': '10.8°|south2.9 m/s|4.2 m/s|86%|1017 hPa|35 km|11°|UV 1',
      johvi: '10.1°|south-west4.5 m/s|6.2 m/s|89%|1018 hPa|20 km|10°',
    },
  ],
];

for (const [name, now, clock, stations] of OBSERVATIONS) {
  test(`Now shows observations/${name}.xml`, async ({ app }) => {
    app.bodies.observations = readFileSync(capturePath(`observations/${name}.xml`));
    await app.open('/', { now, stations: Object.keys(stations) });
    await expect(app.text(new RegExp(`^Measured about ${clock} `))).toBeVisible();

    for (const expected of Object.values(stations).map((line) => line.split('|'))) {
      for (const label of LABELS) await expect(app.pair(label)).toContainText(expected.shift());
      await expect(app.text(/Feels\slike/)).toContainText(`Feels like ${expected.shift()}`);
      await expect(app.text(/^UV/)).toHaveText(expected);
      await app.press(/Show the next$/);
    }
    await expect(app.role('alert')).toHaveCount(0);
  });
}

test('Now refuses observations/2026-07-27-truncated.xml', async ({ app }) => {
  app.bodies.observations = readFileSync(capturePath('observations/2026-07-27-truncated.xml'));
  await app.open('/', { now: '2026-07-27T12:00:00Z' });
  await expect(app.text(/observations could not be loaded/)).toBeVisible();
});

for (const name of hasCaptures
  ? readdirSync(capturePath('forecast')).filter((file) => file.endsWith('.xml'))
  : []) {
  for (const language of LANGUAGES) {
    test(`Forecast and npm run feeds word forecast/${name} alike in ${language}`, async ({
      app,
      page,
    }) => {
      const file = capturePath(`forecast/${name}`);
      const lines = feeds('forecast', file, '--text', language).stdout.trimEnd().split('\n');
      app.bodies.forecast = readFileSync(file);
      await app.open('/forecast', {
        now: `${name.slice(0, 10)}T06:00:00Z`,
        settings: { language },
      });

      const tabs = page.getByRole('tablist').first().getByRole('tab');
      await expect(tabs).toHaveCount(lines.length / 2);
      for (const [index, line] of lines.entries()) {
        const [, period, text] = line.match(/^\S+ (night|day): (\p{Lu}.+\. \p{Lu}.+°.*\.)$/u);
        await tabs.nth(Math.floor(index / 2)).click();
        await expect(page.getByTestId(`${period}-paragraph`)).toHaveText(text);
      }
    });
  }
}
