import {
  type Area,
  FORCES,
  type Wind,
  type WindChange,
  type WindZone,
} from '@/weather/forecastFacts';

import { extremes } from '../values';
import { scopeOf } from './scope';
import { type Clause, distinct, has, says, valuesOf } from './token';

const PARTS: Partial<Record<Area, Area[]>> = {
  coast: ['northCoast', 'westCoast', 'islandCoasts', 'gulfOfRiga'],
  islands: ['saaremaa', 'hiiumaa', 'islandCoasts'],
};

function isGeneral({ areas = [], extent }: WindZone): boolean {
  return !extent && areas.every((area) => area === 'inland' || area === 'mainland');
}

function covers({ areas: wide = [] }: WindZone, { areas: narrow = [] }: WindZone): boolean {
  if (narrow.length === 0) return wide.length === 0;
  return narrow.every((part) => wide.some((area) => area === part || PARTS[area]?.includes(part)));
}

function peakOf({ maxMs = 0, gustMs = 0 }: WindZone): number {
  return Math.max(maxMs, gustMs);
}

/** Several stages give their lowest and highest figures, and their first and last directions. */
function joinStages(stages: WindZone[], { areas, extent }: WindZone): WindZone {
  const directed = stages.filter(({ directions }) => directions.length > 0);
  const steady = directed.filter(({ gustMs }) => gustMs === undefined);
  const first = steady[0] ?? directed.find(isGeneral);
  const last = steady.filter(({ maxMs }) => maxMs !== undefined).at(-1);
  const final = last?.turning ?? last?.directions ?? [];
  const turns = final !== 'variable' && final.some((point) => !first?.directions.includes(point));
  const maxMs = extremes(stages.map((stage) => stage.maxMs)).max;
  const gustMs = extremes(stages.map((stage) => stage.gustMs)).max;
  const forces = FORCES.filter((force) => stages.some((stage) => stage.force === force));

  return {
    areas,
    extent,
    directions: first?.directions ?? [],
    broad: first?.broad,
    turning: turns ? final : undefined,
    force: maxMs === undefined ? forces.at(-1) : undefined,
    minMs: extremes(stages.map((stage) => stage.minMs)).min,
    maxMs,
    gustMs,
    gustsExceed: stages.find((stage) => stage.gustsExceed && stage.gustMs === gustMs)?.gustsExceed,
  };
}

/** The stages of one area, with those of its parts: the north coast goes into the coast. */
function joinByArea(stages: WindZone[]): WindZone[] {
  const widest = stages.filter(
    (stage, at) =>
      !stages.some((other, index) => covers(other, stage) && (index < at || !covers(stage, other))),
  );
  return widest.map((zone) =>
    joinStages(
      stages.filter((stage) => covers(zone, stage)),
      zone,
    ),
  );
}

/** An area's figure from an early stage would understate it once the whole country has more. */
function beyond(country: WindZone, zone: WindZone): WindZone[] {
  if (peakOf(zone) > peakOf(country) || zone.force) return [zone];
  return (zone.maxMs ?? 0) > (country.maxMs ?? 0) ? [{ ...zone, gustMs: undefined }] : [];
}

/** Whether the wind rises or eases. If it does both, neither is the story. */
function readChange(sentences: Clause[][]): WindChange | undefined {
  const changes = sentences.flatMap((clauses) =>
    clauses.flatMap((clause, at) => {
      if (!has(clause, 'trend') || says(clause, 'not')) return [];
      const { areas, when } = scopeOf(clause);
      // "After midnight southwest, west wind increasing": the time stands before the comma.
      const before = clauses[at - 1] ?? [];
      const earlier = has(before, 'figure') ? undefined : scopeOf(before).when;
      return valuesOf(clause, 'trend').map((trend) => ({ trend, areas, when: when ?? earlier }));
    }),
  );
  return distinct(changes.map(({ trend }) => trend)).length === 1 ? changes[0] : undefined;
}

/** The wind of a night or day, from the stages and clauses of all its sentences. */
export function joinWind(stages: WindZone[], sentences: Clause[][]): Wind | undefined {
  const general = stages.filter(isGeneral);
  const widest = general.find(({ areas }) => areas?.length === 0) ?? general[0];
  const [main, ...others] = [
    ...(widest ? [joinStages(general, widest)] : []),
    ...joinByArea(stages.filter((stage) => !isGeneral(stage))),
  ];
  if (!main) return undefined;

  const local = widest?.areas?.length === 0 ? others.flatMap((zone) => beyond(main, zone)) : others;
  return { ...main, local, change: readChange(sentences) };
}
