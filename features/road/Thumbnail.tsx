import cameraIcon from '@material-design-icons/svg/filled/photo_camera.svg';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Glyph, Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import type { RoadCamera } from '@/weather/roadCameras';

import { cameraPlace, cameraTime, describeCamera } from './cameraWords';
import { PICTURE_RATIO, usePicture } from './usePicture';

interface Props {
  camera: RoadCamera;
  listedAt: number;
  width: number;
}

export function Thumbnail({ camera, listedAt, width }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useMinute();
  const open = useIsFocused();
  const { colours, lineWidth } = useTheme();
  const { image, broken } = usePicture(camera.url, listedAt);
  const description = describeCamera(locale, camera, now);
  const caption = { size: 'label', indent: lineWidth - width } as const;

  return (
    <Tap
      label={broken ? `${description}. ${t('road.cameras.broken')}` : description}
      onPress={() => router.navigate(`/camera/${camera.id}`)}
      style={[styles.cell, { width }]}
    >
      <View>
        <Text {...caption}>{cameraPlace(locale, camera)}</Text>
        <Text {...caption} tone="muted">
          {cameraTime(locale, camera, now)}
        </Text>
      </View>
      <View style={styles.picture}>
        <View style={[styles.placeholder, { borderColor: colours.muted }]}>
          {broken ? (
            <>
              <Icon name="noPicture" tone="muted" />
              <Text {...caption} tone="muted" centred>
                {t('road.cameras.broken')}
              </Text>
            </>
          ) : (
            <Glyph Drawing={cameraIcon} tone="muted" />
          )}
        </View>
        {/* Without `resize`, Android keeps all 20 MB of a remote picture in memory. */}
        {open && !broken && (
          <Image {...image} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // The caption is read first, and drawn under the picture.
  cell: { flexDirection: 'column-reverse', justifyContent: 'flex-end' },
  picture: { width: '100%', aspectRatio: PICTURE_RATIO, marginBottom: 4 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    borderWidth: 1,
  },
});
