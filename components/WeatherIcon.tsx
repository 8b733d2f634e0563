import type { FC, ReactNode } from 'react';
import type { SvgProps } from 'react-native-svg';
import cloudy from 'weather-icons2/svg/wi-cloudy.svg';
import dayCloudy from 'weather-icons2/svg/wi-day-cloudy.svg';
import dayMist from 'weather-icons2/svg/wi-day-fog.svg';
import dayRain from 'weather-icons2/svg/wi-day-rain.svg';
import dayShowers from 'weather-icons2/svg/wi-day-showers.svg';
import daySnow from 'weather-icons2/svg/wi-day-snow.svg';
import dayFewClouds from 'weather-icons2/svg/wi-day-sunny-overcast.svg';
import dayClear from 'weather-icons2/svg/wi-day-sunny.svg';
import fog from 'weather-icons2/svg/wi-fog.svg';
import hail from 'weather-icons2/svg/wi-hail.svg';
import lightning from 'weather-icons2/svg/wi-lightning.svg';
import nightCloudy from 'weather-icons2/svg/wi-night-alt-cloudy.svg';
import nightFewClouds from 'weather-icons2/svg/wi-night-alt-partly-cloudy.svg';
import nightRain from 'weather-icons2/svg/wi-night-alt-rain.svg';
import nightShowers from 'weather-icons2/svg/wi-night-alt-showers.svg';
import nightSnow from 'weather-icons2/svg/wi-night-alt-snow.svg';
import nightClear from 'weather-icons2/svg/wi-night-clear.svg';
import nightMist from 'weather-icons2/svg/wi-night-fog.svg';
import sleet from 'weather-icons2/svg/wi-rain-mix.svg';
import rain from 'weather-icons2/svg/wi-rain.svg';
import lightRain from 'weather-icons2/svg/wi-showers.svg';
import blownSnow from 'weather-icons2/svg/wi-snow-wind.svg';
import snow from 'weather-icons2/svg/wi-snow.svg';
import ice from 'weather-icons2/svg/wi-snowflake-cold.svg';
import thunderstorm from 'weather-icons2/svg/wi-thunderstorm.svg';

import type { Phenomenon } from '@/weather/phenomena';

import { Glyph } from './Icon';

const DRAWINGS: Record<Phenomenon, [day: FC<SvgProps>, night?: FC<SvgProps>]> = {
  Clear: [dayClear, nightClear],
  'Few clouds': [dayFewClouds, nightFewClouds],
  'Variable clouds': [dayCloudy, nightCloudy],
  'Cloudy with clear spells': [dayCloudy, nightCloudy],
  Cloudy: [cloudy],
  Overcast: [cloudy],
  'Light shower': [dayShowers, nightShowers],
  'Moderate shower': [dayRain, nightRain],
  'Heavy shower': [dayRain, nightRain],
  'Light rain': [lightRain],
  'Moderate rain': [rain],
  'Heavy rain': [rain],
  'Light sleet': [sleet],
  'Moderate sleet': [sleet],
  'Light snow shower': [daySnow, nightSnow],
  'Moderate snow shower': [daySnow, nightSnow],
  'Heavy snow shower': [daySnow, nightSnow],
  'Light snowfall': [snow],
  'Moderate snowfall': [snow],
  'Heavy snowfall': [snow],
  Snowstorm: [blownSnow],
  'Blowing snow': [blownSnow],
  'Drifting snow': [blownSnow],
  'Risk of glaze': [ice],
  Glaze: [ice],
  Hail: [hail],
  Mist: [dayMist, nightMist],
  Fog: [fog],
  Thunder: [lightning],
  Thunderstorm: [thunderstorm],
};

interface Props {
  phenomenon: Phenomenon;
  night: boolean;
  size: number;
}

export function WeatherIcon({ phenomenon, night, size }: Props): ReactNode {
  const [byDay, byNight = byDay] = DRAWINGS[phenomenon];
  return <Glyph Drawing={night ? byNight : byDay} size={size} />;
}
