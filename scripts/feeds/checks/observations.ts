import { sources } from '@/sources';
import { ageInMinutes } from '@/weather/freshness';

import type { Checks } from '../check';

export const observationsChecks: Checks = {
  observations: async (options) => {
    const rows = await sources.observations.fetch(options);
    const age = ageInMinutes(rows[0]!.measuredAt, options.now);
    return `${rows.length} stations, measured about ${age} min ago`;
  },
};
