import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { FONT } from '@/components/theme';
import { openStorage } from '@/storage';

export const useStartUp = create<{ stage: 'starting' | 'ready' | 'unreadable' }>(() => ({
  stage: 'starting',
}));

/** A phone's release has it built in, by app.json. A browser and Expo Go do not. */
async function loadTypeface(): Promise<void> {
  if (Platform.OS === 'web' || __DEV__)
    await loadAsync(
      FONT,
      require('@expo-google-fonts/libre-franklin/400Regular/LibreFranklin_400Regular.ttf'),
    );
}

export async function startUp(): Promise<void> {
  // Without its typeface the app is still readable, so only storage can stop it.
  const [storage] = await Promise.allSettled([openStorage(), loadTypeface()]);
  useStartUp.setState({ stage: storage.status === 'fulfilled' ? 'ready' : 'unreadable' });
}
