import { useWindowDimensions } from 'react-native';

/** The system's text size: 2 is 200%. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
