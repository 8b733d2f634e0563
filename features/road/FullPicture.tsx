import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { RailScroll } from '@/components/RailScroll';
import { Remedy } from '@/components/Remedy';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { formatAge } from '@/i18n/dates';
import type { RoadCamera } from '@/weather/roadCameras';

import { Deferred } from '../deferred';
import { cameraTime, describeCamera } from './cameraWords';
import { PICTURE_RATIO, usePicture } from './usePicture';

/** iOS decodes a picture at the size of its view. Laid out larger and scaled back, it zooms sharp. */
const DETAIL = 4;

export function FullPicture({
  camera,
  listedAt,
}: {
  camera: RoadCamera;
  listedAt: number;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useMinute();
  const { image, broken, retry } = usePicture(camera.url, listedAt);
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const time = cameraTime(locale, camera, now);
  const age = camera.takenAt && formatAge(locale, camera.takenAt, now);

  return (
    <>
      <Text size="label" tone="muted" centred style={styles.time}>
        {age ? `${t('road.cameras.taken', { time })} · ${age}` : time}
      </Text>
      {broken ? (
        <RailScroll>
          <Remedy
            message={t('road.cameras.broken')}
            action={t('common.tryAgain')}
            icon="refresh"
            onPress={retry}
          />
        </RailScroll>
      ) : (
        <Deferred>
          {({ Zoomable }) => (
            <Zoomable aspectRatio={PICTURE_RATIO}>
              <View style={styles.picture}>
                {loadedUrl !== camera.url && (
                  <Text size="label" tone="muted" centred>
                    {t('common.loading')}
                  </Text>
                )}
                <Image
                  {...image}
                  accessible
                  aria-label={describeCamera(locale, camera, now)}
                  role="img"
                  onLoad={() => setLoadedUrl(camera.url)}
                  resizeMode="contain"
                  resizeMethod="none"
                  style={styles.detailed}
                />
              </View>
            </Zoomable>
          )}
        </Deferred>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0, marginHorizontal: 12, marginBottom: 8 },
  picture: { flex: 1, justifyContent: 'center' },
  detailed: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: `${100 * DETAIL}%`,
    height: `${100 * DETAIL}%`,
    transformOrigin: 'left top',
    transform: [{ scale: 1 / DETAIL }],
  },
});
