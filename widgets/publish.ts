import * as v from 'valibot';

import { openStorage } from '@/storage';
import { commit } from '@/storage/commit';
import { favourites } from '@/storage/favourites';
import { forecastQuery } from '@/storage/feeds/forecast';
import { observationsQuery } from '@/storage/feeds/observations';
import { roadQuery } from '@/storage/feeds/road';
import { warningsQuery } from '@/storage/feeds/warnings';
import { homeStations } from '@/storage/homeStations';
import { queryClient } from '@/storage/queryClient';
import { settings } from '@/storage/settings';
import { storedValue } from '@/storage/storedValue';
import { findStation } from '@/weather/stations';

import { type Snapshot, SnapshotSchema } from './snapshot';
import { type Facts, writeSnapshot } from './words';

const stored = storedValue<Snapshot | undefined>('selge.widgets', (data) =>
  v.is(SnapshotSchema, data) ? data : undefined,
);

function knownFacts(): Facts | undefined {
  const station = findStation(favourites.get()[0]?.stationId ?? '');
  const roadStationId = homeStations().nearestRoadId;
  if (!settings.get().onboarded || !station || !roadStationId) return undefined;
  return {
    station,
    roadStationId,
    observations: queryClient.getQueryData(observationsQuery.queryKey),
    forecast: queryClient.getQueryData(forecastQuery.queryKey),
    warnings: queryClient.getQueryData(warningsQuery.queryKey),
    road: queryClient.getQueryData(roadQuery.queryKey),
  };
}

/** What to draw before anything else has been read. Never rejects. */
export async function lastSnapshot(): Promise<Snapshot> {
  await Promise.allSettled([stored.load(), settings.load()]);
  return stored.get() ?? writeSnapshot(settings.get(), undefined, Date.now());
}

/** The cache could not be read, and no refresh has succeeded since. */
function wouldLoseReadings(facts: Facts | undefined, lastIsKnown: boolean): boolean {
  if (!facts || facts.observations || facts.road) return false;
  const last = stored.get()?.content;
  return !lastIsKnown || Boolean(last?.weather.stamp ?? last?.road.stamp);
}

/** Unknown at each start, when a new release may draw the same snapshot in a new way. */
let handedOver: string | undefined;
let queue: Promise<unknown> = Promise.resolve();

/** Stores a new snapshot and hands it over, unless the widgets have it already. */
export function publish(handOver: (snapshot: Snapshot) => Promise<void>): Promise<void> {
  const turn = queue.then(async () => {
    // An unreadable snapshot must not freeze the widgets.
    const [[last]] = await Promise.all([Promise.allSettled([stored.load()]), openStorage()]);
    const facts = knownFacts();
    if (wouldLoseReadings(facts, last.status === 'fulfilled')) return;

    const snapshot = writeSnapshot(settings.get(), facts, Date.now());
    const text = JSON.stringify(snapshot);
    if (text === handedOver) return;
    handedOver = undefined;
    const [saved] = await Promise.all([commit(stored, snapshot), handOver(snapshot)]);
    if (saved) handedOver = text;
  });
  queue = turn.catch(() => undefined);
  return turn;
}
