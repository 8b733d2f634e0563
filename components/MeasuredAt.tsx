import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { formatAge, formatMoment } from '@/i18n/dates';
import { unbroken } from '@/i18n/numbers';

import { Text } from './Text';
import { useTheme } from './theme';

interface Props {
  instant: string | undefined;
  estimated?: boolean;
  /** What the line says while there is no time. */
  otherwise: string;
}

/** "Measured 14:20 · 12 min ago" */
export function MeasuredAt({ instant, estimated, otherwise }: Props): ReactNode {
  const locale = useLocale();
  const now = useMinute();
  const { stacked } = useTheme();
  const event = estimated ? 'measured' : 'measuredExactly';
  const age = instant && formatAge(locale, instant, now);
  return (
    <Text size="label" tone="muted" centred>
      {instant && age
        ? `${formatMoment(locale, event, instant, now)} · ${stacked ? age : unbroken(age)}`
        : otherwise}
    </Text>
  );
}
