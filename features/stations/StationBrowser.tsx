import { type ReactNode, type Ref, useMemo, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { FeedScroll, PinnedBanner } from '@/components/feedStates';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useObservations } from '@/hooks/useFeed';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { formatMoment } from '@/i18n/dates';
import { sortByName, stationName } from '@/i18n/names';
import { findStation, isMain, type Station, STATIONS } from '@/weather/stations';

import { FindNearest } from './FindNearest';
import { searchStations } from './search';
import { SearchField } from './SearchField';
import { StationRow } from './StationRow';
import { useTemperatures } from './useTemperatures';
import { useTopFirst } from './useTopFirst';

interface Props {
  onPress: (station: Station) => void;
  onNearest: (station: Station) => void;
  /** Given where one station is picked, and null until it has been. */
  pickedId?: string | null;
  /** Stands above the list while nothing is searched for. */
  children?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The search field, "Find the nearest" and the list of stations. */
export function StationBrowser({
  onPress,
  onNearest,
  pickedId,
  children,
  scrollRef,
}: Props): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const now = useMinute();
  const feed = useObservations();
  const temperatures = useTemperatures();
  const [text, setText] = useState('');

  const picking = pickedId !== undefined;
  const sorted = useMemo(() => {
    const byName = sortByName(language, STATIONS, (station) => stationName({ language }, station));
    // A first station should be one that fills the screen, and most in the list are gauges.
    return picking
      ? [...byName.filter(isMain), ...byName.filter((station) => !isMain(station))]
      : byName;
  }, [language, picking]);
  const matches = useMemo(() => searchStations(sorted, text), [sorted, text]);
  const listed = useTopFirst(matches);
  const measuredAt = feed.rows?.[0]?.measuredAt;

  return (
    <>
      <PinnedBanner feed={feed} />
      {/* Starring adds a row above the list, which must not move under the finger. */}
      <FeedScroll
        feed={feed}
        ref={scrollRef}
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      >
        <View collapsable={false}>
          <SearchField text={text} onChange={setText} />
          <FindNearest
            onFound={({ nearestWeatherId }) => {
              setText('');
              onNearest(findStation(nearestWeatherId)!);
            }}
          />
          {matches === sorted && (
            <>
              {children}
              <SectionLabel>{t('stations.all')}</SectionLabel>
              {feed.failed && <Text size="label">{t('states.noObservations')}</Text>}
            </>
          )}
        </View>
        <View collapsable={false} testID="station-list">
          {listed.map((station) => (
            <StationRow
              key={station.id}
              station={station}
              tempC={temperatures.get(station.id)}
              locale={locale}
              onPress={onPress}
              picked={picking ? pickedId === station.id : undefined}
            />
          ))}
        </View>
        <View style={{ marginTop: 12 }}>
          {listed.length === 0 ? (
            <Text role="alert">{t('stations.noMatch')}</Text>
          ) : (
            measuredAt && (
              <Text size="label" tone="muted">
                {formatMoment(locale, 'measured', measuredAt, now)}
              </Text>
            )
          )}
        </View>
      </FeedScroll>
    </>
  );
}
