import type { Phenomenon } from './phenomena';

/** MET Norway's kinds of weather, each with the agency's phenomenon whose drawing it takes. */
const DRAWN_AS = {
  clearsky: ['Clear'],
  fair: ['Few clouds'],
  partlycloudy: ['Variable clouds'],
  cloudy: ['Cloudy'],
  fog: ['Fog'],
  rain: ['Moderate rain', 'Light rain'],
  sleet: ['Moderate sleet'],
  snow: ['Moderate snowfall'],
  rainshowers: ['Moderate shower', 'Light shower'],
  sleetshowers: ['Moderate sleet'],
  snowshowers: ['Moderate snow shower'],
  rainandthunder: ['Thunderstorm'],
  sleetandthunder: ['Thunderstorm'],
  snowandthunder: ['Thunder'],
  rainshowersandthunder: ['Thunderstorm'],
  sleetshowersandthunder: ['Thunderstorm'],
  snowshowersandthunder: ['Thunder'],
} satisfies Record<string, [usual: Phenomenon, light?: Phenomenon]>;

type Kind = keyof typeof DRAWN_AS;

export interface SymbolMeaning {
  kind: Kind;
  strength?: 'light' | 'heavy';
  phenomenon: Phenomenon;
  night: boolean;
}

/** Two of the provider's codes have a doubled s: "lightssleet…" and "lightssnow…". */
const CODE = /^(?:(light|heavy)s?(?=rain|sleet|snow))?([a-z]+)(?:_(day|night|polartwilight))?$/;

const isKind = (word: string): word is Kind => Object.keys(DRAWN_AS).includes(word);

/** Undefined for a code that the app does not know. */
export function readSymbol(code = ''): SymbolMeaning | undefined {
  const [, strength, kind = '', sun = 'day'] = CODE.exec(code) ?? [];
  if (!isKind(kind)) return undefined;
  const [usual, light = usual] = DRAWN_AS[kind];
  return {
    kind,
    strength: strength as SymbolMeaning['strength'],
    phenomenon: strength === 'light' ? light : usual,
    night: sun !== 'day',
  };
}
