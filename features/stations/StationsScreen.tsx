import { lazy, type ReactNode, Suspense } from 'react';

import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { PageTitle } from '@/components/TitleBar';
import { useLocale } from '@/hooks/useLocale';

const PRELOAD_AFTER_MS = 1500;

// Its gesture and animation libraries are a third of the app's code, and no other screen needs them.
const load = (): Promise<typeof import('./StationManager')> => import('./StationManager');
const StationManager = lazy(load);

/** Loads the screen's code once the first screen is up. Returns a way to call that off. */
export function preloadStations(): () => void {
  const timer = setTimeout(() => load().catch(() => undefined), PRELOAD_AFTER_MS);
  return () => clearTimeout(timer);
}

export function StationsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <PageTitle title={t('stations.title')} />
      <Suspense
        fallback={
          <Text size="label" tone="muted" centred>
            {t('common.loading')}
          </Text>
        }
      >
        <StationManager />
      </Suspense>
    </Screen>
  );
}
