import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';

import { FeedPage } from '@/components/feedStates';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { PageTitle } from '@/components/TitleBar';
import { useFeed } from '@/hooks/useFeed';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import type { Locale } from '@/i18n';
import { formatTemperature } from '@/i18n/numbers';
import { roadQuery } from '@/storage/feeds/road';
import { isOld } from '@/weather/freshness';
import type { RoadReading } from '@/weather/road';
import { BUNDLED_ROAD_STATIONS, findBundledRoadStation } from '@/weather/roadStations';

import { type Candidate, StationPicker } from '../stations/StationPicker';

/** A row has no room for a time, so an old reading is left off it. */
function candidate({ t }: Locale, now: number, id: string, reading?: RoadReading): Candidate {
  const { condition = 'unknown', surfaceTempC } =
    reading && !isOld(reading.measuredAt, now) ? reading : {};
  return {
    id,
    names: [id],
    county: findBundledRoadStation(id)?.county,
    note: condition === 'unknown' ? undefined : t(`road.conditions.${condition}`),
    value: formatTemperature(surfaceTempC),
  };
}

const newestTime = (rows: RoadReading[]): string | undefined =>
  rows
    .map(({ measuredAt }) => measuredAt)
    .sort()
    .pop();

export function RoadStationsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useMinute();
  const feed = useFeed(useQuery(roadQuery), newestTime);
  const { rows } = feed;
  const candidates = useMemo(
    () =>
      rows?.map((reading) => candidate(locale, now, reading.stationId, reading)) ??
      BUNDLED_ROAD_STATIONS.map(({ id }) => candidate(locale, now, id)),
    [locale, now, rows],
  );

  return (
    <Screen>
      <PageTitle title={t('road.stations')} />
      <FeedPage feed={feed}>
        <StationPicker kind="road" candidates={candidates} heading={t('road.all')}>
          {feed.failed && <Text size="label">{t('road.failed')}</Text>}
        </StationPicker>
      </FeedPage>
    </Screen>
  );
}
