import * as v from 'valibot';

import type { FailureKind } from '@/sources/feedError';
import { instant, maybeNumber, validRows } from '@/weather/fields';

import { commit } from './commit';
import { ALERT_KINDS } from './settings';
import { storedValue } from './storedValue';

const ENTRIES_KEPT = 200;

/** All that a run may ask for. */
export const RUN_SOURCES = ['observations', 'forecast', 'warnings', 'road', 'air'] as const;

const CAUSES = ['network', 'timeout', 'status', 'oversized', 'malformed'] satisfies FailureKind[];

/** What became of an alert. `unrecorded`: held back, as the notification log was out of order. */
export const OUTCOMES = ['sent', 'booked', 'blocked', 'refused', 'unrecorded'] as const;

const SourceNoteSchema = v.object({
  source: v.picklist(RUN_SOURCES),
  failure: v.optional(v.picklist(CAUSES)),
  status: maybeNumber,
});

const AlertNoteSchema = v.object({
  kind: v.picklist(ALERT_KINDS),
  outcome: v.picklist(OUTCOMES),
  bookedFor: v.optional(instant),
});

const WorkEntrySchema = v.object({
  ranAt: instant,
  result: v.picklist(['ok', 'partial', 'offline', 'error']),
  /** Facts and not words, so that the whole log follows a change of language. */
  note: v.object({
    trigger: v.picklist(['system', 'widget', 'app', 'user']),
    sources: v.array(SourceNoteSchema),
    alerts: v.array(AlertNoteSchema),
    unknownRoadWord: v.optional(v.string()),
    /** The step that could not be done. */
    fault: v.optional(v.picklist(['settings', 'alerts'])),
  }),
});

export type RunSource = (typeof RUN_SOURCES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type SourceNote = v.InferOutput<typeof SourceNoteSchema>;
export type AlertNote = v.InferOutput<typeof AlertNoteSchema>;
export type WorkEntry = v.InferOutput<typeof WorkEntrySchema>;
export type WorkNote = WorkEntry['note'];
export type Trigger = WorkNote['trigger'];

/** The newest first. */
export const workLog = storedValue<WorkEntry[]>('selge.workLog', (data) =>
  validRows(WorkEntrySchema, data),
);

/** Never rejects. A log that cannot be read is left as it is, without the entry. */
export function logWork(entry: WorkEntry): Promise<unknown> {
  return workLog.load().then(
    () => commit(workLog, [entry, ...workLog.get()].slice(0, ENTRIES_KEPT)),
    () => undefined,
  );
}

/** Returns a way to undo it. */
export function clearWorkLog(): () => void {
  const cleared = workLog.get();
  workLog.set([]);
  return () => workLog.set([...workLog.get(), ...cleared].slice(0, ENTRIES_KEPT));
}
