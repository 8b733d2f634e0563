import { weekdayOf } from '@/i18n/dates';
import { formatTemperature } from '@/i18n/numbers';
import { halfDay } from '@/weather/forecast';
import { fromTallinn, inTallinn, shiftDate } from '@/weather/time';

import { type Alert, freshForecast, type Rule, type Situation } from './rule';
import { dataTime, lines } from './wording';

const SEASON = { first: '04-01', last: '10-31' };
const DUE = '18:00';
const FALLBACK = '20:00';

/** Towns often stay above zero on a frost night. One this mild is taken to be clear of it. */
const MILD_C = 5;

function inSeason(date: string): boolean {
  const monthDay = date.slice(5);
  return monthDay >= SEASON.first && monthDay <= SEASON.last;
}

function nextEvenings(now: number): string[] {
  const today = inTallinn(now).date;
  return [today, shiftDate(today, 1)].filter(inSeason);
}

function isFrost(localC: number | undefined, nationalC = Infinity): boolean {
  if (localC === undefined) return nationalC <= 0;
  return localC <= 0 || (nationalC <= 0 && localC < MILD_C);
}

/** The alert for the night that follows the evening of `date`, if that night brings frost. */
function frostAfter(situation: Situation, date: string, shownAt: number): Alert[] {
  const { forecast, place, locale, now } = situation;
  const day = freshForecast(forecast, shiftDate(date, 1), Math.max(now, fromTallinn(date, DUE)));
  if (!day) return [];
  const { minC, regions } = halfDay(day, 'night');
  const localC = regions.find((region) => region.place === place)?.tempMinC;
  if (!isFrost(localC, minC)) return [];

  const { t } = locale;
  // The agency sometimes puts a place below its own national minimum.
  const figures =
    localC === undefined ? 'national' : (minC ?? Infinity) > localC ? 'local' : 'both';
  const sentence = t(`alerts.frost.${figures}`, {
    night: t(`forecast.night.${weekdayOf(day.date)}`),
    place: place ? t(`forecastText.places.${place}`) : '',
    local: formatTemperature(localC, true),
    national: formatTemperature(minC, true),
  });
  const body = lines(sentence, dataTime(locale, 'forecast', day.issuedAt, shownAt));
  return [{ kind: 'frost', key: date, title: t('alerts.frost.title'), body }];
}

export const frost: Rule = {
  needs: (_, now) => (nextEvenings(now).length > 0 ? ['forecast'] : []),

  due(situation) {
    const { date, clock } = inTallinn(situation.now);
    return inSeason(date) && clock >= DUE ? frostAfter(situation, date, situation.now) : [];
  },

  fallbacks: (situation) =>
    nextEvenings(situation.now).flatMap((date) => {
      const at = fromTallinn(date, FALLBACK);
      if (at <= situation.now) return [];
      return frostAfter(situation, date, at).map((alert) => ({ ...alert, at }));
    }),
};
