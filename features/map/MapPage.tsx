import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FeedFailure, FeedFooter, FeedScroll, PinnedBanner } from '@/components/feedStates';
import { MeasuredAt } from '@/components/MeasuredAt';
import { lightHaptic } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useFavourites } from '@/hooks/useFavourites';
import { useObservations } from '@/hooks/useFeed';
import { useLocale } from '@/hooks/useLocale';
import type { Station } from '@/weather/stations';

import { useTemperatures } from '../stations/useTemperatures';
import { planLabels } from './labels';
import { StationList } from './StationList';
import { StationMap } from './StationMap';
import { StationSheet } from './StationSheet';

/** All of the Map screen but its title. */
export function MapPage(): ReactNode {
  const { t } = useLocale();
  const { columnWidth, fontScale, gutter } = useTheme();
  // Wider than the text, and clear of the scroll rail.
  const width = columnWidth - gutter;
  const feed = useObservations();
  const temperatures = useTemperatures();
  const favourites = useFavourites();
  const labels = useMemo(
    () => planLabels({ temperatures, favourites, width, fontScale }),
    [temperatures, favourites, width, fontScale],
  );
  const [selected, setSelected] = useState<Station>();
  const close = useCallback(() => setSelected(undefined), []);

  if (feed.failed) {
    return (
      <FeedScroll feed={feed}>
        <FeedFailure feed={feed} message={t('states.noObservations')} />
      </FeedScroll>
    );
  }

  return (
    <>
      <View style={feed.staleness && { marginBottom: 8 }}>
        <PinnedBanner feed={feed} />
      </View>
      {/* On Android a scroll view outside the root would take every drag up or down the map. */}
      <GestureHandlerRootView>
        <FeedScroll feed={feed}>
          <MeasuredAt
            estimated
            instant={feed.rows?.[0]?.measuredAt}
            otherwise={t('common.loading')}
          />
          <View style={{ marginHorizontal: -gutter, marginTop: 12 }}>
            <StationMap
              width={width}
              labels={labels}
              selected={selected}
              onSelect={(station) => {
                if (station) lightHaptic();
                setSelected(station);
              }}
              caption={
                <Text role="heading" aria-level={2} size="label" tone="muted">
                  {t('map.mainStations')}
                </Text>
              }
            />
          </View>
          <StationList onPress={setSelected} />
          <FeedFooter feed={feed} credit={t('common.agency')} />
        </FeedScroll>
        {selected && <StationSheet station={selected} observations={feed.rows} onClose={close} />}
      </GestureHandlerRootView>
    </>
  );
}
