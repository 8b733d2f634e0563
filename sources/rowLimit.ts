import { FeedError } from './feedError';

const ROW_LIMIT = 10_000;

/** The size limit has room for a million tiny rows, and reading those would freeze the app. */
export function limited<Row>(rows: Row[], limit = ROW_LIMIT): Row[] {
  if (rows.length > limit)
    throw new FeedError('oversized', `the reply has more than ${limit} rows`);
  return rows;
}
