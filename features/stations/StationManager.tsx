import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';

import { showFavourite } from '@/hooks/useFavourites';
import { useLocale } from '@/hooks/useLocale';
import { isFavourite } from '@/storage/favourites';
import type { Station } from '@/weather/stations';

import { addOrExplain } from './favouriteActions';
import { FavouriteList } from './FavouriteList';
import { StationBrowser } from './StationBrowser';

function open({ id }: Station): void {
  Keyboard.dismiss();
  if (isFavourite(id)) {
    showFavourite(id);
    router.dismissTo('/');
  } else {
    router.navigate(`/station/${id}`);
  }
}

export function StationManager(): ReactNode {
  const locale = useLocale();
  const scrollRef = useAnimatedRef<ScrollView>();

  function keepAndOpen(station: Station): void {
    addOrExplain(locale, station);
    open(station);
  }

  return (
    <GestureHandlerRootView>
      <StationBrowser onPress={open} onNearest={keepAndOpen} scrollRef={scrollRef}>
        <FavouriteList scrollRef={scrollRef} onOpen={open} />
      </StationBrowser>
    </GestureHandlerRootView>
  );
}
