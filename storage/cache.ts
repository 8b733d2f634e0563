import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydratedState, hashKey } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import * as v from 'valibot';

import { numberWithin, validRows } from '@/weather/fields';
import { LIMITS } from '@/weather/limits';

import type { CacheRules } from './cacheRule';
import { airCache } from './feeds/air';
import { archiveCache } from './feeds/archive';
import { forecastCache } from './feeds/forecast';
import { hourlyCache } from './feeds/hourly';
import { observationsCache } from './feeds/observations';
import { roadCache } from './feeds/road';
import { warningsCache } from './feeds/warnings';
import { pack, unpack } from './format';
import { queryClient } from './queryClient';

const RULES: CacheRules = {
  ...observationsCache,
  ...forecastCache,
  ...warningsCache,
  ...hourlyCache,
  ...roadCache,
  ...airCache,
  ...archiveCache,
};

// The stored shape is the app's own, so that an upgrade of the query library cannot change it.
const EntrySchema = v.object({
  key: v.tupleWithRest([v.picklist(Object.keys(RULES))], v.string()),
  updatedAt: numberWithin(LIMITS.epochMs),
  rows: v.unknown(),
});

type Entry = v.InferOutput<typeof EntrySchema>;

/** In characters, of three bytes at most: Android cannot read back a value of 2 MB. */
const ROOM = 650_000;

/** A usual cache takes a fifth of the room. An outsized reply stays in memory only. */
function packWithinRoom(entries: object[]): string {
  const text = pack(entries);
  if (text.length <= ROOM) return text;
  const sizes = entries.map((entry) => JSON.stringify(entry).length);
  const largest = sizes.indexOf(Math.max(...sizes));
  return packWithinRoom(entries.filter((_, index) => index !== largest));
}

function serialize({ clientState: { queries } }: PersistedClient): string {
  const kept = Object.entries(RULES).flatMap(([name, { keep = 1 }]) =>
    queries
      .filter(({ queryKey }) => queryKey[0] === name)
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, keep),
  );
  return packWithinRoom(
    kept.map(({ queryKey, state }) => ({
      key: queryKey,
      updatedAt: state.dataUpdatedAt,
      rows: state.data,
    })),
  );
}

function revive({ key, updatedAt, rows }: Entry): DehydratedState['queries'] {
  const data = RULES[key[0]]!.revive(rows);
  if (data === undefined) return [];
  const state = {
    data,
    dataUpdatedAt: updatedAt,
    dataUpdateCount: 1,
    status: 'success',
    // Whatever its age, stored data is shown and then refreshed.
    isInvalidated: true,
    error: null,
    errorUpdatedAt: 0,
    errorUpdateCount: 0,
    fetchStatus: 'idle',
    fetchFailureCount: 0,
    fetchFailureReason: null,
    fetchMeta: null,
  } as const;
  return [{ queryKey: key, queryHash: hashKey(key), dehydratedAt: updatedAt, state }];
}

function deserialize(text: string): PersistedClient {
  const queries = validRows(EntrySchema, unpack(text)).flatMap(revive);
  return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
}

// A new one each time: a kept one stops writing for as long as the clock has been set back.
const newPersister = (): Persister => ({
  ...createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'selge.cache',
    throttleTime: 0,
    serialize,
    deserialize,
  }),
  // The library would delete a cache that it could not read.
  removeClient: () => undefined,
});

let lastWrite = Promise.resolve();
let writeWaiting = false;

/** Replies that arrive during one write share the next. */
function write(): void {
  if (writeWaiting) return;
  writeWaiting = true;
  lastWrite = lastWrite.then(() => {
    writeWaiting = false;
    return persistQueryClientSave({
      queryClient,
      persister: newPersister(),
      // The library would drop a query whose last fetch failed.
      dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
    });
  });
}

/** Settles when every reply so far has been handed to the device. Never rejects. */
export function cacheWritten(): Promise<void> {
  return lastWrite;
}

/**
 * Fills the client from the device and keeps the device up to date. False after a failed read:
 * the app then runs from memory, and what is stored stays untouched for the next start.
 */
export async function openCache(): Promise<boolean> {
  try {
    await persistQueryClientRestore({ queryClient, persister: newPersister(), maxAge: Infinity });
  } catch {
    return false;
  }
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') write();
  });
  return true;
}
