export type FailureKind = 'network' | 'timeout' | 'status' | 'oversized' | 'malformed';

/** Any way in which a source can fail. The message is one line that names the cause. */
export class FeedError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly status?: number,
  ) {
    super(message);
    this.name = 'FeedError';
  }
}
