import * as v from 'valibot';

import { instant } from './fields';

/** A station's air temperature at an earlier time, from the archive or the stored history. */
export const PastTemperatureSchema = v.object({
  stationId: v.string(),
  measuredAt: instant,
  tempC: v.number(),
});

export type PastTemperature = v.InferOutput<typeof PastTemperatureSchema>;
