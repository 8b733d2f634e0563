import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Path, Svg } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { formatTemperature } from '@/i18n/numbers';
import type { HourlyPoint } from '@/weather/hourly';

import { Pinned } from './Pinned';
import { plot } from './plot';

const HEIGHT = 64;
/** Room above and below for half of the 0° label. */
const MARGIN = 14;

interface Props {
  points: HourlyPoint[];
  column: number;
  /** The chart in words. */
  label: string;
}

export function TemperatureChart({ points, column, label }: Props): ReactNode {
  const { colours, fontScale, lineWidth } = useTheme();
  const margin = MARGIN * fontScale;
  const [width, height] = [points.length * column, HEIGHT + 2 * margin];
  const temperatures = points.map(({ tempC }) => tempC);
  const { dots, line, zeroY } = plot(temperatures, column, HEIGHT);
  // Android draws each SVG into one bitmap, and the whole chart could be wider than a texture.
  const tiles = Array.from(
    { length: Math.ceil((width - 1) / lineWidth) },
    (_, at) => at * lineWidth,
  );

  return (
    <View accessible role="img" aria-label={label}>
      <View style={styles.tiles}>
        {tiles.map((left) => (
          <Svg
            key={left}
            width={lineWidth}
            height={height}
            viewBox={`${left} ${-margin} ${lineWidth} ${height}`}
            style={styles.tile}
          >
            {zeroY !== undefined && (
              <Line
                x1={0}
                x2={width}
                y1={zeroY}
                y2={zeroY}
                stroke={colours.muted}
                strokeDasharray="2 5"
              />
            )}
            <Path
              d={line}
              fill="none"
              stroke={colours.ink}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {dots
              .filter(({ x }) => x > left && x < left + lineWidth)
              .map(({ x, y }) => (
                <Circle key={x} cx={x} cy={y} r={3.5} fill={colours.ink} />
              ))}
          </Svg>
        ))}
      </View>
      {zeroY !== undefined && (
        <View aria-hidden style={[styles.zero, { top: zeroY, height: 2 * margin }]}>
          <Pinned>
            <Text
              size="label"
              tone="muted"
              style={{ backgroundColor: colours.ground, paddingRight: 4 }}
            >
              {formatTemperature(0)}
            </Text>
          </Pinned>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', overflow: 'hidden' },
  tile: { flexShrink: 0 },
  zero: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
});
