// Draws the icon and the splash marks in assets/: an "S" in the app's typeface.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { executablePath } from './chromium';

const SIDE = 1024;
const FONT_FILE =
  require.resolve('@expo-google-fonts/libre-franklin/400Regular/LibreFranklin_400Regular.ttf');

// The marks are smaller: Android crops an adaptive icon and a splash icon to their middle.
const PICTURES = [
  { name: 'icon', ink: '#fff', ground: '#000', size: 820 },
  { name: 'mark-white', ink: '#fff', ground: 'transparent', size: 560 },
  { name: 'mark-black', ink: '#000', ground: 'transparent', size: 560 },
  { name: 'status-bar', ink: '#fff', ground: 'transparent', size: 1200 },
];

async function draw(): Promise<void> {
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  for (const { name, ink, ground, size } of PICTURES) {
    await page.setContent(`<style>
      @font-face { font-family: Franklin; src: url(data:font/ttf;base64,${readFileSync(FONT_FILE, 'base64')}) }
      body { margin: 0; height: ${SIDE}px; display: grid; place-items: center; background: ${ground} }
      div { font: ${size}px Franklin; color: ${ink}; text-box: trim-both cap alphabetic }
    </style><div>S</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: ground === 'transparent' });
  }
  await browser.close();
}

void draw();
