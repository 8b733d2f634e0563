import { type ComponentType, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { RailScroll } from '@/components/RailScroll';
import { Remedy } from '@/components/Remedy';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { PageTitle } from '@/components/TitleBar';
import { useLocale } from '@/hooks/useLocale';

const PRELOAD_AFTER_MS = 1500;

// The gesture and animation libraries are a third of the app's code, and no other screen needs
// them. React.lazy would show its fallback for 300 ms even after a preload.
const useCode = create<{ Manager?: ComponentType; failed?: boolean }>(() => ({}));

function load(): void {
  import('./StationManager').then(
    ({ StationManager }) => useCode.setState({ Manager: StationManager }),
    () => useCode.setState({ failed: true }),
  );
}

/** Loads the screen's code once the first screen is up. Returns a way to call that off. */
export function preloadStations(): () => void {
  const timer = setTimeout(() => useCode.getState().failed || load(), PRELOAD_AFTER_MS);
  return () => clearTimeout(timer);
}

function Body(): ReactNode {
  const { t } = useLocale();
  const { Manager, failed } = useCode();
  useEffect(load, []);

  if (Manager) return <Manager />;
  return (
    <RailScroll>
      {failed ? (
        <Remedy
          message={t('states.notLoaded')}
          action={t('common.tryAgain')}
          icon="refresh"
          onPress={load}
        />
      ) : (
        <Text size="label" tone="muted" centred>
          {t('common.loading')}
        </Text>
      )}
    </RailScroll>
  );
}

export function StationsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <PageTitle title={t('stations.title')} />
      <Body />
    </Screen>
  );
}
