import type { CacheRules } from '../cacheRule';

export const warningsCache: CacheRules = {};
