import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Hazard, HAZARD_INDENT } from '@/components/Hazard';
import { openTab } from '@/components/navigation';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { warningHeadline, warningLevel } from '@/i18n/warningWords';
import type { County } from '@/weather/counties';
import { pressingWarnings } from '@/weather/warning';

import { useWarnings } from './useWarnings';

/** The county's gravest warning that is in force or about to be. */
export function WarningLine({ county }: { county: County }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useMinute();
  const [warning, ...others] = pressingWarnings(useWarnings().rows ?? [], county, now);
  if (!warning) return null;

  const headline = warningHeadline(locale, warning, now);
  const details = [warningLevel(locale, warning.level)];
  if (others.length > 0) details.push(t('warnings.more', { count: others.length }));

  return (
    <Tap
      role="link"
      label={t('warnings.spokenLine', { words: [headline, ...details].join('. ') })}
      onPress={() => openTab(`/warnings?county=${county}`)}
      style={styles.line}
    >
      <Hazard level={warning.level}>
        <Text indent={HAZARD_INDENT}>{headline}</Text>
        <Text size="label" tone="muted" indent={HAZARD_INDENT}>
          {details.join('\u00a0· ')}
        </Text>
      </Hazard>
    </Tap>
  );
}

const styles = StyleSheet.create({ line: { marginTop: 20 } });
