import { router } from 'expo-router';
import { useEffect } from 'react';

import { tray } from '@/background/systemTray';
import { workWhileOpen } from '@/background/whileOpen';
import type { AlertKind } from '@/storage/settings';

const SCREENS: Record<AlertKind, string> = {
  warning: '/warnings',
  morning: '/forecast',
  frost: '/forecast',
  road: '/road',
  air: '/air',
};

function openScreenOf(kind: AlertKind): void {
  if (router.canDismiss()) router.dismissTo(SCREENS[kind]);
  else router.navigate(SCREENS[kind]);
}

/** Runs, bookings and taps on notifications, from the end of onboarding. */
export function useBackgroundWork(onboarded: boolean): void {
  useEffect(() => (onboarded ? tray.listen(openScreenOf) : undefined), [onboarded]);
  useEffect(() => (onboarded ? workWhileOpen() : undefined), [onboarded]);
}
