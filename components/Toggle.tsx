import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from './Tap';
import { Text } from './Text';
import { useTheme } from './theme';

/** From the toggle's left edge to its label, for lining up what belongs under it. */
export const TOGGLE_INDENT = 42;

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A line with a dot: hollow and left when off, filled and right when on. */
export function Toggle({ label, on, onChange }: Props): ReactNode {
  const { ink } = useTheme().colours;
  return (
    <Tap
      role="switch"
      aria-checked={on}
      label={label}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <View style={[styles.mark, { flexDirection: on ? 'row-reverse' : 'row' }]}>
        <View style={[styles.dot, { borderColor: ink }, on && { backgroundColor: ink }]} />
        <View style={[styles.line, { backgroundColor: ink }]} />
      </View>
      <Text size="value" indent={TOGGLE_INDENT}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: 11,
  },
  mark: { alignItems: 'center', width: 26, marginRight: TOGGLE_INDENT - 26 },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  line: { flex: 1, height: 2 },
});
