import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';

import type { Pair } from './pairs';

/** A unit longer than this ("мм рт. ст.") is set smaller, to fit its column. */
const SHORT_UNIT = 6;
/** So is a word like "Tuulevaikus". */
const LONG_WORD = /^\D{10,}$/;
/** Average widths at 100% text, for telling whether pairs fit on one line. */
const LETTER_WIDTH = { label: 9, value: 14 };

function Value({ value, unit = '', windFromDeg }: Pair): ReactNode {
  const { fontScale } = useTheme();
  return (
    <View style={styles.value}>
      <Text size={LONG_WORD.test(value) ? 'prose' : 'value'}>
        {value}
        {unit.length > SHORT_UNIT ? (
          <Text size="label" style={styles.inline}>
            {unit}
          </Text>
        ) : (
          unit
        )}
      </Text>
      {windFromDeg !== undefined && (
        // The arrow flies with the wind: one from the north points down.
        <View style={{ transform: [{ rotate: `${windFromDeg}deg` }] }}>
          <Icon name="down" size={22 * fontScale} />
        </View>
      )}
    </View>
  );
}

/** Pairs in two columns, or `spread` along one line if they fit. One column in large text. */
export function PairGrid({ pairs, spread }: { pairs: Pair[]; spread?: boolean }): ReactNode {
  const { stacked, lineWidth, fontScale } = useTheme();
  const widths = pairs.map(({ label, value }) =>
    Math.max(label.length * LETTER_WIDTH.label, value.length * LETTER_WIDTH.value),
  );
  const oneLine =
    spread &&
    widths.reduce((sum, width) => sum + LETTER_WIDTH.value + width) * fontScale < lineWidth;
  const cell = stacked ? styles.whole : oneLine ? styles.spread : styles.half;
  return (
    <View style={styles.grid}>
      {pairs.map((pair) => (
        <View key={pair.label} accessible role="group" aria-label={pair.spoken} style={cell}>
          <Text size="label" tone="muted">
            {pair.label}
          </Text>
          <Value {...pair} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 8,
    rowGap: 14,
    marginTop: 24,
  },
  whole: { width: '100%' },
  half: { flexBasis: '40%', flexGrow: 1 },
  spread: { flexGrow: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // Android would give the whole line the height of its smaller part.
  inline: { lineHeight: undefined },
});
