import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { archiveQuery, completeArchive, extractOf, wasAsked } from '@/storage/feeds/archive';
import { readHistory, recordHistory } from '@/storage/history';
import { type Past, type PastTemperature, pastWindows } from '@/weather/comparisons';
import type { Observation } from '@/weather/observation';

/** What an observation can be compared with. It is looked up after the observation is drawn. */
export function usePast(observation: Observation): Past & { archiveAsked: boolean } {
  const { stationId, measuredAt } = observation;
  const extract = extractOf(stationId, useQuery(archiveQuery).data);
  const [stored, setStored] = useState<PastTemperature[]>([]);

  useEffect(() => {
    void completeArchive(observation);
    // A station that was starred after the last fetch starts its history here.
    void recordHistory([observation]);
  }, [observation]);

  useEffect(() => {
    let wanted = true;
    readHistory(stationId, pastWindows(measuredAt)).then(
      (readings) => wanted && setStored(readings),
      () => undefined,
    );
    return () => {
      wanted = false;
    };
  }, [stationId, measuredAt]);

  return {
    archived: extract?.temperatures ?? {},
    stored: stored.filter((reading) => reading.stationId === stationId),
    archiveAsked: wasAsked(extract, measuredAt),
  };
}
