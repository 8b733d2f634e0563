import type { NotificationRecord } from '@/storage/notificationLog';
import { ALERT_KINDS } from '@/storage/settings';

import type { Notice } from './tray';

/** What the system holds. */
interface Evidence {
  booked: ReadonlySet<string>;
  shown: Pick<Notice, 'id' | 'level'>[];
  now: number;
}

export function idOf({ kind, key }: Pick<NotificationRecord, 'kind' | 'key'>): string {
  return `${kind}:${key}`;
}

function settle(
  record: NotificationRecord,
  { booked, shown, now }: Evidence,
): NotificationRecord[] {
  const id = idOf(record);
  if (record.state === 'sent' || shown.some((notice) => notice.id === id))
    return [{ ...record, state: 'sent' }];
  // Android can hold a booking well past its time.
  if (booked.has(id)) return [{ ...record, state: 'booked' }];
  const arrived = record.state === 'booked' && Date.parse(record.sentAt) <= now;
  return arrived ? [{ ...record, state: 'sent' }] : [];
}

/** The log as the system bears it out: what it never took is gone, and what it shows is sent. */
export function reconcile(log: NotificationRecord[], evidence: Evidence): NotificationRecord[] {
  const logged = new Set(log.map(idOf));
  const sentAt = new Date(evidence.now).toISOString();
  const unlogged = ALERT_KINDS.flatMap((kind) => {
    const prefix = idOf({ kind, key: '' });
    return evidence.shown
      .filter(({ id }) => id.startsWith(prefix) && !logged.has(id))
      .map(({ id, level }) => ({
        kind,
        key: id.slice(prefix.length),
        level,
        sentAt,
        state: 'sent' as const,
      }));
  });
  return [...log.flatMap((record) => settle(record, evidence)), ...unlogged];
}
