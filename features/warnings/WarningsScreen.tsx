import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabTitle } from '@/components/TitleBar';
import { useLocale } from '@/hooks/useLocale';

export function WarningsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <TabTitle title={t('warnings.title')} />
    </Screen>
  );
}
