import { type ReactNode, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { SectionLabel } from '@/components/SectionLabel';
import { lightHaptic } from '@/components/Tap';
import { Text } from '@/components/Text';
import { TOUCH_SIZE, useTheme } from '@/components/theme';
import { useFavourites } from '@/hooks/useFavourites';
import { useLocale } from '@/hooks/useLocale';
import { FAVOURITE_LIMIT, moveFavourite } from '@/storage/favourites';
import type { Station } from '@/weather/stations';

import { FavouriteRow } from './FavouriteRow';
import { useGestureGuard } from './useGestureGuard';
import { useTemperatures } from './useTemperatures';

interface Props {
  scrollRef: AnimatedRef<ScrollView>;
  onOpen: (station: Station) => void;
}

export function FavouriteList({ scrollRef, onOpen }: Props): ReactNode {
  const { t } = useLocale();
  const { gutter } = useTheme();
  const stations = useFavourites();
  const temperatures = useTemperatures();
  const [unfoldedId, setUnfoldedId] = useState<string>();

  const toggleMoves = (id: string): void => setUnfoldedId((open) => (open === id ? undefined : id));

  const { inGesture, trackGesture, noteTouch } = useGestureGuard();

  return (
    <>
      <SectionLabel>
        {t('stations.favourites', { used: stations.length, limit: FAVOURITE_LIMIT })}
      </SectionLabel>
      {stations.length === 0 && <Text>{t('stations.noFavourites')}</Text>}
      <View style={{ marginHorizontal: -gutter }} onStartShouldSetResponderCapture={noteTouch}>
        <Sortable.Grid
          data={stations}
          customHandle
          dragActivationDelay={0}
          dragActivationFailOffset={TOUCH_SIZE}
          scrollableRef={scrollRef}
          overDrag="vertical"
          activeItemScale={1}
          activeItemShadowOpacity={0}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          onDragStart={() => {
            trackGesture(true);
            lightHaptic();
          }}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            trackGesture(false);
            // The handle grips at once, so most taps on it arrive as a drag that went nowhere.
            if (toIndex === fromIndex) toggleMoves(key);
            else moveFavourite(key, toIndex);
          }}
          renderItem={({ item: station, index }) => (
            <FavouriteRow
              station={station}
              tempC={temperatures.get(station.id)}
              position={index}
              last={index === stations.length - 1}
              unfolded={station.id === unfoldedId}
              onHandlePress={() => inGesture() || toggleMoves(station.id)}
              onOpen={() => inGesture() || onOpen(station)}
              onSwipe={trackGesture}
            />
          )}
        />
      </View>
    </>
  );
}
