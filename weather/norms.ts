import table from './tables/norms.json';

interface Norms {
  /** By station, then month. Lines through `midMonthC` average to the official monthly means. */
  stations: Record<string, { midMonthC: number[]; dailyRangeC: number[] }>;
  /** By month, then UTC hour: the departure from the daily mean, as a share of the daily range. */
  hourShares: number[][];
}

const MONTH_DAYS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** The 1991–2020 average for a full hour, estimated from the station's official monthly normals. */
export function normTempC(stationId: string, hour: number): number | undefined {
  const { stations, hourShares }: Norms = table;
  const norms = stations[stationId];
  if (!norms) return undefined;

  const utc = new Date(hour);
  const atMiddleOf = (month: number): number =>
    norms.midMonthC[month]! + norms.dailyRangeC[month]! * hourShares[month]![utc.getUTCHours()]!;

  const month = utc.getUTCMonth();
  const days = MONTH_DAYS[month]!;
  const pastMiddle = (Math.min(utc.getUTCDate(), days) - 0.5) / days - 0.5;
  const neighbour = (month + (pastMiddle >= 0 ? 1 : 11)) % 12;
  const weight = Math.abs(pastMiddle);
  return (1 - weight) * atMiddleOf(month) + weight * atMiddleOf(neighbour);
}
