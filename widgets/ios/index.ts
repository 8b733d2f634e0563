import { createWidget } from 'expo-widgets';
import { Dimensions } from 'react-native';

import { type HomeScreen, KINDS, WIDGETS } from '../homeScreen';
import { publish } from '../publish';
import type { Snapshot } from '../snapshot';
import { scaleFor, timeline } from './timeline';
import { Widget } from './Widget';

const AFTER_START_MS = 1000;

async function scheduleAll(snapshot: Snapshot): Promise<void> {
  const { width, height } = Dimensions.get('screen');
  const scale = scaleFor(Math.min(width, height));
  for (const kind of KINDS) {
    const widget = createWidget(WIDGETS[kind].name, Widget);
    widget.updateTimeline(timeline(snapshot, kind, Date.now(), scale));
  }
}

export const homeScreen: HomeScreen = {
  // A widget is blank until it has been handed something, also before onboarding.
  register() {
    setTimeout(() => publish(scheduleAll).catch(() => undefined), AFTER_START_MS);
  },
  update: () => publish(scheduleAll),
  // expo-widgets cannot tell.
  placed: async () => KINDS,
};
