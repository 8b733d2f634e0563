import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Display, useDisplaySize } from '@/components/Display';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useLocale } from '@/hooks/useLocale';
import { writeHeadline, writeParagraph } from '@/i18n/forecastWriter';
import { MISSING } from '@/i18n/numbers';
import type { HalfDay, Period } from '@/weather/forecast';

import { Prose } from './Prose';

const HEADLINE_SIZE = 40;
const ICON_EMS = 1.4;
/** The icon and the widest range, "−28…−20°". */
const WIDTH_EMS = ICON_EMS + 5.3;

interface Props {
  period: Period;
  label: string;
  /** Undefined while the first forecast loads. */
  facts: HalfDay | undefined;
}

export function HalfDaySection({ period, label, facts }: Props): ReactNode {
  const locale = useLocale();
  const size = useDisplaySize(HEADLINE_SIZE, WIDTH_EMS);
  const paragraph = facts ? writeParagraph(locale, facts) : locale.t('common.loading');

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <View style={styles.headline}>
        {facts?.phenomenon && (
          // The drawings have a margin of their own.
          <View style={{ marginLeft: -size / 6 }}>
            <WeatherIcon
              phenomenon={facts.phenomenon}
              night={period === 'night'}
              size={size * ICON_EMS}
            />
          </View>
        )}
        <Display size={size}>{facts ? writeHeadline(facts) : MISSING}</Display>
      </View>
      <Prose testID={`${period}-paragraph`} text={paragraph} language={locale.language} />
      {/* Silence about the wind would read as calm. */}
      {facts && !facts.wind && (
        <Text size="label" tone="muted" style={styles.note}>
          {locale.t('forecast.noWind')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  note: { marginTop: 4 },
});
