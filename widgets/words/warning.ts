import type { Locale } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { datedWarningWindow, warningAreas, warningLevel, warningType } from '@/i18n/warningWords';
import type { MergedWarning } from '@/weather/warning';

import type { Notice } from '../snapshot';

export function writeNotice(locale: Locale, warning: MergedWarning): Notice {
  const { t } = locale;
  const { validFrom, validTo, level, areas } = warning;
  const type = warningType(locale, warning);
  const others = areas.length > 1 ? ` +${areas.length - 1}` : '';
  return {
    validFrom,
    validTo,
    level,
    title: t('widgets.warning', { type, level }),
    detail: t('widgets.until', {
      areas: warningAreas(locale, areas.slice(0, 1)) + others,
      time: formatDateTime(locale, validTo),
    }),
    spoken: [
      type,
      warningLevel(locale, level),
      warningAreas(locale, areas),
      datedWarningWindow(locale, warning),
    ].join('. '),
  };
}
