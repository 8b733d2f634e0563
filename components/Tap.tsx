import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH_SIZE } from './theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function lightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

/** What every control is made of: a name, room for a thumb, a pressed look and a haptic tap. */
export function Tap({ label, onPress, style, role = 'button', ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => {
        lightHaptic();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});
