import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useTheme } from '@/components/theme';
import { useSetting } from '@/hooks/useSetting';
import { forecastQuery } from '@/storage/feeds/forecast';
import { observationsQuery } from '@/storage/feeds/observations';

import { preloadStations } from '../stations/StationsScreen';
import { UnsavedBanner } from './UnsavedBanner';
import { useBackgroundWork } from './useBackgroundWork';

const AFTER_ONBOARDING = [
  '(tabs)',
  '(details)',
  'stations',
  'station/[id]',
  'settings',
  '+not-found',
];

/** A stack with no header and no page transition. */
export function PlainStack({ children }: { children?: ReactNode }): ReactNode {
  const contentStyle = { backgroundColor: useTheme().colours.ground };
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none', contentStyle }}>
      {children}
    </Stack>
  );
}

export function Routes(): ReactNode {
  const onboarded = useSetting('onboarded');

  // Both feeds stay fresh whichever screen is open, so both are there when the network is not.
  useQuery({ ...observationsQuery, notifyOnChangeProps: [] });
  useQuery({ ...forecastQuery, notifyOnChangeProps: [] });
  useEffect(() => preloadStations(), []);
  useBackgroundWork(onboarded);

  return (
    <>
      <PlainStack>
        <Stack.Protected guard={onboarded}>
          {AFTER_ONBOARDING.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </PlainStack>
      <UnsavedBanner />
    </>
  );
}
