import type { Locale } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { inTallinn } from '@/weather/time';

import type { Stamp } from '../snapshot';

export function writeStamp(locale: Locale, at: string, mark: 'old' | 'oldForecast'): Stamp {
  return {
    at,
    clock: inTallinn(at).clock,
    dated: formatDateTime(locale, at),
    oldMark: locale.t(`widgets.${mark}`),
  };
}
