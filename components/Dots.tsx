import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

/** Shows a position among pages. Its parent says the same in words. */
export function Dots({ count, index }: { count: number; index: number }): ReactNode {
  const { ink } = useTheme().colours;
  return (
    <View style={styles.row}>
      {Array.from({ length: count }, (_, dot) => (
        <View
          key={dot}
          style={[styles.dot, { borderColor: ink }, dot === index && { backgroundColor: ink }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1 },
});
