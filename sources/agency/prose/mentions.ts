import {
  type Area,
  EXTENTS,
  familyOf,
  type Kind,
  type Mention,
  type Time,
} from '@/weather/forecastFacts';

import { extremes } from '../values';
import { distinct } from './token';
import type { Remark } from './weather';

const HALVES: Area[][] = [
  ['islands', 'mainland'],
  ['coast', 'inland'],
];

const LATE: Time[] = ['later', 'afterMidnight', 'byMorning', 'afternoon', 'byEvening', 'evening'];

function shared<Value>(values: Value[]): Value | undefined {
  return distinct(values).length === 1 ? values[0] : undefined;
}

/** The narrowest statement that all the remarks fit into. */
function widen(remarks: Remark[], family: Kind): Mention {
  const placed = remarks.every(({ areas }) => areas?.length);
  const named = distinct(remarks.flatMap(({ areas = [] }) => areas));
  const everywhere = HALVES.some((halves) => halves.every((half) => named.includes(half)));
  const times = remarks.map(({ when }) => when);
  const certain = remarks.some(({ possible }) => !possible);
  const widths = remarks.map(({ areas, extent, possible }) => {
    if ((!placed && areas?.length) || (certain && possible)) return 0;
    return extent ? EXTENTS.indexOf(extent) : EXTENTS.length;
  });
  return {
    kind: shared(remarks.map(({ kind }) => kind)) ?? family,
    areas: placed && !everywhere ? named : [],
    extent: EXTENTS[Math.max(...widths)],
    when:
      shared(times) ?? (times.every((when) => when && LATE.includes(when)) ? 'later' : undefined),
    possible: shared(remarks.map(({ possible }) => possible)),
    light: shared(remarks.map(({ light }) => light)),
    minC: extremes(remarks.map(({ minC }) => minC)).min,
  };
}

/**
 * One mention for each kind. An aside counts only if nothing else is said of it. A doubtful
 * remark is never a fact by itself, but it keeps the others from being passed off as the whole.
 */
export function joinRemarks(remarks: Remark[]): Mention[] {
  return distinct(remarks.map(({ kind }) => familyOf(kind))).flatMap((family) => {
    const all = remarks.filter(({ kind }) => familyOf(kind) === family);
    if (all.every(({ standing }) => standing === 'doubtful')) return [];
    const central = all.filter(({ standing }) => standing !== 'aside');
    return widen(central.length > 0 ? central : all, family);
  });
}
