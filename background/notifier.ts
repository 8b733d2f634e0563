import {
  notificationLog,
  type NotificationRecord,
  saveNotificationLog,
} from '@/storage/notificationLog';
import type { AlertKind } from '@/storage/settings';
import type { Outcome } from '@/storage/workLog';

import { idOf, reconcile } from './reconcile';
import type { Alert, Booking } from './rules/rule';
import type { Channel, Tray } from './tray';

export interface Notifier {
  /** Sends it now, in place of its booking if it has one. */
  schedule: (
    kind: AlertKind,
    key: string,
    title: string,
    body: string,
    level?: number,
  ) => Promise<Outcome>;
  hasSent: (kind: AlertKind, key: string) => boolean;
  sent: () => NotificationRecord[];
  /** Has the system send it later, in place of an earlier booking of the same alert. */
  book: (booking: Booking) => Promise<Outcome>;
  cancelAllBut: (wanted: Alert[]) => Promise<void>;
}

/**
 * A notifier for one pass over the rules; two must never be open at once. Each step is written
 * down before the system hears of it, so the next one can tell where a killed run had got to.
 */
export async function openNotifier(
  tray: Tray,
  channels: Channel[],
  clock: () => number,
): Promise<Notifier> {
  const readable = await notificationLog.load().then(
    () => true,
    () => false,
  );
  const allowed = new Set<AlertKind>();
  for (const channel of channels) if (await tray.allows(channel)) allowed.add(channel.kind);

  // In this order, a booking that arrives meanwhile is in at least one list or past its time.
  const booked = new Set(await tray.bookedIds());
  const shown = await tray.shown();
  const now = clock();
  let log = reconcile(notificationLog.get(), { booked, shown, now });

  const save = async (): Promise<boolean> => readable && saveNotificationLog(log);
  const find = (id: string): NotificationRecord | undefined => log.find((row) => idOf(row) === id);

  function write(id: string, record: NotificationRecord | undefined): Promise<boolean> {
    log = log.filter((row) => idOf(row) !== id).concat(record ?? []);
    return save();
  }

  async function handOver({ kind, key, title, body, level }: Alert, at?: number): Promise<Outcome> {
    if (!allowed.has(kind)) return 'blocked';
    const id = idOf({ kind, key });
    const state = at === undefined ? 'sent' : 'booked';
    const record = { kind, key, level, sentAt: new Date(at ?? now).toISOString() };
    const before = find(id);
    const onlyReworded = before?.state === state && before.sentAt === record.sentAt;

    // What cannot be remembered is not sent: it would come again at every start.
    if (!onlyReworded && !(await write(id, { ...record, state: 'unsure' }))) {
      await write(id, before);
      return 'unrecorded';
    }
    try {
      if (state === 'sent' && booked.delete(id)) await tray.cancel(id);
      await tray.post({ id, kind, title, body, level }, at);
    } catch {
      return 'refused';
    }
    if (!onlyReworded) await write(id, { ...record, state });
    return state;
  }

  async function cancelAllBut(wanted: Alert[]): Promise<void> {
    const kept = wanted.filter(({ kind }) => allowed.has(kind)).map(idOf);
    for (const id of booked) {
      if (kept.includes(id)) continue;
      const record = find(id);
      const unsent = record?.state === 'booked';
      if (unsent) await write(id, { ...record, state: 'unsure' });
      await tray.cancel(id);
      if (unsent) await write(id, undefined);
    }
  }

  const { value, unsaved } = notificationLog.store.getState();
  if (unsaved || JSON.stringify(value) !== JSON.stringify(log)) await save();

  return {
    schedule: (kind, key, title, body, level) => handOver({ kind, key, title, body, level }),
    hasSent: (kind, key) => find(idOf({ kind, key }))?.state === 'sent',
    sent: () => log.filter(({ state }) => state === 'sent'),
    book: (booking) => handOver(booking, booking.at),
    cancelAllBut,
  };
}
