import * as v from 'valibot';

import { instant, maybeNumber, validRows } from '@/weather/fields';

import { commit } from './commit';
import { ALERT_KINDS } from './settings';
import { storedValue } from './storedValue';

/** A warning must be remembered for as long as it lasts, which can be weeks. The rest, for a day. */
const WARNINGS_KEPT = 500;
const OTHERS_KEPT = 10;

const NotificationRecordSchema = v.object({
  kind: v.picklist(ALERT_KINDS),
  key: v.string(),
  /** For a booking, when the system is to show it. */
  sentAt: instant,
  /** `unsure` is stored before the system is asked, and replaced once it has answered. */
  state: v.fallback(v.picklist(['unsure', 'booked', 'sent']), 'sent'),
  /** Of a warning. */
  level: v.fallback(maybeNumber, undefined),
});

export type NotificationRecord = v.InferOutput<typeof NotificationRecordSchema>;

/** The oldest first. */
export const notificationLog = storedValue<NotificationRecord[]>('selge.notifications', (data) =>
  validRows(NotificationRecordSchema, data),
);

/** Keeps the newest of each kind. False when the device did not take them. */
export function saveNotificationLog(records: NotificationRecord[]): Promise<boolean> {
  const newest = ALERT_KINDS.flatMap((kind) =>
    records
      .filter((record) => record.kind === kind)
      .slice(kind === 'warning' ? -WARNINGS_KEPT : -OTHERS_KEPT),
  );
  return commit(notificationLog, newest);
}
