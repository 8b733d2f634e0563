import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { tray } from '@/background/systemTray';
import { workWhileOpen } from '@/background/whileOpen';
import { openTab } from '@/components/navigation';
import { useSetting } from '@/hooks/useSetting';
import { forecastQuery } from '@/storage/feeds/forecast';
import { observationsQuery } from '@/storage/feeds/observations';
import { warningsQuery } from '@/storage/feeds/warnings';
import type { AlertKind } from '@/storage/settings';

import { preload } from '../deferred';

const SCREENS: Record<AlertKind, string> = {
  warning: '/warnings',
  morning: '/forecast',
  frost: '/forecast',
  road: '/road',
  air: '/air',
};

const KEEP_FRESH = {
  notifyOnChangeProps: [],
  // With nothing stored, the first screen has already asked.
  retryOnMount: false,
};

const openScreenOf = (kind: AlertKind): void => openTab(SCREENS[kind]);

/** The open app's work that no screen owns. */
export function Upkeep(): null {
  const onboarded = useSetting('onboarded');

  // These stay fresh whichever screen is open, so they are there when the network is not.
  useQuery({ ...observationsQuery, ...KEEP_FRESH });
  useQuery({ ...forecastQuery, ...KEEP_FRESH });
  useQuery({ ...warningsQuery, ...KEEP_FRESH });

  useEffect(() => preload(), []);
  useEffect(() => (onboarded ? tray.listen(openScreenOf) : undefined), [onboarded]);
  useEffect(() => (onboarded ? workWhileOpen() : undefined), [onboarded]);
  return null;
}
