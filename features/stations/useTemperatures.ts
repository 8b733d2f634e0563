import { useMemo } from 'react';

import { useObservations } from '@/hooks/useFeed';

/** The air temperature by station id. */
export function useTemperatures(): ReadonlyMap<string, number | undefined> {
  const { rows } = useObservations();
  return useMemo(() => new Map(rows?.map((row) => [row.stationId, row.tempC])), [rows]);
}
