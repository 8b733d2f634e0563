import type { Readings } from './observation';

function windChill(tempC: number, windMs: number): number {
  const wind = (windMs * 3.6) ** 0.16;
  return 13.12 + 0.6215 * tempC - 11.37 * wind + 0.3965 * tempC * wind;
}

/** The Rothfusz regression of the US National Weather Service, which works in °F. */
function heatIndex(tempC: number, rh: number): number {
  const f = tempC * 1.8 + 32;
  const index =
    -42.379 +
    2.04901523 * f +
    10.14333127 * rh -
    0.22475541 * f * rh -
    0.00683783 * f * f -
    0.05481717 * rh * rh +
    0.00122874 * f * f * rh +
    0.00085282 * f * rh * rh -
    0.00000199 * f * f * rh * rh;
  return (index - 32) / 1.8;
}

/** Unknown in the cold without a wind reading, and in the heat without humidity. */
export function feelsLike({ tempC, windMs, humidityPct }: Readings): number | undefined {
  if (tempC === undefined) return undefined;
  if (tempC <= 10) {
    if (windMs === undefined) return undefined;
    return windMs > 1.3 ? windChill(tempC, windMs) : tempC;
  }
  if (tempC >= 27) {
    if (humidityPct === undefined) return undefined;
    return humidityPct >= 40 ? heatIndex(tempC, humidityPct) : tempC;
  }
  return tempC;
}
