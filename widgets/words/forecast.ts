import type { Locale } from '@/i18n';
import { formatDate, weekdayOf } from '@/i18n/dates';
import { writeHeadline, writeOutlook } from '@/i18n/forecastWriter';
import { formatTemperature } from '@/i18n/numbers';
import { capitalised, joinFigures } from '@/i18n/typography';
import {
  type ForecastDay,
  type HalfDay,
  halfDay,
  type Period,
  PERIOD_ENDS,
  PERIODS,
} from '@/weather/forecast';
import { fromTallinn } from '@/weather/time';

import { skyGlyph } from '../glyphs';
import { endOfDate } from '../shown';
import type { Content, DayWords, PeriodWords } from '../snapshot';
import { aloud } from './aloud';
import { writeStamp } from './stamp';

function weekday({ t }: Locale, date: string): string {
  return capitalised(t(`weekdays.${weekdayOf(date)}`));
}

/** The range stands just above the text, which repeats it only for want of a sky. */
function withoutRange(facts: HalfDay): HalfDay {
  const details = facts.details && { ...facts.details, temperatures: [] };
  return facts.phenomenon ? { ...facts, minC: undefined, maxC: undefined, details } : facts;
}

function writePeriod(locale: Locale, day: ForecastDay, period: Period): PeriodWords {
  const { t } = locale;
  const facts = halfDay(day, period);
  const night = period === 'night';
  const title = t(`${night ? 'forecast.night' : 'widgets.daytime'}.${weekdayOf(day.date)}`);
  const range = writeHeadline(facts);
  const tell = (told: HalfDay): string => joinFigures(`${title}. ${writeOutlook(locale, told)}`);
  return {
    endsAt: fromTallinn(day.date, PERIOD_ENDS[period]),
    name: night ? t('widgets.night') : weekday(locale, day.date),
    glyph: skyGlyph(facts.phenomenon, night),
    range,
    outlook: tell(withoutRange(facts)),
    shortOutlook: tell({ ...withoutRange(facts), wind: undefined }),
    spoken: aloud(
      locale,
      title,
      facts.phenomenon && t(`phenomena.${facts.phenomenon}.label`),
      range,
    ),
  };
}

function writeDay(
  locale: Locale,
  { date, dayPhenomenon, dayMaxC, nightMinC }: ForecastDay,
): DayWords {
  const { t } = locale;
  const figures = { high: formatTemperature(dayMaxC), low: formatTemperature(nightMinC) };
  const sky = dayPhenomenon && t(`phenomena.${dayPhenomenon}.label`);
  return {
    endsAt: endOfDate(date),
    name: weekday(locale, date),
    glyph: skyGlyph(dayPhenomenon, false),
    ...figures,
    spoken: aloud(locale, formatDate(locale, date), sky, t('widgets.highAndLow', figures)),
  };
}

export function writeForecast(locale: Locale, days: ForecastDay[] = []): Content['forecast'] {
  return {
    periods: days.flatMap((day) => PERIODS.map((period) => writePeriod(locale, day, period))),
    days: days.map((day) => writeDay(locale, day)),
    stamp: days[0] && writeStamp(locale, days[0].fetchedAt, 'oldForecast'),
    absent: locale.t('widgets.noForecast'),
  };
}
