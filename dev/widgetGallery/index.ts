// Draws both platforms' widgets in a browser, checks that they fit, and takes the README's picture.
import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { executablePath } from '../../scripts/chromium';
import { main } from '../../scripts/tools';
import { galleryPage } from './page';
import { loadTrees } from './trees';

const PAGE = 'build/widgets.html';
const PICTURE = 'docs/widgets.png';
const SMALLEST_TEXT = 9;
const SMALLEST_MARGIN = 6;

interface Fit {
  name: string;
  sizes: { text: string; size: number }[];
  /** The room under the last line. */
  margin: number;
}

function faultsOf({ name, sizes, margin }: Fit): string[] {
  const tiny = sizes.filter(({ size }) => size < SMALLEST_TEXT);
  return [
    ...tiny.map(({ text, size }) => `${name}: "${text}" shrinks to ${size}`),
    ...(margin < SMALLEST_MARGIN ? [`${name}: the text runs to the bottom edge`] : []),
  ];
}

main(async () => {
  writeFileSync(PAGE, galleryPage(await loadTrees()));
  const address = pathToFileURL(PAGE).href;
  console.log(`The gallery is at ${address}`);

  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  await page.goto(address);
  const fits = await page.evaluate<Fit[]>('window.fitted');
  await page.locator('#preview').screenshot({ path: PICTURE });
  await browser.close();

  const faults = fits.flatMap(faultsOf);
  if (faults.length > 0) throw new Error(faults.join('\n'));
  console.log(`All ${fits.length} widgets fit. Wrote ${PICTURE}`);
});
