import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';

/** An inverted strip. Its children are its actions, drawn in the `ground` tone. */
export function Banner({ message, children }: PropsWithChildren<{ message: string }>): ReactNode {
  const { colours, gutter, stacked } = useTheme();
  return (
    <View
      role="alert"
      style={[
        styles.strip,
        { backgroundColor: colours.ink, paddingHorizontal: children ? gutter : 12 },
        { justifyContent: children ? 'space-between' : 'center' },
      ]}
    >
      <Text
        size="label"
        tone="ground"
        centred={!children}
        style={[styles.message, !stacked && { flex: 1 }]}
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16 },
  message: { paddingVertical: 8 },
});
