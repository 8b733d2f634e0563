import type { HomeScreen } from './homeScreen';

/** A browser has none. */
export const homeScreen: HomeScreen | undefined = undefined;
