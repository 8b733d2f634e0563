import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/components/theme';
import type { Size } from '@/components/zoom';

import { MAP_COLOURS } from './look';
import outlines from './outlines.json';

const BORDER_WIDTH = 0.75;

interface Props extends Size {
  /** Of the whole map, at the zoom to draw. */
  mapWidth: number;
  left: number;
  top: number;
}

/** One rectangle of the county outlines. */
export const Counties = memo(function Counties({ mapWidth, ...part }: Props): ReactNode {
  const { scheme, colours } = useTheme();
  const { land, border } = MAP_COLOURS[scheme];
  const { left, top, width, height } = part;
  const unit = outlines.width / mapWidth;
  return (
    <View style={[styles.part, part, { backgroundColor: colours.ground }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={[left, top, width, height].map((length) => length * unit).join(' ')}
      >
        <Path
          d={outlines.path}
          fill={land}
          stroke={border}
          strokeWidth={BORDER_WIDTH * unit}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ part: { position: 'absolute' } });
