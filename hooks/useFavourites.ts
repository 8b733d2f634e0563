import { useMemo } from 'react';
import { create, useStore } from 'zustand';

import { favourites } from '@/storage/favourites';
import { findStation, type Station } from '@/weather/stations';

export function useFavourites(): Station[] {
  const list = useStore(favourites.store, (state) => state.value);
  return useMemo(() => list.flatMap(({ stationId }) => findStation(stationId) ?? []), [list]);
}

const useShownId = create<{ id?: string }>(() => ({}));

/** Turns Now to a favourite's page. */
export function showFavourite(id: string): void {
  useShownId.setState({ id });
}

/** The favourite on Now: the first, until another is swiped to or opened. */
export function useShownFavourite(): Station | undefined {
  const stations = useFavourites();
  const shownId = useShownId((state) => state.id);
  return stations.find((station) => station.id === shownId) ?? stations[0];
}
