import type { CacheRules } from '../cacheRule';

export const roadCache: CacheRules = {};
