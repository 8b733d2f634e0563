import { type PropsWithChildren, type ReactNode, use } from 'react';
import { Animated } from 'react-native';

import { useTheme } from '@/components/theme';

import { ScrollOffset } from './scrollOffset';

/** Stays at the left edge while the hours scroll past. */
export function Pinned({ children }: PropsWithChildren): ReactNode {
  const width = useTheme().lineWidth;
  const transform = [{ translateX: use(ScrollOffset) }];
  return (
    <Animated.View style={{ flexDirection: 'row', width, transform }}>{children}</Animated.View>
  );
}
