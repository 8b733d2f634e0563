import { fold } from './text';

/** The agency's codes, which are English in every language's feed. */
export const PHENOMENA = [
  'Clear',
  'Few clouds',
  'Variable clouds',
  'Cloudy with clear spells',
  'Cloudy',
  'Overcast',
  'Light shower',
  'Moderate shower',
  'Heavy shower',
  'Light rain',
  'Moderate rain',
  'Heavy rain',
  'Light sleet',
  'Moderate sleet',
  'Light snow shower',
  'Moderate snow shower',
  'Heavy snow shower',
  'Light snowfall',
  'Moderate snowfall',
  'Heavy snowfall',
  'Snowstorm',
  'Blowing snow',
  'Drifting snow',
  'Risk of glaze',
  'Glaze',
  'Hail',
  'Mist',
  'Fog',
  'Thunder',
  'Thunderstorm',
] as const;

export type Phenomenon = (typeof PHENOMENA)[number];

const BY_FOLDED_CODE = new Map(PHENOMENA.map((code) => [fold(code), code]));

export function findPhenomenon(code: string): Phenomenon | undefined {
  return BY_FOLDED_CODE.get(fold(code));
}
