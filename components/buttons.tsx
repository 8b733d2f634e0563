import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { type Tone, type TypeSize, useTheme } from './theme';

interface IconButtonProps extends TapProps {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ icon, tone, style, ...tap }: IconButtonProps): ReactNode {
  return (
    <Tap style={[styles.square, style]} {...tap}>
      <Icon name={icon} size={28} tone={tone} />
    </Tap>
  );
}

interface TextButtonProps extends TapProps {
  before?: IconName;
  after?: IconName;
  size?: TypeSize;
  tone?: Tone;
}

export function TextButton({
  before,
  after,
  size = 'prose',
  tone,
  style,
  ...tap
}: TextButtonProps): ReactNode {
  const { sizes, stacked } = useTheme();
  const iconSize = stacked ? 28 : sizes[size] + 4;
  return (
    <Tap style={[styles.line, style]} {...tap}>
      {before && <Icon name={before} size={iconSize} tone={tone} />}
      <Text size={size} tone={tone} indent={iconSize + 8}>
        {tap.label}
      </Text>
      {after && <Icon name={after} size={iconSize} tone={tone} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 8,
  },
});
