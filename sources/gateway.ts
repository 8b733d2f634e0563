export interface Gateway {
  /** Where a request for a provider's URL goes. */
  route: (url: string) => string;
  /** Whether every screen must say that its weather is not real. */
  servesSamples: boolean;
}

/** Straight to the providers. A browser preview is built with another file in place of this one. */
export const gateway: Gateway = { route: (url) => url, servesSamples: false };
