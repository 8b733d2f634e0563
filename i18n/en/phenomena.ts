import type { Phenomenon } from '@/weather/phenomena';

/** `label` names what is observed, `sentence` opens a forecast, `local` goes into a regional note. */
export const phenomena = {
  Clear: { label: 'Clear', sentence: 'Clear skies.', local: 'clear skies' },
  'Few clouds': {
    label: 'A few clouds',
    sentence: 'Mostly clear, with a few clouds.',
    local: 'mostly clear',
  },
  'Variable clouds': { label: 'Partly cloudy', sentence: 'Partly cloudy.', local: 'partly cloudy' },
  'Cloudy with clear spells': {
    label: 'Cloudy with clear spells',
    sentence: 'Cloudy with clear spells.',
    local: 'cloudy with clear spells',
  },
  Cloudy: { label: 'Cloudy', sentence: 'Cloudy.', local: 'cloudy' },
  Overcast: { label: 'Overcast', sentence: 'Overcast.', local: 'overcast' },
  'Light shower': { label: 'Light shower', sentence: 'Light showers.', local: 'light showers' },
  'Moderate shower': {
    label: 'Moderate shower',
    sentence: 'Moderate showers.',
    local: 'moderate showers',
  },
  'Heavy shower': { label: 'Heavy shower', sentence: 'Heavy showers.', local: 'heavy showers' },
  'Light rain': { label: 'Light rain', sentence: 'Light rain.', local: 'light rain' },
  'Moderate rain': { label: 'Moderate rain', sentence: 'Moderate rain.', local: 'moderate rain' },
  'Heavy rain': { label: 'Heavy rain', sentence: 'Heavy rain.', local: 'heavy rain' },
  'Light sleet': { label: 'Light sleet', sentence: 'Light sleet.', local: 'light sleet' },
  'Moderate sleet': { label: 'Sleet', sentence: 'Sleet.', local: 'sleet' },
  'Light snow shower': {
    label: 'Light snow shower',
    sentence: 'Light snow showers.',
    local: 'light snow showers',
  },
  'Moderate snow shower': {
    label: 'Snow shower',
    sentence: 'Snow showers.',
    local: 'snow showers',
  },
  'Heavy snow shower': {
    label: 'Heavy snow shower',
    sentence: 'Heavy snow showers.',
    local: 'heavy snow showers',
  },
  'Light snowfall': { label: 'Light snow', sentence: 'Light snow.', local: 'light snow' },
  'Moderate snowfall': {
    label: 'Moderate snow',
    sentence: 'Moderate snow.',
    local: 'moderate snow',
  },
  'Heavy snowfall': { label: 'Heavy snow', sentence: 'Heavy snow.', local: 'heavy snow' },
  Snowstorm: { label: 'Snowstorm', sentence: 'A snowstorm is expected.', local: 'a snowstorm' },
  'Blowing snow': { label: 'Blowing snow', sentence: 'Blowing snow.', local: 'blowing snow' },
  'Drifting snow': { label: 'Drifting snow', sentence: 'Drifting snow.', local: 'drifting snow' },
  'Risk of glaze': {
    label: 'Risk of glazed ice',
    sentence: 'There is a risk of glazed ice.',
    local: 'a risk of glazed ice',
  },
  Glaze: { label: 'Glazed ice', sentence: 'Glazed ice is expected.', local: 'glazed ice' },
  Hail: { label: 'Hail', sentence: 'Hail is expected.', local: 'hail' },
  Mist: { label: 'Mist', sentence: 'Misty.', local: 'mist' },
  Fog: { label: 'Fog', sentence: 'Foggy.', local: 'fog' },
  Thunder: { label: 'Thunder', sentence: 'Thunder is expected.', local: 'thunder' },
  Thunderstorm: {
    label: 'Thunderstorm',
    sentence: 'Thunderstorms with rain.',
    local: 'thunderstorms',
  },
} as const satisfies Record<Phenomenon, Record<'label' | 'sentence' | 'local', string>>;
