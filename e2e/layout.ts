import { source as axeSource } from 'axe-core';

import { STATIONS } from '@/weather/stations';

import { expect } from './app';

/**
 * In the page: words that leave the screen, are cut by their box, lie on another or break without a
 * hyphen, and controls too small for a thumb. What pans by design has a test id "sideways…".
 */
export function findFaults() {
  const faults = [];
  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const frameOf = (element, overflow) =>
    element === document.body || overflow.test(getComputedStyle(element).overflowY)
      ? element
      : frameOf(element.parentElement, overflow);
  // A letter's box is taller than its ink, so only the middle half of each counts.
  const core = ({ left, right, top, bottom, height }) => ({
    left: left + 1,
    right: right - 1,
    top: top + height / 4,
    bottom: bottom - height / 4,
  });
  const meet = (a, b) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

  const placed = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const parent = node.parentElement;
    if (!shown(parent)) continue;
    const scroller = frameOf(parent, /auto|scroll/);
    const cutter = frameOf(parent, /auto|scroll|hidden/);
    const pans = parent.closest('[data-testid^=sideways]');

    for (const { 0: word, index } of node.data.matchAll(/(?<!\u00ad)[\p{L}\d°−]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (lines.length === 0) continue;
      if (lines.some(({ top }) => top !== lines[0].top)) faults.push(`broken: ${word}`);

      const box = core(lines[0]);
      const cut = cutter !== scroller && box.bottom > cutter.getBoundingClientRect().bottom;
      if (!pans && (cut || box.left < 1 || box.right > innerWidth - 1))
        faults.push(`clipped: ${word}`);
      const under = placed.find((other) => other.scroller === scroller && meet(other.box, box));
      if (under) faults.push(`overlapping: ${under.word}, ${word}`);
      placed.push({ word, box, scroller });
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
