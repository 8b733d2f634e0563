import type { StandIns } from './standIn';

export const archiveFields = {};

export const archiveStandIns: StandIns = {};
