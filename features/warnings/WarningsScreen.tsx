import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedFooter, FeedScroll, PinnedBanner } from '@/components/feedStates';
import { RailScroll } from '@/components/RailScroll';
import { Remedy } from '@/components/Remedy';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { TabTitle } from '@/components/TitleBar';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { formatMoment } from '@/i18n/dates';
import { unbroken } from '@/i18n/numbers';
import { warningScope } from '@/i18n/warningWords';
import { COUNTIES } from '@/weather/counties';
import { currentWarnings, type MergedWarning, type WarningScope } from '@/weather/warning';

import { NoneInForce } from './NoneInForce';
import { Unread } from './Unread';
import { useHomeScope, useUnreadWarning, useWarnings, type WarningsFeed } from './useWarnings';
import { WarningCard } from './WarningCard';

function ChooseCounties(): ReactNode {
  const { t } = useLocale();
  return (
    <Remedy
      message={t('warnings.noCounties')}
      action={t('warnings.chooseCounties')}
      icon="place"
      onPress={() => router.navigate('/settings/counties')}
    />
  );
}

function Subtitle({ scope, feed }: { scope: WarningScope; feed: WarningsFeed }): ReactNode {
  const locale = useLocale();
  const now = useMinute();
  const { stacked } = useTheme();
  const checked = feed.checkedAt && formatMoment(locale, 'checked', feed.checkedAt, now);
  return (
    <Text size="label" tone="muted" centred style={feed.staleness && styles.underBanner}>
      {warningScope(locale, scope)}
      {checked && `\u00a0· ${stacked ? checked : unbroken(checked)}`}
    </Text>
  );
}

function Warnings({ scope, hasHome }: { scope: WarningScope; hasHome: boolean }): ReactNode {
  const { t } = useLocale();
  const now = useMinute();
  const feed = useWarnings();
  const unread = useUnreadWarning(scope);
  const { active, upcoming } = currentWarnings(feed.rows ?? [], scope, now);
  const card = (warning: MergedWarning): ReactNode => (
    <WarningCard key={warning.key} warning={warning} now={now} />
  );

  return (
    <>
      <PinnedBanner feed={feed} />
      <FeedScroll feed={feed}>
        <Subtitle scope={scope} feed={feed} />
        {active.length > 0 && <View style={styles.active}>{active.map(card)}</View>}
        {unread && <Unread />}
        {active.length === 0 && !unread && (
          <NoneInForce feed={feed} hasHome={hasHome} alone={upcoming.length === 0} />
        )}
        {upcoming.length > 0 && (
          <View style={styles.section}>
            <SectionLabel>{t('warnings.upcoming')}</SectionLabel>
            <View style={styles.upcoming}>{upcoming.map(card)}</View>
          </View>
        )}
        {!hasHome && <ChooseCounties />}
        {feed.rows && <FeedFooter feed={feed} credit={t('common.agency')} />}
      </FeedScroll>
    </>
  );
}

/** `?county=voru` adds one county to the home counties, until the tab is next pressed. */
export function WarningsScreen(): ReactNode {
  const { t } = useLocale();
  const home = useHomeScope();
  const visited = useLocalSearchParams<{ county?: string }>().county;
  const counties = COUNTIES.filter((name) => name === visited || home.counties.includes(name));

  return (
    <Screen>
      <TabTitle title={t('warnings.title')} />
      {counties.length > 0 || home.seaWarnings ? (
        <Warnings key={visited} scope={{ ...home, counties }} hasHome={home.counties.length > 0} />
      ) : (
        <RailScroll>
          <ChooseCounties />
        </RailScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  underBanner: { marginTop: 8 },
  active: { marginTop: 24, gap: 28 },
  section: { marginTop: 8 },
  upcoming: { marginTop: 10, gap: 28 },
});
