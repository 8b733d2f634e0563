import type { Area, Kind } from '@/weather/forecastFacts';
import type { CompassPoint } from '@/weather/wind';

import type { POINT_ENDINGS, VOCABULARY } from './vocabulary';

type Listed = { [Type in keyof typeof VOCABULARY]: keyof (typeof VOCABULARY)[Type] };

export type Mark = Listed['mark'];

/** A number or a range, its ends in their written order. */
export interface Figure {
  first: number;
  last: number;
  unit?: Listed['unit'];
}

interface Meanings extends Omit<Listed, 'area' | 'kind'> {
  area: Area;
  kind: Kind;
  point: { point: CompassPoint; ending: (typeof POINT_ENDINGS)[number] };
  figure: Figure;
  unknown: string;
}

export type Token = {
  [Type in keyof Meanings]: { type: Type; value: Meanings[Type] };
}[keyof Meanings];

/** A run of tokens with at most one figure. */
export type Clause = Token[];

export function is(token: Token | undefined, ...marks: Mark[]): boolean {
  return token?.type === 'mark' && marks.includes(token.value);
}

export function says(tokens: Token[], ...marks: Mark[]): boolean {
  return tokens.some((token) => token.type === 'mark' && marks.includes(token.value));
}

export function has(tokens: Token[], ...types: Token['type'][]): boolean {
  return tokens.some(({ type }) => types.includes(type));
}

export function valuesOf<Type extends keyof Meanings>(
  tokens: Token[],
  type: Type,
): Meanings[Type][] {
  return tokens.filter((token) => token.type === type).map(({ value }) => value as Meanings[Type]);
}

export function distinct<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}
