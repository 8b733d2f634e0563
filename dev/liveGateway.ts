import type { Gateway } from '../sources/gateway';

/** Providers send no CORS headers, so a browser asks the server that its page came from. */
export const gateway: Gateway = {
  route: (url) => url.replace('https://', '/feeds/'),
  servesSamples: false,
};

/** Undoes `route`. */
export const providerUrl = (url: string): string =>
  url.replace(/^(http:\/\/[^/]+)?\/feeds\//, 'https://');
