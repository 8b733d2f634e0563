import { sources } from '@/sources';
import { POLLUTANTS } from '@/weather/air';
import { ageInMinutes } from '@/weather/freshness';

import type { Checks } from '../check';

/** It measures all four pollutants. */
const TARTU = '8';

export const airChecks: Checks = {
  air: async (options) => {
    const [reading] = await sources.air.fetch(options, TARTU);
    if (!reading) throw new Error('Tartu has measured nothing since the start of yesterday');
    const count = Object.keys(reading.times).length;
    const age = ageInMinutes(reading.measuredAt, options.now);
    return `${count} of ${POLLUTANTS.length} pollutants in Tartu, measured ${age} min ago`;
  },
};
