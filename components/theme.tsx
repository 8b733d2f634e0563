import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';

import { FONT_NAMES, PALETTES } from '@/design/tokens';
import { useFontScale } from '@/hooks/useFontScale';
import { useSetting } from '@/hooks/useSetting';

export { HAZARD_COLOURS } from '@/design/tokens';

export const FONT = Platform.OS === 'ios' ? FONT_NAMES.ios : FONT_NAMES.android;
export const HERO_SIZE = 88;
export const TOUCH_SIZE = 48;

const TYPE_SIZES = { value: 26, prose: 20, label: 16 };
const MAX_COLUMN = 560;
/** With less width than this for each unit of text scale, a screen is narrow. */
const ROOMY_WIDTH = 340;
/** With less than this, two columns no longer fit. */
const TWO_COLUMN_WIDTH = 300;
/** With less than this, even one column holds only a word or so of the largest type. */
const ONE_WORD_WIDTH = 230;

export type Tone = keyof typeof PALETTES.dark;
export type TypeSize = keyof typeof TYPE_SIZES;

export interface Theme {
  scheme: keyof typeof PALETTES;
  colours: Record<Tone, string>;
  sizes: Record<TypeSize, number>;
  fontScale: number;
  columnWidth: number;
  gutter: number;
  /** The column less its gutters. */
  lineWidth: number;
  narrow: boolean;
  /** The text is large for this screen: what stands side by side goes one under another. */
  stacked: boolean;
}

const ThemeContext = createContext<Theme | undefined>(undefined);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const choice = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const fontScale = useFontScale();
  const columnWidth = Math.min(useWindowDimensions().width, MAX_COLUMN);

  const theme = useMemo((): Theme => {
    const room = columnWidth / fontScale;
    const narrow = room < ROOMY_WIDTH;
    const gutter = narrow ? 18 : 28;
    return {
      scheme,
      colours: PALETTES[scheme],
      sizes: room < ONE_WORD_WIDTH ? { ...TYPE_SIZES, value: TYPE_SIZES.prose } : TYPE_SIZES,
      fontScale,
      columnWidth,
      gutter,
      lineWidth: columnWidth - 2 * gutter,
      narrow,
      stacked: room < TWO_COLUMN_WIDTH,
    };
  }, [scheme, fontScale, columnWidth]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext)!;
}
