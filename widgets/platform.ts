/** What the app asks of a phone's home screen. */
export interface HomeScreen {
  register: (refresh: () => Promise<unknown>) => void;
  update: () => Promise<void>;
  needs: () => Promise<string[]>;
}

/** A browser has no home screen. */
export const homeScreen: HomeScreen | undefined = undefined;
