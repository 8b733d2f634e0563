import { getText, type RequestHeaders } from './http';

export interface ReadOptions {
  /** The device's clock, in milliseconds. */
  now: number;
  /** Hears of each station, word or sentence that the app does not know and so leaves out. */
  onUnknown?: (kind: string, text: string) => void;
}

/** Fails with a FeedError. The list is empty only where "nothing" is a true answer. */
export type Parser<Row> = (reply: string, options: ReadOptions) => Row[];

/** A feed with one address. */
export interface Source<Row> {
  fetch: (options: ReadOptions) => Promise<Row[]>;
  parse: Parser<Row>;
}

export function overHttps<Row>(
  url: string,
  parse: Parser<Row>,
  headers?: RequestHeaders,
): Source<Row> {
  return { parse, fetch: async (options) => parse(await getText(url, headers), options) };
}
