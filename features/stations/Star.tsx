import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/buttons';
import type { Locale } from '@/i18n';
import { stationName } from '@/i18n/names';
import { favourites, isFavourite } from '@/storage/favourites';
import type { Station } from '@/weather/stations';

import { addOrExplain, removeWithUndo } from './favouriteActions';

export function Star({ station, locale }: { station: Station; locale: Locale }): ReactNode {
  const starred = useStore(favourites.store, () => isFavourite(station.id));
  return (
    <IconButton
      icon={starred ? 'starred' : 'star'}
      label={locale.t(starred ? 'stations.remove' : 'stations.add', {
        name: stationName(locale, station),
      })}
      onPress={() => (starred ? removeWithUndo : addOrExplain)(locale, station)}
    />
  );
}
