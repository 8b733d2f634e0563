import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PinnedBanner } from '@/components/feedStates';
import { Screen } from '@/components/Screen';
import { PageTitle } from '@/components/TitleBar';
import { useObservations } from '@/hooks/useFeed';
import { useLocale } from '@/hooks/useLocale';
import { stationName } from '@/i18n/names';
import { findStation } from '@/weather/stations';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Star } from '../stations/Star';
import { Conditions } from './Conditions';

/** The conditions at any station, favourite or not. */
export function StationScreen(): ReactNode {
  const locale = useLocale();
  const feed = useObservations();
  const station = findStation(useLocalSearchParams<{ id: string }>().id);
  if (!station) return <NotFoundScreen />;

  return (
    <Screen>
      <PageTitle
        title={stationName(locale, station)}
        right={<Star station={station} locale={locale} />}
      />
      <View style={{ marginBottom: 8 }}>
        <PinnedBanner feed={feed} />
      </View>
      <Conditions station={station} feed={feed} />
    </Screen>
  );
}
