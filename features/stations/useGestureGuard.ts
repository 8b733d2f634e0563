import { useState } from 'react';

/** Long enough for a slow phone. The next touch ends the wait at once. */
const TRAILING_PRESS_MS = 2000;

interface GestureGuard {
  inGesture: () => boolean;
  trackGesture: (underWay: boolean) => void;
  /** For `onStartShouldSetResponderCapture`: it never takes the touch. */
  noteTouch: () => false;
}

function createGuard(): GestureGuard {
  let deafUntil = 0;
  const inGesture = (): boolean => Date.now() < deafUntil;
  return {
    inGesture,
    trackGesture(underWay) {
      if (underWay) deafUntil = Infinity;
      else if (inGesture()) deafUntil = Date.now() + TRAILING_PRESS_MS;
    },
    noteTouch() {
      deafUntil = 0;
      return false;
    },
  };
}

/** A drag or swipe can end in a press, which must not count as a tap. */
export function useGestureGuard(): GestureGuard {
  return useState(createGuard)[0];
}
