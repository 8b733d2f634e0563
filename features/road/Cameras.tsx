import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';

import { Thumbnail } from './Thumbnail';
import type { CameraFeed } from './useRoad';

const GAP = 12;

export function Cameras({ feed }: { feed: CameraFeed }): ReactNode {
  const { t } = useLocale();
  const { stacked, lineWidth } = useTheme();
  const { rows, listedAt } = feed;
  const failed = feed.failed || feed.staleness === 'failed';
  const width = stacked ? lineWidth : Math.floor((lineWidth - GAP) / 2);

  return (
    <>
      <SectionLabel>{t('road.cameras.title')}</SectionLabel>
      {(failed || !rows) && (
        <Text size="label">{t(failed ? 'road.cameras.failed' : 'common.loading')}</Text>
      )}
      {rows?.length === 0 && <Text size="label">{t('road.cameras.none')}</Text>}
      <View style={styles.grid}>
        {rows?.map((camera) => (
          <Thumbnail key={camera.id} camera={camera} listedAt={listedAt} width={width} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: GAP,
    marginTop: 6,
  },
});
