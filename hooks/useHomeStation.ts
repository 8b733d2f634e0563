import { useSyncExternalStore } from 'react';

import { favourites } from '@/storage/favourites';
import { homeStations } from '@/storage/homeStations';
import { queryClient } from '@/storage/queryClient';
import { settings } from '@/storage/settings';
import type { NearestIds } from '@/weather/nearestStations';

function subscribe(notify: () => void): () => void {
  const stops = [settings.store, favourites.store, queryClient.getQueryCache()].map((store) =>
    store.subscribe(notify),
  );
  return () => stops.forEach((stop) => stop());
}

/** The id of the user's station of one kind. */
export function useHomeStation(kind: keyof NearestIds): string | undefined {
  return useSyncExternalStore(subscribe, () => homeStations()[kind]);
}
