import { COUNTIES } from '@/weather/counties';
import type { Area, WarningLevel } from '@/weather/warning';

/** One stretch of an invented warning. */
export interface SampleWarning {
  id: number | string;
  areas: readonly Area[];
  level: WarningLevel;
  /** Whole hours from the start of the present one. */
  hours: [from: number, to: number];
  type: [english: string, estonian: string];
  text: [english: string, estonian: string];
  advance?: boolean;
}

export function gusts(speed: number): Pick<SampleWarning, 'type' | 'text'> {
  return {
    type: ['Wind', 'Tugev tuul'],
    text: [
      `Southwest wind in gusts up to ${speed} m/s. `,
      `Edelatuul puhanguti kuni ${speed} m/s. `,
    ],
  };
}

/** Every kind of warning that the app must show, in no order. */
export const STORM: SampleWarning[] = [
  {
    id: 9101,
    areas: COUNTIES,
    level: 1,
    hours: [-5, 7],
    type: ['Heavy rain', 'Tugev vihmasadu'],
    text: ['Rain 20-30 mm in 12 hours.', 'Vihma sajab 12 tunniga 20-30 mm.'],
  },
  { id: 9102, areas: ['harju', 'laane', 'parnu'], level: 2, hours: [-2, 16], ...gusts(27) },
  { id: 9102, areas: ['harju', 'laane', 'parnu'], level: 1, hours: [16, 25], ...gusts(18) },
  { id: 9103, areas: ['hiiu', 'saare'], level: 3, hours: [-1, 10], ...gusts(34) },
  { id: 9104, areas: ['baltic-north', 'vainameri'], level: 3, hours: [-4, 12], ...gusts(36) },
  { id: 9105, areas: ['peipsi'], level: 1, hours: [5, 20], advance: true, ...gusts(14) },
  {
    id: 9106,
    areas: ['parnu'],
    level: 2,
    hours: [-1, 13],
    type: ['Storm surge', 'Tormiaju'],
    text: ['', 'Meri tõuseb Pärnu lahes 160 cm üle keskmise.'],
  },
  {
    id: 9107,
    areas: ['harju', 'tartu'],
    level: 1,
    hours: [37, 46],
    advance: true,
    type: ['Fog', 'Udu'],
    text: ['Visibility 100-500 m.', 'Nähtavus 100-500 m.'],
  },
];
