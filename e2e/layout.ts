import { source as axeSource } from 'axe-core';

import { STATIONS } from '@/weather/stations';

import { expect } from './app';

/** In the page: words that leave the screen or break without a hyphen, and controls too small for a thumb.
 * What scrolls or pans sideways by design has a test id that starts with "sideways". */
function findFaults() {
  const faults = [];
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!shown(node.parentElement)) continue;
    for (const { 0: word, index } of node.data.matchAll(/(?<!\u00ad)[\p{L}\d°−]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()].filter((box) => box.width > 0);
      if (boxes.some((box) => box.top !== boxes[0].top)) faults.push(`broken: ${word}`);
      if (
        !node.parentElement.closest('[data-testid^=sideways]') &&
        boxes.some((box) => box.left < 0 || box.right > innerWidth)
      )
        faults.push(`clipped: ${word}`);
    }
  }
  for (const control of document.querySelectorAll(
    'button, input, select, [role=tab], [role=radio], [role=switch], [role=link]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (shown(control) && Math.min(width, height) < 47.5)
      faults.push(`small: ${control.ariaLabel}`);
  }
  return faults;
}

export async function expectSound(page, where) {
  // Station lists fill in by stages, and the map's is in two parts.
  const rows = page.getByTestId('station-list').locator('> *');
  await expect.poll(async () => (await rows.count()) % STATIONS.length, where).toBe(0);
  await expect.poll(() => page.evaluate(findFaults), where).toEqual([]);
}

/** Needs a viewport tall enough for the page: axe misreads a row that the fold cuts through. */
export async function expectAccessible(page, where) {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate('axe.run()');
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      where,
    )
    .toEqual([]);
}
