import { gateway } from '@/sources/gateway';

import { withDeadline } from './deadline';
import { FeedError } from './feedError';

const TIME_LIMIT_MS = 10_000;

/** Sixteen times the largest real reply. */
export const SIZE_LIMIT = 2_000_000;

export function checkSize(size: number): void {
  if (size > SIZE_LIMIT) {
    throw new FeedError('oversized', `the reply is larger than ${SIZE_LIMIT / 1e6} MB`);
  }
}

async function download(url: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(gateway.route(url), { signal, credentials: 'omit' });
  if (!response.ok) throw new FeedError('status', `the provider answered HTTP ${response.status}`);
  checkSize(Number(response.headers.get('content-length')));
  const text = await response.text();
  checkSize(text.length);
  return text;
}

/** The app's one way to the network. The time limit includes the body. Rejects with a FeedError. */
export async function getText(url: string): Promise<string> {
  const request = new AbortController();
  const late = new FeedError('timeout', `no whole reply within ${TIME_LIMIT_MS / 1000} s`);

  try {
    return await withDeadline(download(url, request.signal), TIME_LIMIT_MS, late);
  } catch (error) {
    request.abort();
    if (error instanceof FeedError) throw error;
    throw new FeedError('network', 'the provider could not be reached');
  }
}
