import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { TextButton } from '@/components/buttons';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';
import { favourites } from '@/storage/favourites';
import { settings } from '@/storage/settings';

function saveAgain(): void {
  void settings.save();
  void favourites.save();
}

export function UnsavedBanner(): ReactNode {
  const { t } = useLocale();
  const settingsUnsaved = useStore(settings.store, (state) => state.unsaved);
  const favouritesUnsaved = useStore(favourites.store, (state) => state.unsaved);
  const message = settingsUnsaved || favouritesUnsaved ? t('states.unsaved') : undefined;
  useAnnouncement(message);

  return (
    message && (
      <Banner message={message}>
        <TextButton label={t('common.tryAgain')} tone="ground" onPress={saveAgain} />
      </Banner>
    )
  );
}
