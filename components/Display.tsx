import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONT, useTheme } from './theme';

/** The size of display type: it follows the system's, until a line of `ems` fills the column. */
export function useDisplaySize(size: number, ems: number): number {
  const { fontScale, lineWidth } = useTheme();
  return Math.floor(Math.min(size * fontScale, lineWidth / ems));
}

/** A big figure or word that must stay on one line. Its size comes from `useDisplaySize`. */
export function Display({ size, ...rest }: Omit<TextProps, 'style'> & { size: number }): ReactNode {
  const { colours } = useTheme();
  const style = { fontFamily: FONT, fontSize: size, lineHeight: size * 1.2, color: colours.ink };
  return <Text allowFontScaling={false} style={style} {...rest} />;
}
