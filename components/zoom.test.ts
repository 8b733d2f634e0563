import * as fc from 'fast-check';

import { contentAt, fitInto, withinBounds, zoomAbout } from './zoom';

const frame = { width: 400, height: 300 };
const stage = { frame, content: frame, maxZoom: 8 };
const WHOLE = { zoom: 1, x: 0, y: 0 };

test('content is fitted by its tighter side', () => {
  expect(fitInto(frame, 2)).toEqual({ width: 400, height: 200 });
  expect(fitInto(frame, 1)).toEqual({ width: 300, height: 300 });
});

test('what is under the fingers stays there', () => {
  const spot = { x: 90, y: 240 };
  const pose = zoomAbout(stage, zoomAbout(stage, WHOLE, 2, spot), 2, spot);
  expect(pose.zoom).toBe(4);
  expect(contentAt(stage, pose, spot)).toEqual(spot);
});

test('no run of pinches and drags uncovers the frame or passes the limits', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const move = fc.record({ factor: number(0.1, 10), x: number(-900, 900), y: number(-900, 900) });
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const pose = moves.reduce((from, { factor, x, y }) => {
        const dragged = withinBounds(stage, { ...from, x: from.x + x, y: from.y + y });
        return zoomAbout(stage, dragged, factor, { x, y });
      }, WHOLE);
      const first = contentAt(stage, pose, { x: 0, y: 0 });
      const last = contentAt(stage, pose, { x: 400, y: 300 });
      expect(Math.min(first.x, first.y, 400 - last.x, 300 - last.y)).toBeGreaterThan(-1e-9);
      expect(pose.zoom).toBeLessThanOrEqual(8);
    }),
  );
});

test('content lower than its frame stays centred while it pans sideways', () => {
  const wide = { ...stage, content: { width: 400, height: 100 } };
  expect(withinBounds(wide, { zoom: 2, x: 500, y: 80 })).toEqual({ zoom: 2, x: 200, y: 0 });
});
