import { readFileSync } from 'node:fs';

import { CHOICES, LONGEST, NOW, USUAL } from '@/dev/widgetGallery/samples';
import { localeFor } from '@/i18n';

import { drawingAt } from './drawing';
import { GLYPHS } from './glyphs';
import { KINDS } from './homeScreen';
import { CANVAS } from './layouts';
import { writeSnapshot } from './words';
import { writeWind } from './words/readings';

/** By how much the parts, or those of any column among them, exceed their height. */
function excess(parts, height) {
  const lengths = parts.map((part) => part.height ?? part.size).filter(Number.isFinite);
  const left = lengths.reduce((rest, length) => rest - length, height);
  const inColumns = parts.flatMap((row) =>
    (row.parts ?? [])
      .filter(({ is }) => is === 'column')
      .map((column) => excess(column.parts, row.height === 'free' ? left : row.height)),
  );
  return Math.max(-left, ...inColumns);
}

test.each(KINDS)('the fullest %s widget fits its height at every size', (kind) => {
  const forecast = LONGEST.forecast.map((day) => ({ ...day, fetchedAt: '2027-01-06T12:00:00Z' }));
  const snapshot = writeSnapshot({ ...CHOICES, language: 'ru' }, { ...LONGEST, forecast }, NOW);
  const tooLow = [];
  const base = CANVAS[kind].height;
  for (let height = Math.round(base * 0.78); height <= base * 1.6; height++) {
    for (const now of [NOW, NOW + 86_400_000]) {
      const { parts, padding } = drawingAt(snapshot, kind, now, height / base);
      if (excess(parts, height - 2 * padding) > 0) tooLow.push(height);
    }
  }
  expect(tooLow).toEqual([]);
});

test('a long forecast loses whole sentences, which a screen reader still hears', () => {
  const snapshot = writeSnapshot(CHOICES, USUAL, NOW);
  const sentence = 'Sleet and rain will spread from the islands to the east.';
  const outlook = `${sentence} ${sentence} ${sentence} Fog.`;
  Object.assign(snapshot.content.forecast.periods[0], { outlook, shortOutlook: outlook });
  const { parts, spoken } = drawingAt(snapshot, 'large', NOW, 1);
  expect(parts.find(({ is }) => is === 'text').text).toBe(`${sentence} ${sentence}`);
  expect(spoken).toContain('Fog.');
});

test('a forecast with no room for both keeps its hazards and drops its wind', () => {
  const mentions = [{ kind: 'blizzard', extent: 'many' }, { kind: 'glaze' }, { kind: 'slippery' }];
  const forecast = [{ ...LONGEST.forecast[0], nightDetails: { mentions, temperatures: [] } }];
  const { parts } = drawingAt(writeSnapshot(CHOICES, { ...USUAL, forecast }, NOW), 'large', NOW, 1);
  const { text } = parts.find(({ is }) => is === 'text');
  expect(text).toContain('slippery');
  expect(text).not.toContain('wind');
});

test.each([
  [{ windMs: 5, gustMs: 9.2 }, '18 km/h, gusts 33'],
  [{ windMs: 5 }, '18 km/h, gusts —'],
  [{ gustMs: 5 }, '—, gusts 18 km/h'],
  [{ windMs: 0, gustMs: 0, windDirDeg: 0 }, 'Calm'],
  [{ windMs: 0, gustMs: 2, windDirDeg: 0 }, '0 km/h, gusts 7'],
  [{}, '—'],
])('the wind %j reads "%s"', (readings, text) => {
  const { label, value } = writeWind(localeFor({ ...CHOICES, windUnit: 'kmh' }), readings);
  expect([label, value.replaceAll('\u00a0', ' ')]).toEqual(['Wind', text]);
});

test("each glyph is the icon font's character for the app's drawing", () => {
  const css = readFileSync(require.resolve('weather-icons2/css/weather-icons.css'), 'utf8');
  const rules = [...css.matchAll(/\.wi-([\w-]+):before {\s*content: "\\(\w+)"/g)];
  const font = rules.map(([, name, code]) => [name, String.fromCharCode(parseInt(code, 16))]);
  expect(Object.fromEntries(font)).toMatchObject(GLYPHS);
});
