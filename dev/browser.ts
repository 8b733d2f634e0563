// Puts a browser page in a given state, for the tests, the screenshots and the benchmark.
import type { Page } from '@playwright/test';

import { pack } from '@/storage/format';
import type { Settings } from '@/storage/settings';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

export const TEN_STATIONS = [
  'tallinn-harku',
  'tartu-toravere',
  'parnu',
  'narva',
  'voru',
  'kihnu',
  'kunda',
  'pakri',
  'turi',
  'valga',
];

/** As if onboarding had been done. What the app stores afterwards survives a reload. */
export async function seedStorage(
  page: Page,
  stationIds: string[],
  settings: Partial<Settings> = {},
): Promise<void> {
  const addedAt = new Date(0).toISOString();
  await page.addInitScript(
    (stored) => {
      if (localStorage.length === 0) Object.assign(localStorage, stored);
    },
    {
      'selge.settings': pack({ onboarded: true, ...settings }),
      'selge.favourites': pack(
        stationIds.map((stationId, position) => ({ stationId, position, addedAt })),
      ),
    },
  );
}

/** Changes the browser's font size setting, which stands for a phone's text size. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
