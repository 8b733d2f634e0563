import type { ReactNode } from 'react';

import type { County } from '@/weather/counties';

export function WarningLine(_: { county: County }): ReactNode {
  return null;
}
