const BROWSER_DEFAULT_PX = 16;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

/** The browser's font size setting, which react-native-web ignores. */
export function useFontScale(): number {
  return scale;
}
