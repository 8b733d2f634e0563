import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from './buttons';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  action: string;
  icon: IconName;
  onPress: () => void;
}

/** An empty or failed state: one sentence, and what to do about it. */
export function Remedy({ message, action, icon, onPress }: Props): ReactNode {
  return (
    <View style={styles.block}>
      <Text centred>{message}</Text>
      <TextButton
        label={action}
        before={icon}
        size="value"
        onPress={onPress}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingVertical: 24 },
  action: { alignSelf: 'center' },
});
