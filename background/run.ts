import type { Trigger, WorkEntry, WorkNote } from '@/storage/workLog';

import { type AlertMeans, applyRules } from './alerts';

export interface RunMeans extends AlertMeans {
  openStorage: () => Promise<unknown>;
  /** Brings what is needed into the cache. A failed source is a note, not a rejection. */
  updateSources: () => Promise<Pick<WorkNote, 'sources' | 'unknownRoadWord'>>;
  /** Settles when the device has the cache and the history, and the widgets their data. */
  publish: () => Promise<unknown>;
  log: (entry: WorkEntry) => Promise<unknown>;
}

function resultOf({ sources, alerts, fault }: WorkNote): WorkEntry['result'] {
  if (fault || alerts.some(({ outcome }) => outcome === 'refused' || outcome === 'unrecorded')) {
    return 'error';
  }
  const failed = sources.filter(({ failure }) => failure);
  if (failed.length === 0) return 'ok';
  if (failed.length < sources.length) return 'partial';
  return failed.every(({ failure }) => failure === 'network') ? 'offline' : 'error';
}

async function work(means: RunMeans): Promise<Omit<WorkNote, 'trigger'>> {
  try {
    await means.openStorage();
  } catch {
    return { sources: [], alerts: [], fault: 'settings' };
  }
  const fetched = await means.updateSources();
  const [alerts] = await Promise.allSettled([applyRules(means, 'sendAndBook'), means.publish()]);
  return alerts.status === 'fulfilled'
    ? { ...fetched, alerts: alerts.value }
    : { ...fetched, alerts: [], fault: 'alerts' };
}

/** One refresh. Whatever goes wrong ends up in the entry that it logs and returns. */
export async function run(trigger: Trigger, means: RunMeans): Promise<WorkEntry> {
  const ranAt = new Date(means.clock()).toISOString();
  const note = { trigger, ...(await work(means)) };
  const entry = { ranAt, result: resultOf(note), note };
  await means.log(entry);
  return entry;
}
