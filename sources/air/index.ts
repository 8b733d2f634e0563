import type { AirReading, Pollutant } from '@/weather/air';
import { findAirStation } from '@/weather/airStations';
import { inTallinn, shiftDate } from '@/weather/time';

import { FeedError } from '../feedError';
import { getText } from '../http';
import type { ReadOptions } from '../source';
import { INDICATORS, newestReadings, parseAirReadings, readMeasurements } from './readings';

export const AIR_URL = 'https://www.ohuseire.ee/api/monitoring/en';

/** From yesterday, because today has no rows just after midnight. */
function seriesUrl(stationId: string, pollutant: Pollutant, now: number): string {
  const today = inTallinn(now).date;
  const range = [shiftDate(today, -1), today].map((date) => date.split('-').reverse().join('.'));
  return `${AIR_URL}?type=INDICATOR&stations=${stationId}&indicators=${INDICATORS[pollutant]}&range=${range.join()}`;
}

/** One request per pollutant: in summer time, a reply with several series has false times. */
async function fetchAirReading(options: ReadOptions, stationId: string): Promise<AirReading[]> {
  const station = findAirStation(stationId);
  if (!station) {
    throw new FeedError('malformed', `there is no air station ${JSON.stringify(stationId)}`);
  }

  const series = await Promise.allSettled(
    station.pollutants.map(async (pollutant) => {
      const reply = await getText(seriesUrl(stationId, pollutant, options.now));
      // The provider can ignore its filters.
      return readMeasurements(reply, options).filter(
        (row) => row.stationId === stationId && row.pollutant === pollutant,
      );
    }),
  );
  const measurements = series.flatMap((one) => (one.status === 'fulfilled' ? one.value : []));
  const failure = series.find((one) => one.status === 'rejected');
  if (failure && measurements.length === 0) throw failure.reason;
  return newestReadings(measurements);
}

export const airSources = { air: { fetch: fetchAirReading, parse: parseAirReadings } };
