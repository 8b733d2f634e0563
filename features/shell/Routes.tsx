import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/components/theme';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { useSetting } from '@/hooks/useSetting';

import { UnsavedBanner } from './UnsavedBanner';
import { Upkeep } from './Upkeep';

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

function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useAfterFirstFrame() && children;
}

export function Routes(): ReactNode {
  const onboarded = useSetting('onboarded');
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
      <AfterFirstFrame>
        <Upkeep />
      </AfterFirstFrame>
    </>
  );
}
