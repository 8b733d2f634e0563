import * as fc from 'fast-check';

import { findStation, STATIONS } from '@/weather/stations';

import { cameraOver, levelFor, MIDDLE, zoomOf } from './camera';
import { marksAt, planLabels, stationAt } from './labels';
import { mapHeight, MAX_ZOOM, project, SPAN_DEG } from './projection';

const everywhere = (tempC) => new Map(STATIONS.map(({ id }) => [id, tempC]));
const plan = (wish = {}) =>
  planLabels({ temperatures: everywhere(-12), favourites: [], width: 362, fontScale: 1, ...wish });
const labelled = (marks) => marks.filter(({ form }) => form === 'label');
const idsAt = (...args) => labelled(marksAt(...args)).map(({ station }) => station.id);

function edges({ spot, shift, width, height }, zoom) {
  const [x, y] = [spot.x * zoom + shift.x, spot.y * zoom + shift.y];
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

const anyTemperature = fc.option(fc.integer({ min: -45, max: 38 }), { nil: undefined });
const anyZoom = fc.integer({ min: 0, max: 500 }).map((step) => MAX_ZOOM ** (step / 500));
const anyWish = fc.record({
  temperatures: fc
    .tuple(...STATIONS.map(({ id }) => fc.tuple(fc.constant(id), anyTemperature)))
    .map((entries) => new Map(entries)),
  favourites: fc.shuffledSubarray([...STATIONS], { maxLength: 10 }),
  width: fc.integer({ min: 300, max: 540 }),
  fontScale: fc.constantFrom(0.85, 1, 1.25, 1.5, 2, 3.1),
});
const anySelection = fc.option(fc.constantFrom(...STATIONS), { nil: undefined });

test('labels never overlap', () => {
  fc.assert(
    fc.property(anyWish, anyZoom, anySelection, (wish, zoom, selected) => {
      const boxes = labelled(marksAt(plan(wish), zoom, selected)).map((mark) => edges(mark, zoom));
      const meet = (a, b) =>
        a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      expect(boxes.filter((a) => boxes.some((b) => meet(a, b)))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test('no label crosses the edge of the whole map', () => {
  fc.assert(
    fc.property(anyWish, (wish) => {
      const margins = plan(wish).flatMap((label) => {
        const { left, right, top, bottom } = edges(label, 1);
        return [left, top, wish.width - right, mapHeight(wish.width) - bottom];
      });
      expect(Math.min(...margins)).toBeGreaterThan(-1e-9);
    }),
  );
});

test('zooming in takes no label away, and the first favourite always has one', () => {
  fc.assert(
    fc.property(anyWish, anyZoom, (wish, zoom) => {
      const labels = plan(wish);
      const first = wish.favourites.slice(0, 1).map(({ id }) => id);
      expect(idsAt(labels, zoom)).toEqual(expect.arrayContaining(first));
      expect(idsAt(labels, zoom * 1.3)).toEqual(expect.arrayContaining(idsAt(labels, zoom)));
    }),
  );
});

test('each doubling shows more labels, until every station has one', () => {
  const counts = [1, 2, 4, 8, MAX_ZOOM].map((zoom) => idsAt(plan(), zoom).length);
  expect(counts[0]).toBeGreaterThanOrEqual(14);
  counts.slice(1).forEach((count, index) => expect(count).toBeGreaterThan(counts[index]));
  expect(counts.at(-1)).toBe(STATIONS.length);
});

test('a favourite takes the place of a town, and the selected station that of a favourite', () => {
  const nearTallinn = (ids) => ids.filter((id) => ['tallinn-harku', 'huuru'].includes(id));
  const withFavourite = plan({ favourites: [findStation('huuru')] });
  expect(nearTallinn(idsAt(plan(), 1))).toEqual(['tallinn-harku']);
  expect(nearTallinn(idsAt(withFavourite, 1))).toEqual(['huuru']);
  expect(nearTallinn(idsAt(withFavourite, 1, findStation('tallinn-harku')))).toEqual([
    'tallinn-harku',
  ]);
});

test('with no temperature a favourite shows a dash, and any other station a dot', () => {
  const labels = plan({ temperatures: new Map(), favourites: [findStation('voru')] });
  expect(labelled(marksAt(labels, MAX_ZOOM))).toMatchObject([
    { station: { id: 'voru' }, text: '—' },
  ]);
});

test('a tap anywhere on a label means its station', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(anyWish, anyZoom, share, share, (wish, zoom, across, down) => {
      const marks = marksAt(plan(wish), zoom);
      const missed = labelled(marks).filter((mark) => {
        const { left, top } = edges(mark, zoom);
        const tap = {
          x: (left + mark.width * across) / zoom,
          y: (top + mark.height * down) / zoom,
        };
        return stationAt(marks, tap, zoom) !== mark.station;
      });
      expect(missed).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

test('a tap beside a label counts, and one on the open sea does not', () => {
  const marks = marksAt(plan(), 1);
  const { spot } = marks.find(({ station }) => station.id === 'ruhnu');
  expect(stationAt(marks, { x: spot.x, y: spot.y + 30 }, 1).id).toBe('ruhnu');
  expect(stationAt(marks, { x: 5, y: 5 }, 1)).toBeUndefined();
});

test("Google's map starts where the outlines are, and at their scale", () => {
  const { x, y } = project({ lat: MIDDLE.latitude, lon: MIDDLE.longitude });
  expect(x * 362).toBeCloseTo(181, 0);
  expect(y * 362).toBeCloseTo(mapHeight(362) / 2, 0);
  // At level 6 the world is 16,384 wide.
  expect(levelFor(1, (16384 * SPAN_DEG) / 360)).toBeCloseTo(6);
  expect(zoomOf({ longitudeDelta: SPAN_DEG / 3.999 })).toBe(4);
  expect(zoomOf({ longitudeDelta: SPAN_DEG / 3.9 })).toBeLessThan(3.9);
  expect(cameraOver({ latitude: 0, longitude: 26 }, 7).center).toEqual({
    latitude: 57.42,
    longitude: 26,
  });
});
