import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Remedy } from '@/components/Remedy';
import { Page } from '@/components/Screen';
import { useLocale } from '@/hooks/useLocale';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Page title="Selge">
      <Remedy
        message={t('states.notFound')}
        action={t('states.toWeather')}
        icon="place"
        onPress={() => router.dismissTo('/')}
      />
    </Page>
  );
}
