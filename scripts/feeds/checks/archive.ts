import { millisecondsInHour } from 'date-fns/constants';

import { sources } from '@/sources';
import { STATIONS } from '@/weather/stations';

import type { Checks } from '../check';

export const archiveChecks: Checks = {
  archive: async (options) => {
    const ids = STATIONS.filter(({ hasArchive }) => hasArchive).map(({ id }) => id);
    const rows = await sources.archive.fetch(options, ids, new Date(options.now).toISOString());
    if (rows.length === 0) throw new Error('no rows for yesterday or a year ago');
    const heard = new Set(rows.map(({ stationId }) => stationId)).size;
    const newest = Math.max(...rows.map(({ measuredAt }) => Date.parse(measuredAt)));
    const age = Math.floor((options.now - newest) / millisecondsInHour);
    return `${rows.length} rows from ${heard} of ${ids.length} stations, the newest ${age} h old`;
  },
};
