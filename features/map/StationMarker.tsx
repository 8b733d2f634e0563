import { type ReactNode, useEffect, useRef } from 'react';
import { type MapMarker, Marker } from 'react-native-maps';

import { useTheme } from '@/components/theme';

import type { Mark } from './labels';
import { boxOf, StationMark } from './StationMark';

/** Long enough for the native views to have been laid out. */
const REDRAW_AFTER_MS = 80;

/**
 * Google shows a picture of the mark. `tracksViewChanges` would take one at every frame on iOS,
 * and misses a change of colour on Android, so each change asks for a new picture itself.
 */
export function StationMarker({ mark, onPress }: { mark: Mark; onPress: () => void }): ReactNode {
  const { scheme } = useTheme();
  const marker = useRef<MapMarker>(null);
  const { station, form, text, fontSize, favourite, selected } = mark;
  const { x, y, width, height } = boxOf(mark);

  useEffect(() => {
    const timer = setTimeout(() => marker.current?.redraw(), REDRAW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [scheme, form, text, fontSize, favourite, selected]);

  return (
    <Marker
      ref={marker}
      identifier={station.id}
      coordinate={{ latitude: station.lat, longitude: station.lon }}
      anchor={{ x: x / width, y: y / height }}
      tracksViewChanges={false}
      stopPropagation
      onPress={onPress}
    >
      <StationMark mark={mark} />
    </Marker>
  );
}
