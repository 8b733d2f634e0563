import { LibreFranklin_400Regular } from '@expo-google-fonts/libre-franklin/400Regular';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';

import { FONT } from '@/components/theme';
import { openStorage } from '@/storage';

export const useStartUp = create<{ stage: 'starting' | 'ready' | 'unreadable' }>(() => ({
  stage: 'starting',
}));

export async function startUp(): Promise<void> {
  // Without its typeface the app is still readable, so only storage can stop it.
  const [storage] = await Promise.allSettled([
    openStorage(),
    loadAsync(FONT, LibreFranklin_400Regular),
  ]);
  useStartUp.setState({ stage: storage.status === 'fulfilled' ? 'ready' : 'unreadable' });
}
