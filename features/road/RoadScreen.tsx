import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabTitle } from '@/components/TitleBar';
import { useLocale } from '@/hooks/useLocale';

export function RoadScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <TabTitle title={t('road.title')} />
    </Screen>
  );
}
