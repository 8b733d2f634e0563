import { sources } from '@/sources';
import { ageInMinutes } from '@/weather/freshness';

import type { Checks } from '../check';

export const roadChecks: Checks = {
  road: async (options) => {
    const rows = await sources.road.fetch(options);
    const age = Math.min(...rows.map(({ measuredAt }) => ageInMinutes(measuredAt, options.now)));
    const known = rows.filter(({ condition }) => condition !== 'unknown');
    return `${rows.length} stations, ${known.length} with a condition, the newest measured ${age} min ago`;
  },
  cameras: async (options) => {
    const rows = await sources.cameras.fetch(options);
    const ages = rows.flatMap(({ takenAt }) => (takenAt ? ageInMinutes(takenAt, options.now) : []));
    const newest = ages.length > 0 ? `the newest taken ${Math.min(...ages)} min ago` : 'none dated';
    return `${rows.length} pictures, ${newest}`;
  },
};
