import { router } from 'expo-router';

/** The kinds of station of which the user has one. */
export const STATION_KINDS = {
  road: { setting: 'nearestRoadId', screen: '/road', picker: '/road-stations' },
  air: { setting: 'nearestAirId', screen: '/air', picker: '/air-stations' },
} as const;

export type StationKind = keyof typeof STATION_KINDS;

export function openPicker(kind: StationKind): void {
  router.navigate(STATION_KINDS[kind].picker);
}
