import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import type { Locale } from '@/i18n';
import { stationName } from '@/i18n/names';
import { formatTemperature } from '@/i18n/numbers';
import type { Station } from '@/weather/stations';

import { Star } from './Star';

const TEMPERATURE_WIDTH = 70;
const CONTROL_WIDTH = 38;

interface Props {
  station: Station;
  tempC: number | undefined;
  locale: Locale;
  onPress: (station: Station) => void;
  /** Given where one station is picked: the row is then a radio button, and has no star. */
  picked?: boolean;
  handle?: ReactNode;
}

function describe({ t }: Locale, { county, measures }: Station): string {
  const place = t(`counties.${county}`);
  const sparse = measures === 'temperature' || measures === 'temperatureAndWind';
  return sparse ? `${place} · ${t(`stations.measures.${measures}`)}` : place;
}

export const StationRow = memo(function StationRow({
  station,
  tempC,
  locale,
  onPress,
  picked,
  handle,
}: Props): ReactNode {
  const { stacked, narrow, colours, fontScale } = useTheme();
  const besideName = stacked ? 0 : TEMPERATURE_WIDTH * fontScale + CONTROL_WIDTH * (handle ? 2 : 1);
  const name = stationName(locale, station);
  const details = describe(locale, station);
  const temperature = formatTemperature(tempC);
  const star = picked === undefined && (
    <View style={styles.star}>
      <Star station={station} locale={locale} />
    </View>
  );

  const body = (
    <Tap
      label={`${name}, ${details}, ${tempC === undefined ? locale.t('common.noData') : temperature}`}
      role={picked === undefined ? 'button' : 'radio'}
      aria-checked={picked}
      onPress={() => onPress(station)}
      style={!stacked && [styles.line, styles.grow, styles.spaced]}
    >
      <View style={!stacked && styles.grow}>
        <Text size={narrow && !stacked ? 'prose' : 'value'} indent={besideName}>
          {name}
        </Text>
        <Text size="label" tone="muted" indent={besideName}>
          {details}
        </Text>
      </View>
      <View style={[styles.line, styles.spaced]}>
        {picked && <Icon name="check" size={28} />}
        <Text size="value">{temperature}</Text>
      </View>
    </Tap>
  );

  // In large text the name takes the whole line, and the controls sit beside the temperature.
  return stacked ? (
    <View style={[styles.row, { backgroundColor: colours.ground }]}>
      {body}
      <View style={[styles.line, styles.corner]}>
        {handle}
        {star}
      </View>
    </View>
  ) : (
    <View style={[styles.row, styles.line, { backgroundColor: colours.ground }]}>
      {handle}
      {body}
      {star}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  spaced: { gap: 8 },
  star: { marginRight: -10 },
  corner: { position: 'absolute', right: 0, bottom: 2 },
});
