import type { Locale } from '@/i18n';
import { formatTime } from '@/i18n/dates';
import { placeName } from '@/i18n/names';
import { formatQuantity } from '@/i18n/numbers';
import type { RoadCamera } from '@/weather/roadCameras';
import { round } from '@/weather/units';

/** "Saue, 3 km", or the name alone for a camera at the station. */
export function cameraPlace(locale: Locale, { place, distanceKm = 0 }: RoadCamera): string {
  const name = placeName(locale, place);
  const amount = round(distanceKm);
  return amount > 0 ? `${name}, ${formatQuantity(locale, { amount, unit: 'km' })}` : name;
}

export function cameraTime(locale: Locale, { takenAt }: RoadCamera, now: number): string {
  return takenAt ? formatTime(locale, takenAt, now) : locale.t('road.cameras.undated');
}

export function describeCamera(locale: Locale, camera: RoadCamera, now: number): string {
  return locale.t('road.cameras.named', {
    place: cameraPlace(locale, camera),
    time: cameraTime(locale, camera, now),
  });
}
