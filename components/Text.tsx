import { Children, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  Platform,
  type TextStyle,
} from 'react-native';

import { hyphenate } from './hyphenate';
import { FONT, type Theme, type Tone, type TypeSize, useTheme } from './theme';

/** A generous average for Libre Franklin's lower case, in ems. */
const LETTER_WIDTH = 0.6;

export interface TextProps extends NativeTextProps {
  size?: TypeSize;
  tone?: Tone;
  centred?: boolean;
  /** How much of the line is taken by what stands beside the text. */
  indent?: number;
}

export function typeStyle(
  theme: Theme,
  size: TypeSize,
  tone: Tone,
): TextStyle & { fontSize: number } {
  // A phone applies its text size by itself.
  const fontSize = theme.sizes[size] * (Platform.OS === 'web' ? theme.fontScale : 1);
  return { fontFamily: FONT, fontSize, color: theme.colours[tone] };
}

export function Text({
  size = 'prose',
  tone = 'ink',
  centred,
  indent = 0,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const theme = useTheme();
  const type = typeStyle(theme, size, tone);
  const lettersPerLine =
    (theme.lineWidth - indent) / (theme.sizes[size] * theme.fontScale * LETTER_WIDTH);

  return (
    <NativeText
      android_hyphenationFrequency={theme.stacked ? 'normal' : 'none'}
      style={[
        type,
        { lineHeight: Math.round(type.fontSize * (size === 'prose' ? 1.4 : 1.25)), flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? hyphenate(child, lettersPerLine) : child,
      )}
    </NativeText>
  );
}
