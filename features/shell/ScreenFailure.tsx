import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Remedy } from '@/components/Remedy';
import { Page } from '@/components/Screen';
import { useLocale } from '@/hooks/useLocale';

/** In place of a screen that could not be drawn. The tabs and the other screens go on working. */
export function ScreenFailure({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  return (
    <Page title="Selge">
      <Remedy
        message={t('states.notShown')}
        action={t('common.tryAgain')}
        icon="refresh"
        onPress={() => void retry()}
      />
    </Page>
  );
}
