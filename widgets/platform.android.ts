import { isRunningInExpoGo } from 'expo';

import type { HomeScreen } from './homeScreen';

// Expo Go lacks the native module, and the library throws as it loads.
export const homeScreen: HomeScreen | undefined = isRunningInExpoGo()
  ? undefined
  : // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('./android') as typeof import('./android')).homeScreen;
