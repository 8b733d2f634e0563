import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { AccessibilityInfo, BackHandler, type View } from 'react-native';

/**
 * Android's back closes the sheet, and a screen reader moves to the view with the returned ref
 * whenever the subject changes.
 */
export function useSheet(subject: string, close: () => void): RefObject<View | null> {
  const start = useRef<View>(null);

  useEffect(() => {
    if (start.current) AccessibilityInfo.sendAccessibilityEvent(start.current, 'focus');
  }, [subject]);

  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => listener.remove();
    }, [close]),
  );

  return start;
}
