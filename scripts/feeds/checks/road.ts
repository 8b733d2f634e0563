import type { Checks } from '../check';

export const roadChecks: Checks = {};
