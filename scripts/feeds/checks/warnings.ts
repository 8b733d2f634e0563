import { sources } from '@/sources';
import { isInForce } from '@/weather/warning';

import type { Checks } from '../check';

export const warningsChecks: Checks = {
  warnings: async (options) => {
    const records = await sources.warnings.fetch(options);
    const ids = new Set(records.map(({ id }) => id));
    const inForce = records.filter((record) => isInForce(record, options.now));
    return `${ids.size} ids in ${records.length} records, ${inForce.length} in force (the page gives no issue time)`;
  },
};
