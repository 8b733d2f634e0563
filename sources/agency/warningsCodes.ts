import { fold } from '@/weather/text';
import { type Area, AREAS, WARNING_TYPES, type WarningType } from '@/weather/warning';

/** EHAK codes for the counties, and the agency's own for the waters. */
export const AREA_CODES: Record<Area, number> = {
  harju: 37,
  hiiu: 39,
  'ida-viru': 45,
  jogeva: 50,
  jarva: 52,
  laane: 56,
  'laane-viru': 60,
  polva: 64,
  parnu: 68,
  rapla: 71,
  saare: 74,
  tartu: 79,
  valga: 81,
  viljandi: 84,
  voru: 87,
  peipsi: 99993,
  'gulf-of-finland-east': 99995,
  'gulf-of-finland-west': 99996,
  'baltic-north': 99997,
  vainameri: 99998,
  'gulf-of-riga-north': 99999,
};

const ESTONIAN_TYPES: Record<WarningType, string> = {
  Wind: 'Tugev tuul',
  'Glazed ice': 'Jäide',
  Fog: 'Udu',
  Thunderstorm: 'Äike',
  'Heavy rain': 'Tugev vihmasadu',
  'Heavy snow': 'Tugev lumesadu',
  Blizzard: 'Tuisk',
  'Severe cold': 'Pakane',
  Heat: 'Kuumus',
  'High fire danger': 'Kõrge tuleoht',
  'Dangerous water level': 'Ohtlik veetase',
};

export function findArea(code: string): Area | undefined {
  const number = Number(code);
  return AREAS.find((area) => AREA_CODES[area] === number);
}

/** By either of its names, as the agency's type numbers are not published. */
export function findWarningType(english = '', estonian = ''): WarningType | undefined {
  const [en, et] = [fold(english), fold(estonian)];
  return WARNING_TYPES.find((type) => fold(type) === en || fold(ESTONIAN_TYPES[type]) === et);
}
