export const PALETTES = {
  dark: { ground: '#000000', ink: '#ffffff', muted: '#a3a3a3' },
  light: { ground: '#ffffff', ink: '#000000', muted: '#5c5c5c' },
};

/** Colour means hazard and nothing else. The keys are the agency's warning levels. */
export const HAZARD_COLOURS = { 1: '#F2C200', 2: '#F27A00', 3: '#E5322D' };

/** Android knows a built-in typeface by its file's name, and iOS by its PostScript name. */
export const FONT_NAMES = { android: 'LibreFranklin_400Regular', ios: 'LibreFranklin-Regular' };
