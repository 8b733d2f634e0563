import { sources } from '@/sources';

import type { Checks } from '../check';

export const forecastChecks: Checks = {
  forecast: async (options) => {
    const days = await sources.forecast.fetch(options);
    return `${days.length} days, ${days[0]!.date} to ${days.at(-1)!.date} (the feed gives no issue time)`;
  },
};
