import * as v from 'valibot';

import { STAND_INS, WEATHER_FIELDS } from './feeds';

export const FAULTS = [
  'outage',
  'slow',
  '404',
  '429',
  '500',
  'html',
  'empty',
  'truncated',
  'shape',
  'oversized',
] as const;

export type Fault = (typeof FAULTS)[number];

export const ScenarioSchema = v.strictObject(
  {
    ...WEATHER_FIELDS,
    ...v.entriesFromList(Object.keys(STAND_INS), v.optional(v.picklist(FAULTS))),
  },
  'is not a scenario field',
);

/** What the stand-in reports in place of the season's usual weather. A feed's name takes a fault. */
export type Scenario = v.InferOutput<v.ObjectSchema<typeof WEATHER_FIELDS, undefined>> &
  Record<string, unknown>;
