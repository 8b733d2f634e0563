import type { WidgetTimelineEntry } from 'expo-widgets';

import { PALETTES } from '@/design/tokens';

import { drawingAt } from '../drawing';
import type { Kind } from '../homeScreen';
import type { Drawing } from '../parts';
import { changesAfter } from '../shown';
import type { Snapshot } from '../snapshot';

export interface EntryProps extends Pick<Snapshot, 'scheme'> {
  drawing: Drawing;
  palettes: typeof PALETTES;
}

/**
 * A widget is not told its size, which follows from the screen's shorter side: the table is in
 * Apple's Human Interface Guidelines. An iPad's widgets can be as small as any iPhone's.
 */
export function scaleFor(screenWidth: number): number {
  if (screenWidth < 360 || screenWidth > 600) return 1;
  if (screenWidth < 390) return 1.04;
  return screenWidth < 428 ? 1.11 : 1.2;
}

/** The extension cannot run the app's rules, so it gets an entry for each change to come. */
export function timeline(
  snapshot: Snapshot,
  kind: Kind,
  now: number,
  scale: number,
): WidgetTimelineEntry<EntryProps>[] {
  const { content, scheme } = snapshot;
  return [now, ...(content ? changesAfter(content, now) : [])]
    .map((time) => ({
      date: new Date(time),
      props: {
        drawing: drawingAt(snapshot, kind, time, scale),
        palettes: PALETTES,
        ...(scheme && { scheme }),
      },
    }))
    .filter(({ props }, at, all) => JSON.stringify(props) !== JSON.stringify(all[at - 1]?.props));
}
