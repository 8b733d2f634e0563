import * as v from 'valibot';

export const FAULTS = ['outage', 'slow', '429', '500', 'html', 'empty', 'truncated'] as const;

const number = v.optional(
  v.pipe(v.union([v.number(), v.string()]), v.transform(Number), v.finite('must be a number')),
);
const fault = v.optional(v.picklist(FAULTS));

/** What the stand-in reports in place of the season's usual weather. */
export const ScenarioSchema = v.strictObject(
  {
    tempC: number,
    windMs: number,
    pressureHpa: number,
    uvIndex: number,
    phenomenon: v.optional(v.string()),
    /** How far the feed's timestamp lies in the past. */
    ageMinutes: number,
    /** For every night, the nation and the six places alike. */
    nightMinC: number,
    observations: fault,
    forecast: fault,
  },
  'is not a scenario field',
);

export type Scenario = v.InferOutput<typeof ScenarioSchema>;
