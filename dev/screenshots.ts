// Takes the README's picture from the running demo build.
import { chromium } from '@playwright/test';

import type { Settings } from '@/storage/settings';

import { executablePath } from '../scripts/chromium';
import { exportApp, main } from '../scripts/tools';
import { PHONE, seedStorage, TEN_STATIONS } from './browser';
import { addressOf, startServer } from './server';

const FOLDER = 'build/sample';

const SHOTS: [path: string, settings: Partial<Settings>][] = [
  ['/', { language: 'en', theme: 'dark' }],
  ['/forecast', { language: 'et', theme: 'light' }],
  ['/map', { language: 'ru', theme: 'dark' }],
  ['/warnings', { language: 'en', theme: 'light' }],
  ['/road', { language: 'et', theme: 'light' }],
  ['/air', { language: 'ru', theme: 'dark' }],
  ['/stations', { language: 'en', theme: 'light' }],
  ['/settings', { language: 'et', theme: 'dark' }],
];

main(async () => {
  exportApp(['--platform', 'web', '--output-dir', FOLDER], 'sample');
  const server = await startServer({ folder: FOLDER, port: 0 });
  await fetch(`${addressOf(server)}/scenario`, { method: 'POST', body: 'warningSet=storm' });
  const browser = await chromium.launch({ executablePath });

  const pictures: string[] = [];
  for (const [path, settings] of SHOTS) {
    const page = await browser.newPage({ ...PHONE, viewport: { width: 390, height: 780 } });
    await seedStorage(page, TEN_STATIONS.slice(0, 3), {
      counties: ['harju', 'parnu'],
      ...settings,
    });
    await page.goto(addressOf(server) + path, { waitUntil: 'networkidle' });
    await page.waitForTimeout(1000);
    pictures.push(
      `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`,
    );
  }

  const sheet = await browser.newPage();
  await sheet.setContent(
    `<main style="display: inline-grid; grid-template-columns: repeat(4, auto); gap: 20px; padding: 20px; background: #777">${pictures.join('')}</main>`,
  );
  await sheet.locator('main').screenshot({ path: 'docs/screens.png' });
  await browser.close();
  server.close();
});
