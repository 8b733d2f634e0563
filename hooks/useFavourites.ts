import { useMemo } from 'react';
import { create, useStore } from 'zustand';

import { favourites } from '@/storage/favourites';
import { findStation, type Station } from '@/weather/stations';

export function useFavourites(): Station[] {
  const list = useStore(favourites.store, (state) => state.value);
  return useMemo(() => list.flatMap(({ stationId }) => findStation(stationId) ?? []), [list]);
}

const useShown = create<{ id?: string; jumps: number }>(() => ({ jumps: 0 }));

/** Turns Now to a favourite's page. */
export function showFavourite(id: string): void {
  useShown.setState(({ jumps }) => ({ id, jumps: jumps + 1 }));
}

/** Notes the page that a swipe has reached. */
export function followSwipe(id: string): void {
  useShown.setState({ id });
}

/** Counts the turns that were not swipes. */
export function useJumps(): number {
  return useShown((state) => state.jumps);
}

/** The favourite on Now: the first, until another is swiped to or opened. */
export function useShownFavourite(): Station | undefined {
  const stations = useFavourites();
  const shownId = useShown((state) => state.id);
  return stations.find((station) => station.id === shownId) ?? stations[0];
}
