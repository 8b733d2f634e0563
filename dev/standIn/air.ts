import type { StandIns } from './standIn';

export const airFields = {};

export const airStandIns: StandIns = {};
