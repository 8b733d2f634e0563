import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { HAZARD_COLOURS } from './theme';

const BAR_WIDTH = 6;

/** What the bar and its gap take from the line: the `indent` of the text beside it. */
export const HAZARD_INDENT = 20;

interface Props extends ViewProps {
  level: keyof typeof HAZARD_COLOURS;
}

/** A coloured bar beside words that say the same. */
export function Hazard({ level, style, ...view }: Props): ReactNode {
  return <View {...view} style={[styles.bar, { borderColor: HAZARD_COLOURS[level] }, style]} />;
}

const styles = StyleSheet.create({
  bar: { borderLeftWidth: BAR_WIDTH, paddingLeft: HAZARD_INDENT - BAR_WIDTH },
});
