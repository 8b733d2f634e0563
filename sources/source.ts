export interface ReadOptions {
  /** The device's clock, in milliseconds. */
  now: number;
  /** Hears of each station or word that the app does not know and so leaves out. */
  onUnknown?: (kind: 'station' | 'phenomenon' | 'place' | 'direction', text: string) => void;
}

/** One feed. Both functions fail with a FeedError, and neither returns an empty list. */
export interface Source<Row> {
  fetch: (options: ReadOptions) => Promise<Row[]>;
  parse: (reply: string, options: ReadOptions) => Row[];
}
