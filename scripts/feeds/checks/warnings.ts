import type { Checks } from '../check';

export const warningsChecks: Checks = {};
