import type { CacheRules } from '../cacheRule';

export const hourlyCache: CacheRules = {};
