import { openCache } from './cache';
import { favourites } from './favourites';
import { changeSettings, settings } from './settings';

let cacheOpen = Promise.resolve(false);

/** Reads all that is stored. Rejects when settings or favourites cannot be read; it can be retried. */
export async function openStorage(): Promise<void> {
  cacheOpen = cacheOpen.then((open) => open || openCache());
  await Promise.all([settings.load(), favourites.load(), cacheOpen]);

  // Someone who has favourites has been through onboarding, even if their settings were lost.
  if (!settings.get().onboarded && favourites.get().length > 0) changeSettings({ onboarded: true });
}
