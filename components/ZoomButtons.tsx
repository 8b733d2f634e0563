import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';

import { IconButton } from './buttons';
import { useTheme } from './theme';

export const ZOOM_STEP = 2;

interface Props {
  zoom: number;
  maxZoom: number;
  onZoom: (factor: number) => void;
  /** Stands to the left of the buttons. */
  caption?: ReactNode;
}

/** The line under whatever zooms, so that it does so without a gesture. */
export function ZoomButtons({ zoom, maxZoom, onZoom, caption }: Props): ReactNode {
  const { t } = useLocale();
  const { gutter } = useTheme();
  const buttons = [
    { icon: 'minus', label: t('map.zoomOut'), factor: 1 / ZOOM_STEP, disabled: zoom <= 1 },
    { icon: 'plus', label: t('map.zoomIn'), factor: ZOOM_STEP, disabled: zoom >= maxZoom },
  ] as const;

  return (
    <View style={[styles.line, { paddingLeft: gutter, paddingRight: gutter - 16 }]}>
      <View style={styles.caption}>{caption}</View>
      {buttons.map(({ factor, ...button }) => (
        <IconButton
          key={button.icon}
          tone={button.disabled ? 'muted' : 'ink'}
          onPress={() => onZoom(factor)}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
});
