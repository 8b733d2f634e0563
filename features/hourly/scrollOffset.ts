import { createContext } from 'react';
import type { Animated } from 'react-native';

/** How far the hours have been scrolled. */
export const ScrollOffset = createContext<Animated.Value | 0>(0);
