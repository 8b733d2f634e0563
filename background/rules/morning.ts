import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { formatDate, weekdayOf } from '@/i18n/dates';
import { writeOutlook } from '@/i18n/forecastWriter';
import { formatTemperature } from '@/i18n/numbers';
import { datedWarningWindow, warningAreas, warningType } from '@/i18n/warningWords';
import { type ForecastDay, halfDay, type Period, PERIOD_ENDS } from '@/weather/forecast';
import { fromTallinn, inTallinn, shiftDate } from '@/weather/time';
import { warningsFor, watchesAnyOf } from '@/weather/warning';

import { type Alert, freshForecast, type Rule, type Situation } from './rule';
import { headsOf, warning, warningsAreChecked, watchesAnyArea } from './warning';
import { dataTime, lines } from './wording';

const FALLBACK_AFTER_MS = 30 * millisecondsInMinute;

function describe({ locale, place }: Situation, day: ForecastDay, period: Period): string {
  const { t } = locale;
  const facts = halfDay(day, period);
  const label = period === 'day' ? t('forecast.day') : t(`forecast.night.${weekdayOf(day.date)}`);
  const outlook = `${label}. ${writeOutlook(locale, facts)}`;
  const maxC = facts.regions.find((region) => region.place === place)?.tempMaxC;
  if (!place || maxC === undefined) return outlook;
  const value = formatTemperature(maxC, (facts.minC ?? 0) < 0);
  return `${outlook} ${t('alerts.morning.local', { place: t(`forecastText.places.${place}`), value })}`;
}

/** Those that touch the time from `shownAt` to the end of `date`. */
function knownWarnings(situation: Situation, date: string, shownAt: number): string[] {
  const { warnings, settings, locale, now } = situation;
  if (!warnings || now - Date.parse(warnings.checkedAt) > millisecondsInDay) return [];
  const rows = warningsFor(warnings.rows, settings, shownAt).filter(
    ({ validFrom }) => inTallinn(validFrom).date <= date,
  );
  return headsOf(rows).map((head) =>
    locale.t('alerts.morning.warning', {
      type: warningType(locale, head),
      level: head.level,
      areas: warningAreas(locale, head.areas),
      window: datedWarningWindow(locale, head),
    }),
  );
}

/** How far the list of warnings can be trusted. Only a check made just now can say "none". */
function warningsCaveat(situation: Situation, listed: boolean, shownAt: number): string[] {
  const { warnings, settings, locale, now } = situation;
  if (!watchesAnyArea(settings)) return [];
  const booked = shownAt > now;
  if (!booked && warnings && warningsAreChecked(situation)) {
    if (watchesAnyOf(settings, warnings.unreadAreas)) return [locale.t('warnings.unread')];
    return listed ? [] : [locale.t('warnings.none')];
  }
  return [
    ...(listed && warnings ? [dataTime(locale, 'warnings', warnings.checkedAt, shownAt)] : []),
    locale.t(`alerts.morning.${booked ? 'openForWarnings' : 'unchecked'}`),
  ];
}

/** The summary that belongs to `date`, describing what is still ahead when it is shown. */
function summary(situation: Situation, date: string, shownAt: number): Alert[] {
  const { forecast, locale, now } = situation;
  const dueAt = Math.max(now, shownAt - FALLBACK_AFTER_MS);
  const shown = inTallinn(shownAt);
  // The agency drops today from its forecast at about noon.
  const today =
    shown.clock < PERIOD_ENDS.day ? freshForecast(forecast, shown.date, dueAt) : undefined;
  const day = today ?? freshForecast(forecast, shiftDate(shown.date, 1), dueAt);
  if (!day) return [];

  const warnings = knownWarnings(situation, day.date, shownAt);
  const body = lines(
    ...warnings,
    !today && describe(situation, day, 'night'),
    describe(situation, day, 'day'),
    warningsCaveat(situation, warnings.length > 0, shownAt).join(' '),
    dataTime(locale, 'forecast', day.issuedAt, shownAt),
  );
  const title = locale.t('alerts.morning.title', { date: formatDate(locale, day.date) });
  return [{ kind: 'morning', key: date, title, body }];
}

export const morning: Rule = {
  needs: (settings, now) => ['forecast', ...warning.needs(settings, now)],

  due(situation) {
    const { settings, now } = situation;
    const { date, clock } = inTallinn(now);
    return clock >= settings.morningTime ? summary(situation, date, now) : [];
  },

  // Yesterday's is still ahead if its time was just before midnight.
  fallbacks: (situation) =>
    [-1, 0, 1].flatMap((days) => {
      const date = shiftDate(inTallinn(situation.now).date, days);
      const at = fromTallinn(date, situation.settings.morningTime) + FALLBACK_AFTER_MS;
      if (at <= situation.now) return [];
      return summary(situation, date, at).map((alert) => ({ ...alert, at }));
    }),
};
