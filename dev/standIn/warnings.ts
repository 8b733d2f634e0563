import type { StandIns } from './standIn';

export const warningsFields = {};

export const warningsStandIns: StandIns = {};
