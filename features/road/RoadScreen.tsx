import type { ReactNode } from 'react';

import { FeedFailure, FeedFooter, FeedPage } from '@/components/feedStates';
import { MeasuredAt } from '@/components/MeasuredAt';
import { Remedy } from '@/components/Remedy';
import { Screen } from '@/components/Screen';
import { useHomeStation } from '@/hooks/useHomeStation';
import { useLocale } from '@/hooks/useLocale';
import { placeName } from '@/i18n/names';

import { NoStation } from '../stations/NoStation';
import { openPicker } from '../stations/stationKinds';
import { StationTitle } from '../stations/StationTitle';
import { Cameras } from './Cameras';
import { Surface } from './Surface';
import { useRoad } from './useRoad';

function RoadAt({ stationId }: { stationId: string }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { feed, reading, cameras } = useRoad(stationId);
  const gone = feed.rows && !reading;
  const measuring = !feed.failed && !gone;

  return (
    <>
      <StationTitle kind="road" name={placeName(locale, stationId)} />
      <FeedPage feed={feed}>
        {feed.failed && <FeedFailure feed={feed} message={t('road.failed')} />}
        {gone && (
          <Remedy
            message={t('road.gone')}
            action={t('road.pickAnother')}
            icon="search"
            onPress={() => openPicker('road')}
          />
        )}
        {measuring && (
          <>
            <MeasuredAt instant={reading?.measuredAt} otherwise={t('common.loading')} />
            <Surface reading={reading} />
          </>
        )}
        {(measuring || !!cameras.rows?.length) && <Cameras feed={cameras} />}
        {!feed.failed && <FeedFooter feed={feed} credit={t('road.credit')} />}
      </FeedPage>
    </>
  );
}

export function RoadScreen(): ReactNode {
  const id = useHomeStation('nearestRoadId');
  return <Screen>{id ? <RoadAt key={id} stationId={id} /> : <NoStation kind="road" />}</Screen>;
}
