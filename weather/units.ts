export const WIND_UNITS = ['ms', 'kmh'] as const;
export const PRESSURE_UNITS = ['hpa', 'mmhg'] as const;

export type WindUnit = (typeof WIND_UNITS)[number];
export type PressureUnit = (typeof PRESSURE_UNITS)[number];
export type Unit = WindUnit | PressureUnit | 'km' | 'm' | 'mm';

/** A value that is converted and rounded, ready to be written. */
export interface Quantity {
  amount: number;
  unit: Unit;
}

/** Halves go away from zero, where Math.round takes −2.5 to −2; and the result is never −0. */
export function round(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  const size = Math.round(Math.abs(value) * scale) / scale;
  return value < 0 && size > 0 ? -size : size;
}

export function windSpeed(ms: number, unit: WindUnit): Quantity {
  return { amount: unit === 'kmh' ? round(ms * 3.6) : round(ms, 1), unit };
}

export function pressure(hpa: number, unit: PressureUnit): Quantity {
  return { amount: round(unit === 'mmhg' ? hpa * 0.750062 : hpa), unit };
}

export function distance(km: number): Quantity {
  const metres = round(km * 1000);
  if (metres < 1000) return { amount: metres, unit: 'm' };
  return { amount: round(km, km < 10 ? 1 : 0), unit: 'km' };
}

export function precipitation(mm: number): Quantity {
  return { amount: round(mm, 1), unit: 'mm' };
}
