import kinds from './kinds.json';

export type Kind = keyof typeof kinds;

/** A placed widget is known to the system by its `name`, so a name must never change. */
export const WIDGETS = kinds;
export const KINDS = Object.keys(kinds) as Kind[];

const SOURCES: Record<Kind, string[]> = {
  small: ['observations'],
  wide: ['observations', 'forecast'],
  large: ['observations', 'forecast', 'warnings'],
  road: ['road'],
};

export function sourcesOf(placed: Kind[]): string[] {
  return [...new Set(placed.flatMap((kind) => SOURCES[kind]))];
}

/** What the app asks of a phone's home screen. */
export interface HomeScreen {
  register: (refresh: () => Promise<unknown>) => void;
  update: () => Promise<void>;
  placed: () => Promise<Kind[]>;
}
