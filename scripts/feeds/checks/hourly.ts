import { sources } from '@/sources';
import { ageInMinutes } from '@/weather/freshness';
import { findStation } from '@/weather/stations';

import type { Checks } from '../check';

export const hourlyChecks: Checks = {
  hourly: async (options) => {
    const station = findStation('tallinn-harku')!;
    const { points, updatedAt, deprecated } = await sources.hourly.fetch(options, station);
    const age = updatedAt
      ? `${ageInMinutes(updatedAt, options.now)} min ago`
      : 'at an unknown time';
    const summary = `${points.length} hours for ${station.name}, updated ${age}`;
    if (deprecated) throw new Error(`${summary}, but HTTP 203 says that this version will close`);
    return summary;
  },
};
