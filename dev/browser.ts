// Puts a browser page in a given state, for the tests, the screenshots and the benchmark.
import type { Page, Route } from '@playwright/test';

import { pack } from '@/storage/format';
import type { Settings } from '@/storage/settings';

import { providerUrl } from './liveGateway';
import { sampleReply } from './standIn';
import type { Scenario } from './standIn/scenario';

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

/** Answers a request to a provider as the stand-in would, or with `body`. A slow reply never comes. */
export async function answerWithSample(
  route: Route,
  now: number,
  scenario: Scenario,
  body?: string,
): Promise<void> {
  const request = route.request();
  const reply = sampleReply(providerUrl(request.url()), now, scenario, request.headers());
  if (!reply) return route.abort();
  if (reply.delayMs) return;
  const { status, type, headers } = reply;
  return route.fulfill({ status, headers, contentType: type, body: body ?? reply.body });
}
