import type { CacheRules } from '../cacheRule';

export const archiveCache: CacheRules = {};
