/** The height always stands for this many degrees or more, so a flat day is drawn flat. */
const LEAST_SPAN_C = 5;
/** Freezing is brought into view from this far. From further it would only flatten the line. */
const NEAR_FREEZING_C = 4;

export interface Plot {
  dots: { x: number; y: number }[];
  /** An SVG path through the dots, broken where an hour has no temperature. */
  line: string;
  /** Where 0° lies, when it is in view. */
  zeroY?: number;
}

/** Each temperature stands in the middle of its column, with y from 0 at the top to `height`. */
export function plot(temperatures: (number | undefined)[], column: number, height: number): Plot {
  const known = temperatures.filter((tempC) => tempC !== undefined);
  const nearFreezing =
    Math.min(...known) <= NEAR_FREEZING_C && Math.max(...known) >= -NEAR_FREEZING_C;
  const inView = nearFreezing ? [...known, 0] : known;
  const [low, high] = [Math.min(...inView), Math.max(...inView)];
  const span = Math.max(high - low, LEAST_SPAN_C);
  const yOf = (tempC: number): number => height * (0.5 - (tempC - (low + high) / 2) / span);

  const dots = temperatures.map((tempC, at) =>
    tempC === undefined ? undefined : { x: (at + 0.5) * column, y: yOf(tempC) },
  );
  return {
    dots: dots.filter((dot) => dot !== undefined),
    line: dots
      .map((dot, at) => (dot ? `${dots[at - 1] ? 'L' : 'M'}${dot.x} ${dot.y}` : ''))
      .join(''),
    zeroY: nearFreezing ? yOf(0) : undefined,
  };
}
