import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, TextButton } from '@/components/buttons';
import { Display, useDisplaySize } from '@/components/Display';
import { RailScroll } from '@/components/RailScroll';
import { Text } from '@/components/Text';
import { TOUCH_SIZE, useTheme } from '@/components/theme';
import { WeatherIcon } from '@/components/WeatherIcon';
import { showFavourite, useFavourites } from '@/hooks/useFavourites';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { formatMoment } from '@/i18n/dates';
import { stationName } from '@/i18n/names';
import { formatTemperature } from '@/i18n/numbers';
import { feelsLike } from '@/weather/feelsLike';
import { hasReadings, type Observation } from '@/weather/observation';
import type { Station } from '@/weather/stations';
import { isDaylight } from '@/weather/sun';

import { PairGrid } from '../now/PairGrid';
import { conditionPairs } from '../now/pairs';
import { addOrExplain, removeWithUndo } from '../stations/favouriteActions';
import { useSheet } from './useSheet';

const FIGURE_SIZE = 44;
/** The icon and "−28°". */
const FIGURE_EMS = 3.6;
/** Wind, gusts, humidity and pressure. */
const KEY_PAIRS = 4;
const USUAL_HEIGHT = 310;

interface Props {
  station: Station;
  observations: Observation[] | undefined;
  onClose: () => void;
}

function Figure({
  station,
  observation,
}: {
  station: Station;
  observation?: Observation;
}): ReactNode {
  const { t } = useLocale();
  const size = useDisplaySize(FIGURE_SIZE, FIGURE_EMS);
  const { tempC, phenomenon, measuredAt } = observation ?? {};
  const figure = formatTemperature(tempC);
  const spoken = `${t('now.temperature')} ${tempC === undefined ? t('common.noData') : figure}`;
  return (
    <View
      accessible
      role="group"
      aria-label={phenomenon ? `${spoken}. ${t(`phenomena.${phenomenon}.label`)}` : spoken}
      style={styles.figure}
    >
      {phenomenon && measuredAt && (
        <WeatherIcon
          phenomenon={phenomenon}
          night={!isDaylight(Date.parse(measuredAt), station)}
          size={size * 1.1}
        />
      )}
      <Display size={size}>{figure}</Display>
    </View>
  );
}

function Actions({ station }: { station: Station }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { stacked } = useTheme();
  const favourite = useFavourites().includes(station);

  function open(): void {
    if (favourite) showFavourite(station.id);
    router.navigate(favourite ? '/' : `/station/${station.id}`);
  }

  return (
    <View style={[!stacked && styles.line, styles.actions]}>
      <TextButton
        label={t(favourite ? 'map.remove' : 'map.add')}
        aria-label={
          favourite ? t('stations.remove', { name: stationName(locale, station) }) : t('map.add')
        }
        before={favourite ? 'starred' : 'star'}
        onPress={() => (favourite ? removeWithUndo : addOrExplain)(locale, station)}
        style={styles.shrink}
      />
      <TextButton label={t('map.open')} after="forward" onPress={open} />
    </View>
  );
}

/** A station's key values, at the foot of the screen. The map above it stays in use. */
export function StationSheet({ station, observations, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useMinute();
  const { colours, gutter, stacked } = useTheme();
  const heading = useSheet(station.id, onClose);
  const [height, setHeight] = useState(USUAL_HEIGHT);
  const name = stationName(locale, station);
  const observation = observations?.find((row) => row.stationId === station.id && hasReadings(row));

  return (
    <View
      testID="station-sheet"
      role="dialog"
      aria-label={name}
      onAccessibilityEscape={onClose}
      style={[
        styles.sheet,
        { height, maxHeight: stacked ? '100%' : '65%', borderColor: colours.ink },
      ]}
    >
      <RailScroll contentContainerStyle={{ paddingHorizontal: gutter }}>
        <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <View style={[styles.line, styles.top]}>
            <View
              ref={heading}
              accessible
              role="heading"
              aria-level={2}
              tabIndex={-1}
              style={styles.heading}
            >
              <Text size="value" indent={TOUCH_SIZE}>
                {name}
              </Text>
            </View>
            <IconButton
              icon="close"
              label={t('map.close')}
              onPress={onClose}
              style={styles.close}
            />
          </View>
          <View style={[styles.summary, stacked ? styles.figureFirst : styles.line]}>
            <View style={styles.shrink}>
              <Text size="label">
                {t('now.feelsLike', { value: formatTemperature(feelsLike(observation ?? {})) })}
              </Text>
              <Text size="label" tone="muted">
                {observation
                  ? formatMoment(locale, 'measured', observation.measuredAt, now)
                  : t(observations ? 'now.silent' : 'common.loading')}
              </Text>
            </View>
            <Figure station={station} observation={observation} />
          </View>
          <PairGrid pairs={conditionPairs(locale, observation ?? {}).slice(0, KEY_PAIRS)} />
          <Actions station={station} />
        </View>
      </RailScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopWidth: 1, boxSizing: 'content-box' },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  shrink: { flexShrink: 1 },
  top: { marginTop: 8 },
  // It takes the focus, but is no control and needs no ring.
  heading: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  close: { marginRight: -10, alignSelf: 'flex-start' },
  summary: { marginTop: -4, marginBottom: -16 },
  figureFirst: { flexDirection: 'column-reverse' },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  actions: { marginTop: 10 },
});
