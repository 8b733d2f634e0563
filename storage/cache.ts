import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydratedState, hashKey, type QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import * as v from 'valibot';

import type { SourceName } from '@/sources';
import { ForecastDaySchema } from '@/weather/forecast';
import { ObservationSchema } from '@/weather/observation';

import { pack, unpack, validRows } from './format';

const ROW_SCHEMAS: Record<SourceName, v.GenericSchema> = {
  observations: ObservationSchema,
  forecast: ForecastDaySchema,
};

// The stored shape is the app's own, so that an upgrade of the query library cannot change it.
const EntrySchema = v.object({
  key: v.tupleWithRest([v.picklist(Object.keys(ROW_SCHEMAS) as SourceName[])], v.string()),
  updatedAt: v.number(),
  rows: v.unknown(),
});

type Entry = v.InferOutput<typeof EntrySchema>;

function serialize({ clientState }: PersistedClient): string {
  return pack(
    clientState.queries.map(({ queryKey, state }) => ({
      key: queryKey,
      updatedAt: state.dataUpdatedAt,
      rows: state.data,
    })),
  );
}

function revive({ key, updatedAt, rows }: Entry): DehydratedState['queries'] {
  const data = validRows(ROW_SCHEMAS[key[0]], rows);
  if (data.length === 0) return [];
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

/**
 * Fills the client from the device and keeps the device up to date. False after a failed read:
 * the app then runs from memory, and what is stored stays untouched for the next start.
 */
export async function persistCache(queryClient: QueryClient): Promise<boolean> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'selge.cache',
    throttleTime: 0,
    serialize,
    deserialize,
  });
  const [, restored] = persistQueryClient({
    queryClient,
    // By default the library deletes a cache that it could not read, or that is a day old,
    // and drops a query whose last fetch failed.
    persister: { ...persister, removeClient: () => undefined },
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  });
  return restored.then(
    () => true,
    () => false,
  );
}
