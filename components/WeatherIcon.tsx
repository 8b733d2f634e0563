import type { ReactNode } from 'react';

import { type SkyIcon, skyIcon } from '@/design/skyIcons';
import type { Phenomenon } from '@/weather/phenomena';

import { Glyph, type LazyDrawing } from './Icon';

const DRAWINGS: Record<SkyIcon, LazyDrawing> = {
  cloudy: () => require('weather-icons2/svg/wi-cloudy.svg'),
  'day-cloudy': () => require('weather-icons2/svg/wi-day-cloudy.svg'),
  'day-fog': () => require('weather-icons2/svg/wi-day-fog.svg'),
  'day-rain': () => require('weather-icons2/svg/wi-day-rain.svg'),
  'day-showers': () => require('weather-icons2/svg/wi-day-showers.svg'),
  'day-snow': () => require('weather-icons2/svg/wi-day-snow.svg'),
  'day-sunny': () => require('weather-icons2/svg/wi-day-sunny.svg'),
  'day-sunny-overcast': () => require('weather-icons2/svg/wi-day-sunny-overcast.svg'),
  fog: () => require('weather-icons2/svg/wi-fog.svg'),
  hail: () => require('weather-icons2/svg/wi-hail.svg'),
  lightning: () => require('weather-icons2/svg/wi-lightning.svg'),
  'night-alt-cloudy': () => require('weather-icons2/svg/wi-night-alt-cloudy.svg'),
  'night-alt-partly-cloudy': () => require('weather-icons2/svg/wi-night-alt-partly-cloudy.svg'),
  'night-alt-rain': () => require('weather-icons2/svg/wi-night-alt-rain.svg'),
  'night-alt-showers': () => require('weather-icons2/svg/wi-night-alt-showers.svg'),
  'night-alt-snow': () => require('weather-icons2/svg/wi-night-alt-snow.svg'),
  'night-clear': () => require('weather-icons2/svg/wi-night-clear.svg'),
  'night-fog': () => require('weather-icons2/svg/wi-night-fog.svg'),
  rain: () => require('weather-icons2/svg/wi-rain.svg'),
  'rain-mix': () => require('weather-icons2/svg/wi-rain-mix.svg'),
  showers: () => require('weather-icons2/svg/wi-showers.svg'),
  snow: () => require('weather-icons2/svg/wi-snow.svg'),
  'snow-wind': () => require('weather-icons2/svg/wi-snow-wind.svg'),
  'snowflake-cold': () => require('weather-icons2/svg/wi-snowflake-cold.svg'),
  thunderstorm: () => require('weather-icons2/svg/wi-thunderstorm.svg'),
};

interface Props {
  phenomenon: Phenomenon;
  night: boolean;
  size: number;
}

export function WeatherIcon({ phenomenon, night, size }: Props): ReactNode {
  return <Glyph Drawing={DRAWINGS[skyIcon(phenomenon, night)]().default} size={size} />;
}
