import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PinnedBanner } from '@/components/feedStates';
import { RailScroll } from '@/components/RailScroll';
import { Remedy } from '@/components/Remedy';
import { Screen } from '@/components/Screen';
import { TabTitle } from '@/components/TitleBar';
import { useFavourites, useShownFavourite } from '@/hooks/useFavourites';
import { useObservations } from '@/hooks/useFeed';
import { useLocale } from '@/hooks/useLocale';
import { stationName } from '@/i18n/names';

import { Conditions } from './Conditions';
import { Pager } from './Pager';

export function NowScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const stations = useFavourites();
  const shown = useShownFavourite();
  const feed = useObservations();

  if (!shown) {
    return (
      <Screen>
        <TabTitle title={t('now.title')} />
        <RailScroll>
          <Remedy
            message={t('now.empty')}
            action={t('now.pick')}
            icon="search"
            onPress={() => router.navigate('/stations')}
          />
        </RailScroll>
      </Screen>
    );
  }

  return (
    <Screen>
      <TabTitle title={stationName(locale, shown)} />
      <PinnedBanner feed={feed} />
      <Pager
        stations={stations}
        index={stations.indexOf(shown)}
        renderPage={(station) => <Conditions station={station} feed={feed} />}
      />
    </Screen>
  );
}
