import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Degrees } from '@/components/Degrees';
import { useDisplaySize } from '@/components/Display';
import { Hazard } from '@/components/Hazard';
import { Text } from '@/components/Text';
import { HERO_SIZE, useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';
import { formatTemperature, formatTenths, MISSING } from '@/i18n/numbers';
import { ROAD_HAZARDS, type RoadReading } from '@/weather/road';

/** The widest figure, "−28.4°". */
const WIDTH_EMS = 3;

interface FactProps {
  label: string;
  spokenLabel?: string;
  value: string | undefined;
  /** Draws the value as the hero. */
  children?: ReactNode;
}

function Fact({ label, spokenLabel = label, value, children }: FactProps): ReactNode {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="group"
      aria-label={`${spokenLabel} ${value ?? t('common.noData')}`}
      style={!!children && styles.hero}
    >
      <Text size="label" tone="muted" centred={!!children}>
        {label}
      </Text>
      {children ?? <Text size="value">{value ?? MISSING}</Text>}
    </View>
  );
}

/** The surface temperature, over the condition and the air temperature. */
export function Surface({ reading }: { reading: RoadReading | undefined }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { stacked } = useTheme();
  const size = useDisplaySize(HERO_SIZE, WIDTH_EMS);
  const { surfaceTempC, airTempC, condition } = reading ?? {};
  const figure = surfaceTempC === undefined ? undefined : formatTenths(locale, surfaceTempC);
  const level = condition && ROAD_HAZARDS[condition];
  const state = (
    <Fact label={t('road.condition')} value={condition && t(`road.conditions.${condition}`)} />
  );

  return (
    <>
      <Fact label={t('road.surface')} value={figure && `${figure}°`}>
        <Degrees figure={figure} size={size} />
      </Fact>
      <View style={[styles.facts, !stacked && styles.columns]}>
        <View style={!stacked && styles.first}>
          {level ? <Hazard level={level}>{state}</Hazard> : state}
        </View>
        <Fact
          label={t('road.air')}
          spokenLabel={t('road.airTemperature')}
          value={airTempC === undefined ? undefined : formatTemperature(airTempC)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', marginTop: 20 },
  facts: { marginTop: 16, rowGap: 14 },
  columns: { flexDirection: 'row', columnGap: 6 },
  first: { minWidth: '50%', paddingRight: 14 },
});
