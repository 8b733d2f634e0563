import { type SkyIcon, skyIcon } from '@/design/skyIcons';
import type { Phenomenon } from '@/weather/phenomena';

/** The app's icons as characters of the Weather Icons font: an iOS widget cannot draw SVG. */
export const GLYPHS: Record<SkyIcon, string> = {
  cloudy: '\uf013',
  'day-cloudy': '\uf002',
  'day-fog': '\uf003',
  'day-rain': '\uf008',
  'day-showers': '\uf009',
  'day-snow': '\uf00a',
  'day-sunny': '\uf00d',
  'day-sunny-overcast': '\uf00c',
  fog: '\uf014',
  hail: '\uf015',
  lightning: '\uf016',
  'night-alt-cloudy': '\uf086',
  'night-alt-partly-cloudy': '\uf081',
  'night-alt-rain': '\uf028',
  'night-alt-showers': '\uf029',
  'night-alt-snow': '\uf02a',
  'night-clear': '\uf02e',
  'night-fog': '\uf04a',
  rain: '\uf019',
  'rain-mix': '\uf017',
  showers: '\uf01a',
  snow: '\uf01b',
  'snow-wind': '\uf064',
  'snowflake-cold': '\uf076',
  thunderstorm: '\uf01e',
};

export function skyGlyph(phenomenon: Phenomenon | undefined, night: boolean): string | undefined {
  return phenomenon && GLYPHS[skyIcon(phenomenon, night)];
}
