import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { FeedFailure, FeedFooter, FeedPage } from '@/components/feedStates';
import { MeasuredAt } from '@/components/MeasuredAt';
import { Remedy } from '@/components/Remedy';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFeed } from '@/hooks/useFeed';
import { useHomeStation } from '@/hooks/useHomeStation';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { airStationName } from '@/i18n/names';
import { airQuery } from '@/storage/feeds/air';
import { type AirReading, currentClass, isCounted, POLLUTANTS } from '@/weather/air';
import { type AirStation, findAirStation } from '@/weather/airStations';

import { PairGrid } from '../now/PairGrid';
import { NoStation } from '../stations/NoStation';
import { openPicker } from '../stations/stationKinds';
import { StationTitle } from '../stations/StationTitle';
import { listPollutants, pollutantPairs } from './pollutants';
import { Quality } from './Quality';

const PUBLISHER = 'EKUK, ohuseire.ee';

function Readings({ station, reading }: { station: AirStation; reading?: AirReading }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useMinute();
  const grade = reading && currentClass(reading, now);
  const unmeasured = POLLUTANTS.filter((pollutant) => !station.pollutants.includes(pollutant));
  const uncounted = grade ? station.pollutants.filter((each) => !isCounted(reading, each)) : [];

  return (
    <>
      <MeasuredAt instant={reading?.measuredAt} otherwise={t('common.loading')} />
      <Quality grade={grade} />
      {reading && <Text centred>{t(grade ? `air.advice.${grade}` : 'air.ungraded')}</Text>}
      {uncounted.length > 0 && (
        <Text size="label" tone="muted" centred style={{ marginTop: 8 }}>
          {t('air.partial', { pollutants: listPollutants(uncounted) })}
        </Text>
      )}
      <PairGrid pairs={pollutantPairs(locale, reading, now)} />
      {unmeasured.length > 0 && (
        <Text size="label" tone="muted" style={{ marginTop: 14 }}>
          {t('air.notMeasured', { pollutants: listPollutants(unmeasured) })}
        </Text>
      )}
    </>
  );
}

function AirAt({ station }: { station: AirStation }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const query = useQuery({ ...airQuery(station.id), enabled: useIsFocused() });
  const feed = useFeed(query, ([reading]) => reading?.measuredAt);

  return (
    <>
      <StationTitle kind="air" name={airStationName(locale, station.id)} />
      <FeedPage feed={feed}>
        {feed.failed ? (
          <FeedFailure feed={feed} message={t('air.failed')} />
        ) : feed.rows?.length === 0 ? (
          <Remedy
            message={t('air.silent')}
            action={t('road.pickAnother')}
            icon="search"
            onPress={() => openPicker('air')}
          />
        ) : (
          <Readings station={station} reading={feed.rows?.[0]} />
        )}
        {!feed.failed && <FeedFooter feed={feed} credit={PUBLISHER} />}
      </FeedPage>
    </>
  );
}

export function AirScreen(): ReactNode {
  const station = findAirStation(useHomeStation('nearestAirId'));
  return (
    <Screen>
      {station ? <AirAt key={station.id} station={station} /> : <NoStation kind="air" />}
    </Screen>
  );
}
