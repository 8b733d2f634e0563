export const COUNTIES = [
  'harju',
  'hiiu',
  'ida-viru',
  'jogeva',
  'jarva',
  'laane',
  'laane-viru',
  'polva',
  'parnu',
  'rapla',
  'saare',
  'tartu',
  'valga',
  'viljandi',
  'voru',
] as const;

export type County = (typeof COUNTIES)[number];
