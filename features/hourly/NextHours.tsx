import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/buttons';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useAction } from '@/hooks/useAction';
import { useShownFavourite } from '@/hooks/useFavourites';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { formatTime } from '@/i18n/dates';
import { stationName } from '@/i18n/names';
import { unbroken } from '@/i18n/numbers';
import { allowAnotherTry, pausedUntil } from '@/storage/feeds/hourlyPause';
import { blankHours, type HourlyForecast, nextHours, startOfHour } from '@/weather/hourly';
import type { Station } from '@/weather/stations';

import { HourStrip } from './HourStrip';
import { useHourly } from './useHourly';

const provider = 'MET Norway';
const LICENCE = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };

/** What went wrong, and a way to try again or the time from which there will be one. */
function Trouble({
  message,
  retry,
}: {
  message: string;
  retry: () => Promise<unknown>;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useMinute();
  const [busy, start] = useAction(retry);
  const until = pausedUntil(now);
  return (
    <View style={styles.note}>
      <Text>
        {until
          ? `${message} ${t('hourly.paused', { time: formatTime(locale, until, now) })}`
          : message}
      </Text>
      {!until && (
        <TextButton
          label={t(busy ? 'common.loading' : 'common.tryAgain')}
          before="refresh"
          onPress={start}
        />
      )}
    </View>
  );
}

function Credit({ forecast: { updatedAt, deprecated } }: { forecast: HourlyForecast }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useMinute();
  const time = updatedAt && formatTime(locale, updatedAt, now);
  return (
    <>
      {deprecated && <Text style={styles.note}>{t('hourly.deprecated', { provider })}</Text>}
      <Text size="label" tone="muted" style={styles.note}>
        {t('hourly.credit', { provider })}
      </Text>
      <View style={styles.footer}>
        {time && (
          <Text size="label" tone="muted">
            {t('hourly.updated', { time })}
          </Text>
        )}
        <TextButton
          role="link"
          label={LICENCE.name}
          size="label"
          after="external"
          onPress={() => void Linking.openURL(LICENCE.url)}
        />
      </View>
    </>
  );
}

function StationHours({ station }: { station: Station }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = startOfHour(useMinute());
  const { data: forecast, isError, errorUpdateCount, isFetching, refetch } = useHourly(station);
  // With no data, a query forgets its error while it tries again.
  const failed = forecast ? isError : errorUpdateCount > 0;
  const period = useTheme().stacked ? t('hourly.period') : unbroken(t('hourly.period'));
  const title = t('hourly.title', { period, name: stationName(locale, station) });
  const points = useMemo(() => nextHours(forecast?.points ?? [], now), [forecast, now]);
  const hasHours = forecast && points.length > 0;

  function retry(): Promise<unknown> {
    allowAnotherTry();
    return refetch({ cancelRefetch: false });
  }

  if (!hasHours && (failed || (forecast && !isFetching))) {
    return (
      <>
        <SectionLabel>{title}</SectionLabel>
        <Trouble
          message={t(failed ? 'hourly.failed' : 'hourly.passed', { provider })}
          retry={retry}
        />
      </>
    );
  }

  return (
    <>
      <HourStrip title={title} points={hasHours ? points : blankHours(now)} now={now} />
      {hasHours && failed && <Trouble message={t('hourly.stale')} retry={retry} />}
      {hasHours ? (
        <Credit forecast={forecast} />
      ) : (
        <Text size="label" tone="muted" style={styles.note}>
          {t('common.loading')}
        </Text>
      )}
    </>
  );
}

/** The next 24 hours at the station shown on Now. They are drawn after the text above them. */
export function NextHours(): ReactNode {
  const station = useShownFavourite();
  const drawn = useDeferredValue(true, false);
  return station && drawn && <StationHours key={station.id} station={station} />;
}

const styles = StyleSheet.create({
  note: { marginTop: 12 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
