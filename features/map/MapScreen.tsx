import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabTitle } from '@/components/TitleBar';
import { useLocale } from '@/hooks/useLocale';

import { Deferred } from '../deferred';

export function MapScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <TabTitle title={t('map.title')} />
      <Deferred>{({ MapPage }) => <MapPage />}</Deferred>
    </Screen>
  );
}
