import { localeFor } from '@/i18n';
import { airQuery } from '@/storage/feeds/air';
import { forecastQuery } from '@/storage/feeds/forecast';
import { roadQuery } from '@/storage/feeds/road';
import { unreadAreasQuery, warningsQuery } from '@/storage/feeds/warnings';
import { homeStations } from '@/storage/homeStations';
import { queryClient } from '@/storage/queryClient';
import { settings } from '@/storage/settings';
import { nearestPlace } from '@/weather/forecastPlaces';
import type { RoadReading } from '@/weather/road';
import { findStation } from '@/weather/stations';

import type { Situation } from './rules/rule';

export function homeRoadReading(): RoadReading | undefined {
  const { nearestRoadId } = homeStations();
  return queryClient
    .getQueryData(roadQuery.queryKey)
    ?.find(({ stationId }) => stationId === nearestRoadId);
}

export function readStored(): Omit<Situation, 'now' | 'sent'> {
  const { nearestWeatherId = '', nearestAirId = '' } = homeStations();
  const station = findStation(nearestWeatherId);
  const warnings = queryClient.getQueryState(warningsQuery.queryKey);
  return {
    settings: settings.get(),
    locale: localeFor(settings.get()),
    place: station && nearestPlace(station),
    forecast: queryClient.getQueryData(forecastQuery.queryKey) ?? [],
    warnings: warnings?.data && {
      rows: warnings.data,
      checkedAt: new Date(warnings.dataUpdatedAt).toISOString(),
      failedSince: warnings.status === 'error',
      unreadAreas: queryClient.getQueryData(unreadAreasQuery.queryKey) ?? [],
    },
    road: homeRoadReading(),
    air: queryClient.getQueryData(airQuery(nearestAirId).queryKey)?.[0],
  };
}
