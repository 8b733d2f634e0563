import earlier from '@material-design-icons/svg/filled/chevron_left.svg';
import later from '@material-design-icons/svg/filled/chevron_right.svg';
import { type PropsWithChildren, type ReactNode, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  Platform,
  type ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { Glyph } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Tap } from '@/components/Tap';
import { useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';

import { ScrollOffset } from './scrollOffset';

const TURNS = [
  { name: 'earlier', Drawing: earlier, step: -1 },
  { name: 'later', Drawing: later, step: 1 },
] as const;

interface Props {
  title: string;
  columns: number;
  /** How many of them fill the line. */
  inView: number;
  /** The top row, which depends on the first column in view. */
  renderTop: (first: number) => ReactNode;
}

/** Columns that scroll sideways under a title, with two buttons that turn them a line at a time. */
export function Sideways({
  title,
  columns,
  inView,
  renderTop,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useLocale();
  const { lineWidth, stacked } = useTheme();
  const column = lineWidth / inView;
  const scroller = useRef<ScrollView>(null);
  const [offset] = useState(() => new Animated.Value(0));
  const [first, setFirst] = useState(0);
  const onScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: offset } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }) => setFirst(Math.round(nativeEvent.contentOffset.x / column)),
      }),
    [offset, column],
  );

  return (
    <>
      <View style={!stacked && styles.heading}>
        <SectionLabel>{title}</SectionLabel>
        <View style={[styles.turns, stacked ? styles.below : styles.beside]}>
          {TURNS.map(({ name, Drawing, step }) => {
            const target = Math.max(0, Math.min(first + step * inView, columns - inView));
            const atEnd = (target - first) * step <= 0;
            return (
              <Tap
                key={name}
                label={t(`hourly.${name}`)}
                disabled={atEnd}
                onPress={() => scroller.current?.scrollTo({ x: target * column, animated: false })}
                style={[styles.turn, atEnd && styles.idle]}
              >
                <Glyph Drawing={Drawing} size={stacked ? 40 : 28} />
              </Tap>
            );
          })}
        </View>
      </View>
      <Animated.ScrollView
        ref={scroller}
        testID="sideways-hours"
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        snapToInterval={column}
        scrollEventThrottle={16}
        onScroll={onScroll}
        style={styles.scroller}
      >
        <View style={{ width: Math.max(columns, inView) * column }}>
          {renderTop(Math.max(0, first))}
          <ScrollOffset value={offset}>{children}</ScrollOffset>
        </View>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  turns: { flexDirection: 'row', justifyContent: 'space-between' },
  // The arrows line up with the title and with the edge of the text.
  beside: { marginTop: 18, marginRight: -10 },
  below: { marginHorizontal: -14 },
  turn: { alignItems: 'center' },
  idle: { opacity: 0.3 },
  scroller: { flexGrow: 0 },
});
