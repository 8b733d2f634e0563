import { onlineManager, useQuery } from '@tanstack/react-query';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/buttons';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useFeed } from '@/hooks/useFeed';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { formatMoment } from '@/i18n/dates';
import type { Language } from '@/i18n/languages';
import { wordingQuery } from '@/storage/feeds/forecast';
import type { ForecastDay, Wording } from '@/weather/forecast';

import { passagesOf } from './passages';
import { Prose } from './Prose';

function Note({ children }: { children: string }): ReactNode {
  return (
    <Text size="label" tone="muted" aria-live="polite">
      {children}
    </Text>
  );
}

function Passages({ wording, asked }: { wording: Wording; asked: Language }): ReactNode {
  const locale = useLocale();
  const passages = passagesOf(locale, wording, asked);
  if (passages.length === 0) return <Note>{locale.t('forecast.wording.absent')}</Note>;

  return passages.map(({ label, language, paragraphs }) => (
    <Fragment key={label}>
      <SectionLabel>{label}</SectionLabel>
      <View style={styles.paragraphs}>
        {paragraphs.map((paragraph, at) => (
          <Prose key={at} text={paragraph} language={language} />
        ))}
      </View>
    </Fragment>
  ));
}

/** The Estonian or Russian edition. Where it cannot be had, the English one stands in. */
function Edition({ day }: { day: ForecastDay }): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const now = useMinute();
  const query = useQuery({
    ...wordingQuery(language),
    // A text from before this forecast came may belong to the one that it replaced.
    refetchOnMount: ({ state }) =>
      state.dataUpdatedAt < Date.parse(day.issuedAt) ? 'always' : true,
  });
  const feed = useFeed(query, ([row]) => row?.fetchedAt);
  const [busy, retry] = useAction(feed.refresh);
  const wording = feed.rows?.find(({ date }) => date === day.date);

  if (wording) {
    const received = formatMoment(locale, 'received', wording.fetchedAt, now);
    return (
      <>
        {feed.staleness && <Note>{t('forecast.wording.saved', { received })}</Note>}
        <Passages wording={wording} asked={language} />
      </>
    );
  }
  if (query.isFetching && query.errorUpdateCount === 0) return <Note>{t('common.loading')}</Note>;

  return (
    <>
      <Note>{t(`forecast.wording.${onlineManager.isOnline() ? 'failed' : 'offline'}`)}</Note>
      <TextButton
        label={t(busy ? 'common.loading' : 'common.tryAgain')}
        before="refresh"
        size="label"
        onPress={retry}
      />
      <Passages wording={day} asked="en" />
    </>
  );
}

export function AgencyWording({ day }: { day: ForecastDay }): ReactNode {
  const { t, language } = useLocale();
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextButton
        label={t('forecast.wording.title')}
        after={open ? 'fold' : 'unfold'}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View testID="agency-wording">
          {language === 'en' ? (
            <Passages wording={day} asked="en" />
          ) : (
            <Edition key={day.issuedAt} day={day} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: 10 } });
