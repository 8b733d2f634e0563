import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { withDeadline } from '@/sources/deadline';
import { stationsNear } from '@/storage/homeStations';
import type { NearestIds } from '@/weather/nearestStations';

const FIX_LIMIT_MS = 15_000;

// Without `maximumAge` a browser answers with a position of any age.
const FIX_OPTIONS = { accuracy: Accuracy.Balanced, maximumAge: 60_000 };

export type LocateFailure = 'denied' | 'unavailable';

/** Takes one fix. The coordinates do not leave this function: only station ids do. */
export async function locate(): Promise<NearestIds | LocateFailure> {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return 'denied';

    const late = new Error('no fix in time');
    const fix = await withDeadline(getCurrentPositionAsync(FIX_OPTIONS), FIX_LIMIT_MS, late);
    return stationsNear({ lat: fix.coords.latitude, lon: fix.coords.longitude });
  } catch {
    return 'unavailable';
  }
}
