import { favourites } from '@/storage/favourites';
import { queryClient } from '@/storage/queryClient';
import { settings } from '@/storage/settings';

import { KINDS, sourcesOf } from './homeScreen';
import { homeScreen } from './platform';

/** Hands the latest data and choices to the widgets, if they have changed. Never rejects. */
export async function updateWidgets(): Promise<void> {
  await homeScreen?.update().catch(() => undefined);
}

/** The names of the sources that the placed widgets show. */
export async function widgetNeeds(): Promise<string[]> {
  return sourcesOf((await homeScreen?.placed().catch(() => KINDS)) ?? []);
}

/** Updates the widgets at every change, until the returned function is called. */
export function watchForWidgets(): () => void {
  const update = (): void => void updateWidgets();
  const stops = [
    settings.store.subscribe(update),
    favourites.store.subscribe(update),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') update();
    }),
  ];
  update();
  return () => stops.forEach((stop) => stop());
}

/** For the entry file: Android starts the app without a screen when a widget needs drawing. */
export function registerWidgets(refresh: () => Promise<unknown>): void {
  homeScreen?.register(refresh);
}
