import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FeedFailure } from '@/components/feedStates';
import { Remedy } from '@/components/Remedy';
import { Page, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { PageTitle } from '@/components/TitleBar';
import { useHomeStation } from '@/hooks/useHomeStation';
import { useLocale } from '@/hooks/useLocale';
import { placeName } from '@/i18n/names';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { FullPicture } from './FullPicture';
import { useRoad } from './useRoad';

const toRoad = (): void => router.dismissTo('/road');

function CameraNear({ stationId }: { stationId: string }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { id } = useLocalSearchParams<{ id: string }>();
  const { cameras } = useRoad(stationId);
  const camera = cameras.rows?.find((candidate) => candidate.id === id);

  if (camera) {
    return (
      <Screen>
        <PageTitle title={placeName(locale, camera.place)} onBack={toRoad} />
        <FullPicture camera={camera} listedAt={cameras.listedAt} />
      </Screen>
    );
  }

  return (
    <Page title={t('road.cameras.camera')}>
      {cameras.rows ? (
        <Remedy
          message={t('road.cameras.gone')}
          action={t('road.cameras.back')}
          icon="car"
          onPress={toRoad}
        />
      ) : cameras.failed ? (
        <FeedFailure feed={cameras} message={t('road.cameras.failed')} />
      ) : (
        <Text size="label" tone="muted" centred>
          {t('common.loading')}
        </Text>
      )}
    </Page>
  );
}

/** One of the cameras near the user's road station. */
export function CameraScreen(): ReactNode {
  const stationId = useHomeStation('nearestRoadId');
  return stationId ? <CameraNear stationId={stationId} /> : <NotFoundScreen />;
}
