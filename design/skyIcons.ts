import type { Phenomenon } from '@/weather/phenomena';

const ICONS = {
  Clear: ['day-sunny', 'night-clear'],
  'Few clouds': ['day-sunny-overcast', 'night-alt-partly-cloudy'],
  'Variable clouds': ['day-cloudy', 'night-alt-cloudy'],
  'Cloudy with clear spells': ['day-cloudy', 'night-alt-cloudy'],
  Cloudy: ['cloudy'],
  Overcast: ['cloudy'],
  'Light shower': ['day-showers', 'night-alt-showers'],
  'Moderate shower': ['day-rain', 'night-alt-rain'],
  'Heavy shower': ['day-rain', 'night-alt-rain'],
  'Light rain': ['showers'],
  'Moderate rain': ['rain'],
  'Heavy rain': ['rain'],
  'Light sleet': ['rain-mix'],
  'Moderate sleet': ['rain-mix'],
  'Light snow shower': ['day-snow', 'night-alt-snow'],
  'Moderate snow shower': ['day-snow', 'night-alt-snow'],
  'Heavy snow shower': ['day-snow', 'night-alt-snow'],
  'Light snowfall': ['snow'],
  'Moderate snowfall': ['snow'],
  'Heavy snowfall': ['snow'],
  Snowstorm: ['snow-wind'],
  'Blowing snow': ['snow-wind'],
  'Drifting snow': ['snow-wind'],
  'Risk of glaze': ['snowflake-cold'],
  Glaze: ['snowflake-cold'],
  Hail: ['hail'],
  Mist: ['day-fog', 'night-fog'],
  Fog: ['fog'],
  Thunder: ['lightning'],
  Thunderstorm: ['thunderstorm'],
} as const satisfies Record<Phenomenon, [day: string, night?: string]>;

/** A drawing's name in Erik Flowers' Weather Icons, without "wi-". */
export type SkyIcon = (typeof ICONS)[Phenomenon][number];

export function skyIcon(phenomenon: Phenomenon, night: boolean): SkyIcon {
  const [byDay, byNight = byDay] = ICONS[phenomenon];
  return night ? byNight : byDay;
}
