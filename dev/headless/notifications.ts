// Stands in for expo-notifications and the system behind it, as its Android source behaves.

interface Request {
  identifier: string;
  content: { title: string; body: string; data: { kind: string } };
  trigger: { channelId: string; date?: number };
}

export interface Arrival {
  kind: string;
  title: string;
  body: string;
  at: number;
  booked: boolean;
}

const IMPORTANCE = { NONE: 2, DEFAULT: 5, HIGH: 6 };

export class NotificationSystem {
  granted = true;
  /** The channels that the user has turned off. */
  muted = new Set<string>();
  channelNames = new Map<string, string>();
  booked = new Map<string, Request>();
  shown = new Map<string, Request>();
  /** Each notification that came due, repeats included. */
  arrivals: Arrival[] = [];

  constructor(private readonly clock: () => number) {}

  private arrive(request: Request): void {
    const { identifier, content, trigger } = request;
    const { title, body, data } = content;
    const at = trigger.date ?? this.clock();
    this.arrivals.push({ kind: data.kind, title, body, at, booked: trigger.date !== undefined });
    if (this.granted && !this.muted.has(trigger.channelId)) this.shown.set(identifier, request);
  }

  deliverBookings(): void {
    for (const [identifier, request] of this.booked) {
      if (request.trigger.date! > this.clock()) continue;
      this.booked.delete(identifier);
      this.arrive(request);
    }
  }

  readonly module = {
    AndroidImportance: IMPORTANCE,
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: async (): Promise<object> => ({ granted: this.granted }),
    setNotificationChannelAsync: async (id: string, channel: { name: string }): Promise<object> => {
      this.channelNames.set(id, channel.name);
      return this.muted.has(id) ? { ...channel, importance: IMPORTANCE.NONE } : channel;
    },
    scheduleNotificationAsync: async (request: Request): Promise<void> => {
      const { date } = request.trigger;
      if (date === undefined) this.arrive(request);
      else if (date > this.clock()) this.booked.set(request.identifier, request);
    },
    cancelScheduledNotificationAsync: async (id: string): Promise<void> => {
      this.booked.delete(id);
    },
    getAllScheduledNotificationsAsync: async (): Promise<Request[]> => [...this.booked.values()],
    getPresentedNotificationsAsync: async (): Promise<object[]> =>
      [...this.shown.values()].map((request) => ({ request })),
  };
}
