/** Where the wind blows from, clockwise from north. */
export const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS)[number];

export function compassPoint(degrees: number): CompassPoint {
  return COMPASS[Math.round(degrees / 45) % COMPASS.length]!;
}

/** The distinct points, clockwise along the shortest arc that holds them all: NW, N, NE. */
export function alongArc(points: readonly CompassPoint[]): CompassPoint[] {
  const present = COMPASS.filter((point) => points.includes(point));
  const gapsBefore = present.map((point, index) => {
    const steps = COMPASS.indexOf(point) - COMPASS.indexOf(present.at(index - 1)!);
    return (steps + COMPASS.length) % COMPASS.length;
  });
  const start = gapsBefore.indexOf(Math.max(...gapsBefore));
  return [...present.slice(start), ...present.slice(0, start)];
}
