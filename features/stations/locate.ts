import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { type NearestIds, nearestStations } from '@/weather/nearestStations';

const FIX_LIMIT_MS = 15_000;

// Without `maximumAge` a browser answers with a position of any age.
const FIX_OPTIONS = { accuracy: Accuracy.Balanced, maximumAge: 60_000 };

export type LocateFailure = 'denied' | 'unavailable';

/** Takes one fix. The coordinates do not leave this function: only station ids do. */
export async function locate(): Promise<NearestIds | LocateFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return 'denied';

    const deadline = new Promise<undefined>((resolve) => {
      timer = setTimeout(() => resolve(undefined), FIX_LIMIT_MS);
    });
    const fix = await Promise.race([getCurrentPositionAsync(FIX_OPTIONS), deadline]);
    if (!fix) return 'unavailable';
    return nearestStations({ lat: fix.coords.latitude, lon: fix.coords.longitude });
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
