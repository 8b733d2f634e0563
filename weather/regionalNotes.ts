import type { HalfDay, Place } from './forecast';
import { isToldOfAll } from './forecastSky';
import type { Phenomenon } from './phenomena';

const NOTABLE_DIFFERENCE_C = 3;

/** Two codes for one thing. */
const SYNONYMS: Partial<Record<Phenomenon, Phenomenon>> = {
  Overcast: 'Cloudy',
  'Blowing snow': 'Snowstorm',
};

export interface SkyNote {
  phenomenon: Phenomenon;
  places: Place[];
}

export interface TemperatureNote {
  side: 'colder' | 'warmer';
  places: Place[];
  minC: number;
  maxC: number;
}

/** Places whose phenomenon is not the national one, grouped by phenomenon. */
export function skyNotes(facts: HalfDay): SkyNote[] {
  const usual = (code?: Phenomenon): Phenomenon | undefined => code && (SYNONYMS[code] ?? code);
  const notes = new Map<Phenomenon, Place[]>();
  for (const { place, ...region } of facts.regions) {
    const phenomenon = usual(region.phenomenon);
    if (phenomenon && phenomenon !== usual(facts.phenomenon) && !isToldOfAll(facts, phenomenon)) {
      notes.set(phenomenon, [...(notes.get(phenomenon) ?? []), place]);
    }
  }
  return Array.from(notes, ([phenomenon, places]) => ({ phenomenon, places }));
}

/** Places that are 3° or more from the middle of the national range. */
export function temperatureNotes({ minC, maxC, regions }: HalfDay): TemperatureNote[] {
  if (minC === undefined || maxC === undefined) return [];
  const middle = (minC + maxC) / 2;
  const figures = regions.flatMap(({ place, tempMinC, tempMaxC }) => {
    const tempC = tempMinC ?? tempMaxC;
    return tempC === undefined ? [] : [{ place, tempC }];
  });

  return (['colder', 'warmer'] as const).flatMap((side) => {
    const sign = side === 'colder' ? -1 : 1;
    const group = figures.filter(({ tempC }) => sign * (tempC - middle) >= NOTABLE_DIFFERENCE_C);
    if (group.length === 0) return [];
    const temperatures = group.map(({ tempC }) => tempC);
    return {
      side,
      places: group.map(({ place }) => place),
      minC: Math.min(...temperatures),
      maxC: Math.max(...temperatures),
    };
  });
}
