import { QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { RailScroll } from '@/components/RailScroll';
import { Remedy } from '@/components/Remedy';
import { ThemeProvider } from '@/components/theme';
import { LocaleProvider, useLocale } from '@/hooks/useLocale';
import { queryClient } from '@/storage/queryClient';

import { watchDevice } from './deviceEvents';
import { Frame } from './Frame';
import { Routes } from './Routes';
import { startUp, useStartUp } from './startUp';

void preventAutoHideAsync();
void startUp();
watchDevice();

function Unreadable(): ReactNode {
  const { t } = useLocale();
  return (
    <RailScroll>
      <Remedy
        message={t('states.unreadable')}
        action={t('common.tryAgain')}
        icon="refresh"
        onPress={() => void startUp()}
      />
    </RailScroll>
  );
}

export function Root(): ReactNode {
  const { stage } = useStartUp();

  useEffect(() => {
    if (stage !== 'starting') hide();
  }, [stage]);

  if (stage === 'starting') return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <LocaleProvider>
          <Frame>{stage === 'ready' ? <Routes /> : <Unreadable />}</Frame>
        </LocaleProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
