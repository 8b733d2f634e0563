import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '@/components/theme';

/** The sea and the lakes are the screen's ground. */
export const MAP_COLOURS = {
  dark: { land: '#1c1c1c', road: '#303030', border: '#555555' },
  light: { land: '#ededed', road: '#dadada', border: '#b0b0b0' },
};

/** Google's map in the same greys, with nothing on it but towns, roads and borders. */
export function googleStyle({ scheme, colours }: Theme): MapStyleElement[] {
  const { land, road, border } = MAP_COLOURS[scheme];
  const off = { visibility: 'off' };
  const rules: [featureType: string, elementType: string, styler: object][] = [
    ['all', 'geometry', { color: land }],
    ['all', 'labels', off],
    ['poi', 'all', off],
    ['transit', 'all', off],
    ['water', 'geometry', { color: colours.ground }],
    ['road', 'geometry', { color: road }],
    ['administrative', 'geometry.stroke', { color: border }],
    ['administrative.locality', 'labels.text', { visibility: 'on' }],
    ['administrative.locality', 'labels.text.fill', { color: colours.muted }],
    ['administrative.locality', 'labels.text.stroke', { color: land }],
  ];
  return rules.map(([featureType, elementType, styler]) => ({
    featureType,
    elementType,
    stylers: [styler],
  }));
}
