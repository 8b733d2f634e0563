import { millisecondsInMinute } from 'date-fns/constants';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import { type HomeScreen, KINDS, WIDGETS } from '../homeScreen';
import { lastSnapshot, publish } from '../publish';
import type { Snapshot } from '../snapshot';
import { androidWidget } from './Widget';

/** Android wakes the app once for each placed widget. Those this close together share a refresh. */
const SHARED_REFRESH_MS = 5 * millisecondsInMinute;

async function drawAll(snapshot: Snapshot): Promise<void> {
  await Promise.all(
    KINDS.map((kind) =>
      requestWidgetUpdate({
        widgetName: WIDGETS[kind].name,
        renderWidget: (size) => androidWidget(snapshot, kind, Date.now(), size),
      }),
    ),
  );
}

export const homeScreen: HomeScreen = {
  register(refresh) {
    let last: { startedAt: number; run: Promise<unknown> } | undefined;

    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      const kind = KINDS.find((candidate) => WIDGETS[candidate].name === widgetInfo.widgetName);
      if (!kind || widgetAction === 'WIDGET_DELETED') return;

      renderWidget(androidWidget(await lastSnapshot(), kind, Date.now(), widgetInfo));
      if (widgetAction === 'WIDGET_RESIZED') return;

      // A new widget may need a source that the last refresh left out.
      const isRecent = last && Math.abs(Date.now() - last.startedAt) < SHARED_REFRESH_MS;
      if (!isRecent || widgetAction === 'WIDGET_ADDED') {
        last = { startedAt: Date.now(), run: refresh().catch(() => undefined) };
      }
      await last?.run;
    });
  },

  update: () => publish(drawAll),

  async placed() {
    const copies = await Promise.all(KINDS.map((kind) => getWidgetInfo(WIDGETS[kind].name)));
    return KINDS.filter((_, index) => copies[index]!.length > 0);
  },
};
