import { useStore } from 'zustand';

import { type Settings, settings } from '@/storage/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(settings.store, (state) => state.value[key]);
}
