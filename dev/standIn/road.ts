import type { StandIns } from './standIn';

export const roadFields = {};

export const roadStandIns: StandIns = {};
