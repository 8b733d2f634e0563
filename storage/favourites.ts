import * as v from 'valibot';

import { instant, validRows } from '@/weather/fields';
import { findStation } from '@/weather/stations';

import { storedValue } from './storedValue';

export const FAVOURITE_LIMIT = 10;

const FavouriteSchema = v.object({
  stationId: v.pipe(
    v.string(),
    v.check((id) => findStation(id) !== undefined),
  ),
  position: v.fallback(v.number(), 0),
  addedAt: v.fallback(instant, () => new Date().toISOString()),
});

export type Favourite = v.InferOutput<typeof FavouriteSchema>;

function numbered(list: Favourite[]): Favourite[] {
  return list.map((favourite, position) => ({ ...favourite, position }));
}

export const favourites = storedValue<Favourite[]>('selge.favourites', (data) => {
  const distinct = new Map(validRows(FavouriteSchema, data).map((row) => [row.stationId, row]));
  return numbered([...distinct.values()].slice(0, FAVOURITE_LIMIT));
});

function find(stationId: string): Favourite | undefined {
  return favourites.get().find((favourite) => favourite.stationId === stationId);
}

function without(stationId: string): Favourite[] {
  return favourites.get().filter((favourite) => favourite.stationId !== stationId);
}

/** Puts a favourite at its position, as undo needs. False when the list has no room for it. */
export function placeFavourite(favourite: Favourite): boolean {
  const list = without(favourite.stationId);
  if (list.length >= FAVOURITE_LIMIT) return false;
  list.splice(Math.max(0, favourite.position), 0, favourite);
  favourites.set(numbered(list));
  return true;
}

/** False when the list has no room. Adding a favourite again changes nothing. */
export function addFavourite(stationId: string): boolean {
  if (find(stationId)) return true;
  return placeFavourite({
    stationId,
    position: FAVOURITE_LIMIT,
    addedAt: new Date().toISOString(),
  });
}

export function removeFavourite(stationId: string): Favourite | undefined {
  const removed = find(stationId);
  if (removed) favourites.set(numbered(without(stationId)));
  return removed;
}

export function moveFavourite(stationId: string, position: number): void {
  const favourite = find(stationId);
  if (favourite) placeFavourite({ ...favourite, position });
}

export function isFavourite(stationId: string): boolean {
  return find(stationId) !== undefined;
}
