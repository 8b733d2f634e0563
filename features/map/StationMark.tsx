import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { FONT, useTheme } from '@/components/theme';
import type { Size, Spot } from '@/components/zoom';

import type { Mark } from './labels';

const DOT = 3;

/** A mark's size, and where in it the station lies. */
export function boxOf({ form, width, height, shift }: Mark): Size & Spot {
  return form === 'label'
    ? { width, height, x: width / 2 - shift.x, y: height / 2 - shift.y }
    : { width: DOT, height: DOT, x: DOT / 2, y: DOT / 2 };
}

/** A station on either map: its temperature, inverted for a favourite, or a dot. */
export function StationMark({ mark, style }: { mark: Mark; style?: ViewStyle }): ReactNode {
  const { ink, ground, muted } = useTheme().colours;
  const { form, favourite, selected, fontSize } = mark;
  const { width, height } = boxOf(mark);
  return (
    // A marker is cut to the size of its first native view, so this one must not be flattened.
    <View
      collapsable={false}
      testID={`${form}-${mark.station.id}`}
      style={[
        { width, height },
        form === 'dot' && { backgroundColor: muted, borderRadius: DOT / 2 },
        form === 'label' && favourite && { backgroundColor: ink },
        style,
      ]}
    >
      {form === 'label' && (
        <Text
          allowFontScaling={false}
          style={[styles.figure, { fontSize, lineHeight: height, color: favourite ? ground : ink }]}
        >
          {mark.text}
        </Text>
      )}
      {selected && (
        <View style={[styles.underline, { backgroundColor: favourite ? ground : ink }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins leave room for a phone's bold text, which would otherwise wrap.
  figure: { fontFamily: FONT, textAlign: 'center', marginHorizontal: -8 },
  underline: { position: 'absolute', left: 2, right: 2, bottom: 1, height: 2 },
});
