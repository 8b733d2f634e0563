import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/buttons';
import { FeedFailure, FeedFooter, FeedScroll } from '@/components/feedStates';
import { MeasuredAt } from '@/components/MeasuredAt';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import type { Feed } from '@/hooks/useFeed';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { stationName } from '@/i18n/names';
import { formatQuantity } from '@/i18n/numbers';
import { distanceKm } from '@/weather/geo';
import { hasReadings, type Observation } from '@/weather/observation';
import { fullerNeighbour, type Station } from '@/weather/stations';
import { isDaylight, sunDay } from '@/weather/sun';
import { inTallinn } from '@/weather/time';
import { distance } from '@/weather/units';

import { WarningLine } from '../warnings/WarningLine';
import { Comparisons } from './Comparisons';
import { Hero } from './Hero';
import { PairGrid } from './PairGrid';
import { conditionPairs, sunPairs } from './pairs';

/** A sparse station never borrows another's values: it offers that station instead. */
function FullerNeighbour({ station }: { station: Station }): ReactNode {
  const locale = useLocale();
  const neighbour = fullerNeighbour(station);
  if (!neighbour) return null;
  return (
    <TextButton
      role="link"
      label={locale.t('now.fuller', {
        name: stationName(locale, neighbour),
        distance: formatQuantity(locale, distance(distanceKm(station, neighbour))),
      })}
      after="forward"
      onPress={() => router.push(`/station/${neighbour.id}`)}
      style={styles.apart}
    />
  );
}

/** One station's page. */
export function Conditions({
  station,
  feed,
}: {
  station: Station;
  feed: Feed<Observation>;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useMinute();
  const started = useAfterFirstFrame();

  if (feed.failed) {
    return (
      <FeedScroll feed={feed}>
        <FeedFailure feed={feed} message={t('states.noObservations')} />
      </FeedScroll>
    );
  }

  const observation = feed.rows?.find((row) => row.stationId === station.id && hasReadings(row));
  const measuredAt = observation?.measuredAt;

  return (
    <FeedScroll feed={feed}>
      <MeasuredAt
        estimated
        instant={measuredAt}
        otherwise={t(feed.rows ? 'now.silent' : 'common.loading')}
      />
      <Hero
        readings={observation ?? {}}
        night={!isDaylight(measuredAt ? Date.parse(measuredAt) : now, station)}
      />
      <PairGrid pairs={conditionPairs(locale, observation ?? {})} />
      <WarningLine county={station.county} />
      {started && (
        <>
          <FullerNeighbour station={station} />
          {observation?.tempC !== undefined && (
            <Comparisons station={station} observation={observation} />
          )}
          <PairGrid spread pairs={sunPairs(locale, sunDay(inTallinn(now).date, station))} />
          <FeedFooter feed={feed} credit={t('common.agency')} />
        </>
      )}
    </FeedScroll>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: 20 } });
