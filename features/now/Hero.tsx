import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Degrees } from '@/components/Degrees';
import { useDisplaySize } from '@/components/Display';
import { Text } from '@/components/Text';
import { HERO_SIZE, useTheme } from '@/components/theme';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useLocale } from '@/hooks/useLocale';
import { formatTemperature, formatTenths, unbroken } from '@/i18n/numbers';
import { feelsLike } from '@/weather/feelsLike';
import type { Readings } from '@/weather/observation';

const ICON_EMS = 100 / HERO_SIZE;
/** The icon and the widest figure, "−28.4°". */
const WIDTH_EMS = ICON_EMS + 2.9;

export function Hero({ readings, night }: { readings: Readings; night: boolean }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const size = useDisplaySize(HERO_SIZE, WIDTH_EMS);
  const { tempC, phenomenon } = readings;
  const figure = tempC === undefined ? undefined : formatTenths(locale, tempC);
  const phrase = t('now.feelsLike', { value: formatTemperature(feelsLike(readings)) });
  const feels = useTheme().stacked ? phrase : unbroken(phrase);

  return (
    <>
      <View
        accessible
        role="group"
        aria-label={`${t('now.temperature')} ${figure ? `${figure}°` : t('common.noData')}`}
        style={styles.row}
      >
        {phenomenon && <WeatherIcon phenomenon={phenomenon} night={night} size={size * ICON_EMS} />}
        <Degrees figure={figure} size={size} />
      </View>
      <Text centred>{phenomenon ? `${t(`phenomena.${phenomenon}.label`)}. ${feels}` : feels}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginVertical: 6,
  },
});
