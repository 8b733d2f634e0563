import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from './theme';
import {
  contentAt,
  fitInto,
  type Pose,
  type Size,
  type Spot,
  withinBounds,
  zoomAbout,
} from './zoom';
import { ZOOM_STEP, ZoomButtons } from './ZoomButtons';

const WHOLE: Pose = { zoom: 1, x: 0, y: 0 };
const GLIDE_MS = 180;
const DOUBLE_TAP_MS = 220;
const TAP_SLIP = 12;

/** What the last gesture left in view. Lengths are those of the content at zoom 1. */
export interface Sight extends Size {
  zoom: number;
  /** What is in the middle of the frame. */
  middle: Spot;
}

interface Props {
  /** The content's width over its height. Without it the content fills the frame. */
  aspectRatio?: number;
  /** The frame's. Without it the frame takes the room that there is. */
  size?: Size;
  maxZoom?: number;
  /** Stands beside the + and − buttons, under the frame. */
  caption?: ReactNode;
  onTap?: (spot: Spot, sight: Sight) => void;
  children: ReactNode | ((sight: Sight) => ReactNode);
}

/**
 * Pinch, drag and double tap, with buttons that zoom too. A screen takes it from `Deferred` in
 * features/deferred: an import of this file, or a second `import()`, slows the first screen.
 */
export function Zoomable({
  aspectRatio,
  size,
  maxZoom = 8,
  caption,
  onTap,
  children,
}: Props): ReactNode {
  const { columnWidth } = useTheme();
  const [room, setRoom] = useState<Size>({ width: columnWidth, height: columnWidth });
  const frame = size ?? room;
  const content = aspectRatio ? fitInto(frame, aspectRatio) : frame;
  const stage = { frame, content, maxZoom };
  const middle = { x: frame.width / 2, y: frame.height / 2 };

  // Fingers move `live` on the UI thread, and React hears of it when they lift.
  const live = useSharedValue(WHOLE);
  const focus = useSharedValue(middle);
  const [pose, setPose] = useState(WHOLE);
  const sight = { ...content, zoom: pose.zoom, middle: contentAt(stage, pose, middle) };
  const zoomed = pose.zoom > 1;

  function glide(factor: number, spot = middle): void {
    const next = zoomAbout(stage, pose, factor, spot);
    live.set(withTiming({ ...next }, { duration: GLIDE_MS }));
    setPose(next);
  }

  function rest(): void {
    'worklet';
    scheduleOnRN(setPose, live.get());
  }

  const pinch = Gesture.Pinch()
    // The pinch's own focal point is measured from the page in a browser, not from the frame.
    .onTouchesMove(({ allTouches: [a, b] }) => {
      if (a && b) focus.set({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
    })
    .onChange(({ scaleChange }) => live.set(zoomAbout(stage, live.get(), scaleChange, focus.get())))
    .onEnd(rest);
  // Claims two fingers at their first move: a page would start to scroll before a pinch is known.
  const grip = Gesture.Pan().minPointers(2).minDistance(0);
  // Until there is something to pan, a drag scrolls the page.
  const pan = Gesture.Pan()
    .enabled(zoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { zoom, x, y } = live.get();
      live.set(withinBounds(stage, { zoom, x: x + changeX, y: y + changeY }));
    })
    .onEnd(rest);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(2 * TAP_SLIP)
    .runOnJS(true)
    .onStart((spot) => glide(pose.zoom < maxZoom ? ZOOM_STEP : 1 / maxZoom, spot));
  const tap = Gesture.Tap()
    .maxDistance(TAP_SLIP)
    .runOnJS(true)
    .onStart((spot) => onTap?.(contentAt(stage, pose, spot), sight));

  const moved = useAnimatedStyle(() => {
    const { zoom, x, y } = live.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureHandlerRootView style={!size && styles.grow}>
      <GestureDetector
        gesture={Gesture.Race(
          Gesture.Simultaneous(pinch, grip, pan),
          Gesture.Exclusive(doubleTap, tap),
        )}
        touchAction={zoomed ? 'none' : 'pan-y'}
      >
        <View
          testID="sideways-zoom"
          collapsable={false}
          // A browser's pull to refresh must not take a pan for a pull.
          onTouchEnd={(event) => zoomed && event.stopPropagation()}
          onLayout={({ nativeEvent: { layout } }) => {
            if (!size) setRoom({ width: layout.width, height: layout.height });
          }}
          style={[styles.frame, size ? [size, styles.centred] : styles.grow]}
        >
          <Animated.View style={[content, moved]}>
            {typeof children === 'function' ? children(sight) : children}
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomButtons zoom={pose.zoom} maxZoom={maxZoom} onZoom={glide} caption={caption} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  centred: { alignSelf: 'center' },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
