import { type ReactNode, useState } from 'react';

import { Choice } from '@/components/Choice';
import { FeedFailure, FeedFooter, FeedScroll, PinnedBanner } from '@/components/feedStates';
import { Screen } from '@/components/Screen';
import { TabTitle } from '@/components/TitleBar';
import { type Feed, useForecast } from '@/hooks/useFeed';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { formatDayName, formatMoment, weekdayOf } from '@/i18n/dates';
import { daysAhead, type ForecastDay, halfDay } from '@/weather/forecast';

import { NextHours } from '../hourly/NextHours';
import { AgencyWording } from './AgencyWording';
import { HalfDaySection } from './HalfDaySection';

function Days({ feed }: { feed: Feed<ForecastDay> }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useMinute();
  const [chosenDate, setChosenDate] = useState<string>();
  const days = daysAhead(feed.rows ?? [], now);
  const day = days.find(({ date }) => date === chosenDate) ?? days[0];

  if (feed.failed) return <FeedFailure feed={feed} message={t('states.noForecast')} />;
  if (feed.rows && !day) return <FeedFailure feed={feed} message={t('forecast.expired')} />;

  return (
    <>
      <Choice
        tabs
        label={t('forecast.title')}
        options={days.map(({ date }) => date)}
        selected={day?.date}
        nameOf={(date) => formatDayName(locale, date, now)}
        onSelect={setChosenDate}
      />
      <HalfDaySection
        period="night"
        label={t(day ? `forecast.night.${weekdayOf(day.date)}` : 'forecast.anyNight')}
        facts={day && halfDay(day, 'night')}
      />
      <HalfDaySection period="day" label={t('forecast.day')} facts={day && halfDay(day, 'day')} />
      {day && (
        <FeedFooter
          feed={feed}
          credit={`${t('common.agency')} · ${formatMoment(locale, 'received', day.issuedAt, now)}`}
        />
      )}
      {day && <AgencyWording day={day} />}
    </>
  );
}

export function ForecastScreen(): ReactNode {
  const { t } = useLocale();
  const feed = useForecast();
  return (
    <Screen>
      <TabTitle title={t('forecast.title')} />
      <PinnedBanner feed={feed} />
      <FeedScroll feed={feed}>
        <Days feed={feed} />
        <NextHours />
      </FeedScroll>
    </Screen>
  );
}
