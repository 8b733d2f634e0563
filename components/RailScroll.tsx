import { type ReactNode, type Ref, useMemo, useState } from 'react';
import {
  Animated,
  Platform,
  type ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';

import { useTheme } from './theme';

const RAIL_MARGIN = 8;
const SHORTEST_THUMB = 24;

export type RailScrollProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A vertical scroll view inside the gutters, with a thin rail while there is more to see. */
export function RailScroll(props: RailScrollProps): ReactNode {
  const { colours, gutter } = useTheme();
  const [offset] = useState(() => new Animated.Value(0));
  const [viewport, setViewport] = useState(0);
  const [content, setContent] = useState(0);
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: offset } } }], {
        useNativeDriver: Platform.OS !== 'web',
      }),
    [offset],
  );

  const hidden = content - viewport;
  const rail = viewport - 2 * RAIL_MARGIN;
  const thumb = Math.max(SHORTEST_THUMB, (rail * viewport) / content);
  const inked = { backgroundColor: colours.ink };

  return (
    <View style={styles.frame}>
      <Animated.ScrollView
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={onScroll}
        onLayout={(event) => setViewport(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContent(height)}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
        {...props}
      />
      {viewport > 0 && hidden > 1 && (
        <View style={[styles.rail, inked, { right: gutter / 3 }]}>
          <Animated.View
            style={[
              styles.thumb,
              inked,
              {
                height: thumb,
                transform: [
                  {
                    translateY: offset.interpolate({
                      inputRange: [0, hidden],
                      outputRange: [0, rail - thumb],
                      extrapolate: 'clamp',
                    }),
                  },
                ],
              },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: 16 },
  rail: {
    position: 'absolute',
    top: RAIL_MARGIN,
    bottom: RAIL_MARGIN,
    width: 1,
    pointerEvents: 'none',
  },
  thumb: { width: 5, marginLeft: -2 },
});
