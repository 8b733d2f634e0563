import { gateway } from '@/sources/gateway';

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
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_, reject) => {
    const late = new FeedError('timeout', `no whole reply within ${TIME_LIMIT_MS / 1000} s`);
    timer = setTimeout(() => reject(late), TIME_LIMIT_MS);
  });

  try {
    return await Promise.race([download(url, request.signal), deadline]);
  } catch (error) {
    request.abort();
    if (error instanceof FeedError) throw error;
    throw new FeedError('network', 'the provider could not be reached');
  } finally {
    clearTimeout(timer);
  }
}
