import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { PageTitle } from '@/components/TitleBar';
import { useLocale } from '@/hooks/useLocale';

import { Deferred } from '../deferred';

export function StationsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <PageTitle title={t('stations.title')} />
      <Deferred>{({ StationManager }) => <StationManager />}</Deferred>
    </Screen>
  );
}
