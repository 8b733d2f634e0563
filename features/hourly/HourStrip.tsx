import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useLocale } from '@/hooks/useLocale';
import { formatDayName, weekdayOf } from '@/i18n/dates';
import { formatAmount, formatTemperature, MISSING } from '@/i18n/numbers';
import type { HourlyPoint } from '@/weather/hourly';
import { readSymbol } from '@/weather/hourlySymbols';
import { inTallinn } from '@/weather/time';
import { precipitation, type Quantity, windSpeed } from '@/weather/units';

import { speakChart, speakHour } from './hourWords';
import { Pinned } from './Pinned';
import { Sideways } from './Sideways';
import { TemperatureChart } from './TemperatureChart';

const ICON_SIZE = 40;
/** The least width of a column at 100% text: room for "20:00", or for "−28°". */
const COLUMN = { usual: 56, hardFrost: 66 };

interface RowProps {
  points: HourlyPoint[];
  column: number;
}

/** Each day's name, over the first of its hours that is in view. */
function Days({
  points,
  column,
  first,
  now,
}: RowProps & { first: number; now: number }): ReactNode {
  const locale = useLocale();
  const dates = points.slice(first).map(({ time }) => inTallinn(time).date);
  return (
    <View aria-hidden style={[styles.row, { marginLeft: first * column }]}>
      {[...new Set(dates)].map((date) => {
        const hours = dates.filter((other) => other === date).length;
        return (
          <Text key={date} size="label" style={{ width: hours * column }}>
            {hours > 1 ? formatDayName(locale, date, now) : locale.t(`weekdays.${weekdayOf(date)}`)}
          </Text>
        );
      })}
    </View>
  );
}

/** Time, sky and temperature. A screen reader hears each whole column here. */
function Hours({ points, column, now }: RowProps & { now: number }): ReactNode {
  const locale = useLocale();
  const size = ICON_SIZE * useTheme().fontScale;
  return (
    <View style={[styles.row, styles.apart]}>
      {points.map((point) => {
        const sky = readSymbol(point.symbol);
        return (
          <View
            key={point.time}
            accessible
            role="group"
            aria-label={speakHour(locale, point, now)}
            style={[styles.hour, { width: column }]}
          >
            <Text size="label" tone="muted">
              {inTallinn(point.time).clock}
            </Text>
            <View style={{ height: size }}>
              {sky && <WeatherIcon phenomenon={sky.phenomenon} night={sky.night} size={size} />}
            </View>
            <Text size="value">{formatTemperature(point.tempC)}</Text>
          </View>
        );
      })}
    </View>
  );
}

interface AmountsProps extends RowProps {
  label: string;
  field: 'windMs' | 'precipMm';
  convert: (value: number) => Quantity;
}

function Amounts({ points, column, label, field, convert }: AmountsProps): ReactNode {
  const locale = useLocale();
  return (
    <View aria-hidden style={styles.apart}>
      <Pinned>
        <Text size="label" tone="muted">
          {label}
        </Text>
      </Pinned>
      <View style={styles.row}>
        {points.map(({ time, [field]: value }) => {
          const amount = value === undefined ? undefined : convert(value).amount;
          return (
            <Text
              key={time}
              centred
              tone={amount === 0 ? 'muted' : 'ink'}
              style={{ width: column }}
            >
              {amount === undefined ? MISSING : formatAmount(locale, amount)}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

interface Props {
  title: string;
  points: HourlyPoint[];
  now: number;
}

export const HourStrip = memo(function HourStrip({ title, points, now }: Props): ReactNode {
  const locale = useLocale();
  const { t, windUnit } = locale;
  const { lineWidth, fontScale } = useTheme();
  const hardFrost = points.some(({ tempC }) => formatTemperature(tempC).length >= '−10°'.length);
  const least = (hardFrost ? COLUMN.hardFrost : COLUMN.usual) * fontScale;
  // Whole columns fill the line, so that no figure is cut at its edge.
  const inView = Math.max(1, Math.floor(lineWidth / least));
  const row = { points, column: lineWidth / inView };

  return (
    <Sideways
      title={title}
      columns={points.length}
      inView={inView}
      renderTop={(first) => <Days {...row} first={first} now={now} />}
    >
      <Hours {...row} now={now} />
      <TemperatureChart {...row} label={speakChart(locale, points, now)} />
      <Amounts
        {...row}
        label={t('hourly.windRow', { unit: t(`units.${windUnit}`) })}
        field="windMs"
        convert={(ms) => windSpeed(ms, windUnit)}
      />
      <Amounts
        {...row}
        label={t('hourly.precipitationRow', { unit: t('units.mm') })}
        field="precipMm"
        convert={precipitation}
      />
    </Sideways>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  hour: { alignItems: 'center' },
  apart: { marginTop: 6 },
});
