import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { HAZARD_COLOURS } from './theme';

interface Props extends ViewProps {
  level: keyof typeof HAZARD_COLOURS;
}

/** A coloured bar beside words that say the same. */
export function Hazard({ level, style, ...view }: Props): ReactNode {
  return <View {...view} style={[styles.bar, { borderColor: HAZARD_COLOURS[level] }, style]} />;
}

const styles = StyleSheet.create({ bar: { borderLeftWidth: 6, paddingLeft: 14 } });
