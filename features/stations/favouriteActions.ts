import { showToast } from '@/components/Toast';
import type { Locale } from '@/i18n';
import { stationName } from '@/i18n/names';
import { addFavourite, placeFavourite, removeFavourite } from '@/storage/favourites';
import type { Station } from '@/weather/stations';

export function addOrExplain({ t }: Locale, station: Station): void {
  if (!addFavourite(station.id)) showToast({ text: t('stations.full') });
}

export function removeWithUndo(locale: Locale, station: Station): void {
  const removed = removeFavourite(station.id);
  if (!removed) return;
  showToast({
    text: locale.t('stations.removed', { name: stationName(locale, station) }),
    undo: () => {
      if (!placeFavourite(removed)) showToast({ text: locale.t('stations.full') });
    },
  });
}
