import { expo } from '@/app.json';
import { gateway } from '@/sources/gateway';

import { withDeadline } from './deadline';
import { FeedError } from './feedError';

const TIME_LIMIT_MS = 10_000;
const NOT_MODIFIED = 304;

/** Over twenty times the largest real reply that is known. */
export const SIZE_LIMIT = 3_000_000;

/** MET Norway and the agency's site refuse a client that does not name itself. */
const USER_AGENT = `Selge/${expo.version} ${process.env.EXPO_PUBLIC_CONTACT ?? ''}`.trim();

export type RequestHeaders = Record<string, string>;

export interface HttpReply {
  status: number;
  headers: Pick<Headers, 'get'>;
  text: string;
}

export function checkSize(size: number): void {
  if (size > SIZE_LIMIT) {
    throw new FeedError('oversized', `the reply is larger than ${SIZE_LIMIT / 1e6} MB`);
  }
}

async function download(url: string, request: RequestInit): Promise<HttpReply> {
  const response = await fetch(gateway.route(url), request);
  const { status, headers } = response;
  if (!response.ok && status !== NOT_MODIFIED)
    throw new FeedError('status', `the provider answered HTTP ${status}`, status);
  checkSize(Number(headers.get('content-length')));
  const text = await response.text();
  checkSize(text.length);
  return { status, headers, text };
}

/** The app's one way to the network. The time limit includes the body. Rejects with a FeedError. */
export async function get(url: string, headers: RequestHeaders = {}): Promise<HttpReply> {
  const connection = new AbortController();
  const late = new FeedError('timeout', `no whole reply within ${TIME_LIMIT_MS / 1000} s`);
  const request: RequestInit = {
    headers: { 'User-Agent': USER_AGENT, ...headers },
    credentials: 'omit',
    signal: connection.signal,
  };

  try {
    return await withDeadline(download(url, request), TIME_LIMIT_MS, late);
  } catch (error) {
    connection.abort();
    if (error instanceof FeedError) throw error;
    throw new FeedError('network', 'the provider could not be reached');
  }
}

export async function getText(url: string, headers?: RequestHeaders): Promise<string> {
  return (await get(url, headers)).text;
}
