export type Limits = readonly [min: number, max: number];

/** What is physically possible, with a wide margin. A value outside its limits is missing. */
export const LIMITS = {
  airC: [-60, 50],
  roadC: [-60, 80],
  waterC: [-3, 40],
  windMs: [0, 75],
  degrees: [0, 360],
  humidityPct: [0, 100],
  pressureHpa: [870, 1090],
  visibilityKm: [0, 200],
  uvIndex: [0, 15],
  precipMm: [0, 200],
  pollutantUgm3: [-20, 5000],
  /** The years 2000 to 2100. */
  epochMs: [946_684_800_000, 4_102_444_800_000],
} as const satisfies Record<string, Limits>;
