import type { Checks } from '../check';

export const airChecks: Checks = {};
