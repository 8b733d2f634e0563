import { placeName } from '@/i18n/names';
import { formatTemperature } from '@/i18n/numbers';
import { isWithin } from '@/weather/freshness';
import { inTallinn } from '@/weather/time';

import type { Alert, Rule, Situation } from './rule';
import { dataTime, lines } from './wording';

const FRESH_MINUTES = 59;

function isMorning(now: number): boolean {
  const { clock } = inTallinn(now);
  return clock >= '06:00' && clock < '09:00';
}

function due({ road: reading, locale, now }: Situation): Alert[] {
  if (!reading || !isMorning(now)) return [];
  const { stationId, condition, measuredAt, surfaceTempC, airTempC } = reading;
  if (condition !== 'ice' && condition !== 'slippery') return [];
  if (!isWithin(FRESH_MINUTES, measuredAt, now)) return [];

  const title = locale.t(`alerts.road.${condition}`, { station: placeName(locale, stationId) });
  const body = lines(
    locale.t('alerts.road.temperatures', {
      surface: formatTemperature(surfaceTempC, true),
      air: formatTemperature(airTempC, true),
    }),
    dataTime(locale, 'reading', measuredAt, now),
  );
  return [{ kind: 'road', key: inTallinn(now).date, title, body }];
}

export const road: Rule = { needs: (_, now) => (isMorning(now) ? ['road'] : []), due };
