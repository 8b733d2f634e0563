import type { CacheRules } from '../cacheRule';

export const airCache: CacheRules = {};
