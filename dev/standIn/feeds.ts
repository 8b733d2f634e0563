import { airFields, airStandIns } from './air';
import { archiveFields, archiveStandIns } from './archive';
import { forecastFields, forecastStandIns } from './forecast';
import { hourlyFields, hourlyStandIns } from './hourly';
import { observationsFields, observationsStandIns } from './observations';
import { roadFields, roadStandIns } from './road';
import { warningsFields, warningsStandIns } from './warnings';
import type { StandIns } from './standIn';

export const STAND_INS: StandIns = {
  ...observationsStandIns,
  ...forecastStandIns,
  ...warningsStandIns,
  ...hourlyStandIns,
  ...roadStandIns,
  ...airStandIns,
  ...archiveStandIns,
};

export const WEATHER_FIELDS = {
  ...observationsFields,
  ...forecastFields,
  ...warningsFields,
  ...hourlyFields,
  ...roadFields,
  ...airFields,
  ...archiveFields,
};
