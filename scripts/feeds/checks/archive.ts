import type { Checks } from '../check';

export const archiveChecks: Checks = {};
