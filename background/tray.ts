import type { AlertKind } from '@/storage/settings';

export interface Channel {
  kind: AlertKind;
  /** As Android's settings show it. */
  name: string;
}

export interface Notice {
  /** The same for the same alert, so the system can be asked about it and never holds it twice. */
  id: string;
  kind: AlertKind;
  title: string;
  body: string;
  /** Of a warning. */
  level?: number;
}

/** The system's side of notifications. */
export interface Tray {
  /** Whether the system would show this kind. Also brings the channel's name up to date. */
  allows: (channel: Channel) => Promise<boolean>;
  /** Shows the system's prompt, unless the user has already answered it for good. */
  ask: (channel: Channel) => Promise<unknown>;
  /** Shows it now, or books it for `at` in place of any booking with its id. */
  post: (notice: Notice, at?: number) => Promise<unknown>;
  cancel: (id: string) => Promise<unknown>;
  bookedIds: () => Promise<string[]>;
  /** Those that have arrived and have not been dismissed. */
  shown: () => Promise<Pick<Notice, 'id' | 'level'>[]>;
  /**
   * For the open app: lets notifications appear over it, and reports taps, also the one that
   * started it. Returns a way to stop.
   */
  listen: (onTap: (kind: AlertKind) => void) => () => void;
}
