import type { StandIns } from './standIn';

export const hourlyFields = {};

export const hourlyStandIns: StandIns = {};
