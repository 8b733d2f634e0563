import type { Checks } from '../check';

export const hourlyChecks: Checks = {};
