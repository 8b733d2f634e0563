import type { AlertNote } from '@/storage/workLog';

import type { Notifier } from './notifier';
import { enabledRules } from './rules';
import type { Situation } from './rules/rule';

export interface AlertMeans {
  clock: () => number;
  /** What is stored, as the rules need it. */
  read: () => Omit<Situation, 'now' | 'sent'>;
  openNotifier: () => Promise<Notifier>;
}

export type Pass = 'sendAndBook' | 'bookOnly';

async function pass({ clock, read, openNotifier }: AlertMeans, mode: Pass): Promise<AlertNote[]> {
  const notifier = await openNotifier();
  const situation = { ...read(), now: clock(), sent: notifier.sent() };
  const rules = enabledRules(situation.settings);
  const due = mode === 'sendAndBook' ? rules.flatMap((rule) => rule.due(situation)) : [];
  const fallbacks = rules.flatMap((rule) => rule.fallbacks?.(situation) ?? []);
  const notes: AlertNote[] = [];

  for (const { kind, key, title, body, level } of due) {
    if (notifier.hasSent(kind, key)) continue;
    notes.push({ kind, outcome: await notifier.schedule(kind, key, title, body, level) });
  }
  // What could not be sent keeps its booking.
  await notifier.cancelAllBut([...due, ...fallbacks]);
  for (const booking of fallbacks) {
    const { kind, key, at } = booking;
    if (notifier.hasSent(kind, key)) continue;
    const outcome = await notifier.book(booking);
    const noted = notes.some((note) => note.kind === kind && note.outcome === outcome);
    if (outcome === 'booked') notes.push({ kind, outcome, bookedFor: new Date(at).toISOString() });
    else if (!noted) notes.push({ kind, outcome });
  }
  return notes;
}

let lastPass: Promise<unknown> = Promise.resolve();

/**
 * Applies the rules to what is stored. Passes take turns: the task, the widgets and the screens
 * share one JavaScript runtime, so this queue is all the locking that they need.
 */
export function applyRules(means: AlertMeans, mode: Pass): Promise<AlertNote[]> {
  const turn = lastPass.then(() => pass(means, mode));
  lastPass = turn.catch(() => undefined);
  return turn;
}
