import { millisecondsInHour } from 'date-fns/constants';

import { airStationName } from '@/i18n/names';
import { formatAmount, unbroken } from '@/i18n/numbers';
import {
  type AirClass,
  type AirReading,
  airReading,
  currentClass,
  type Measurement,
  POLLUTANTS,
} from '@/weather/air';
import { round } from '@/weather/units';

import type { Alert, Rule, Situation } from './rule';
import { dataTime, lines } from './wording';

const QUIET_MS = 6 * millisecondsInHour;

/** A measurement in this class that is itself recent: one pollutant can lag behind the others. */
function causeOf(reading: AirReading, grade: AirClass, now: number): Measurement | undefined {
  return POLLUTANTS.flatMap((pollutant) => {
    const [value, measuredAt] = [reading[pollutant], reading.times[pollutant]];
    return value !== undefined && measuredAt ? { pollutant, value, measuredAt } : [];
  }).find((one) => currentClass(airReading(reading.stationId, [one]), now) === grade);
}

function due({ air: reading, sent, locale, now }: Situation): Alert[] {
  const quiet = sent.some(
    ({ kind, sentAt }) => kind === 'air' && Math.abs(now - Date.parse(sentAt)) < QUIET_MS,
  );
  if (!reading || quiet) return [];
  const grade = causeOf(reading, 'very_poor', now) ? 'very_poor' : 'poor';
  const cause = causeOf(reading, grade, now);
  if (!cause) return [];

  const { t } = locale;
  const title = t(`alerts.air.${grade}`, { station: airStationName(locale, reading.stationId) });
  const amount = unbroken(`${formatAmount(locale, round(cause.value))} ${t('air.unit')}`);
  const body = lines(
    `${t(`air.pollutants.${cause.pollutant}`)}: ${amount}.`,
    t(`air.advice.${grade}`),
    dataTime(locale, 'reading', cause.measuredAt, now),
  );
  return [{ kind: 'air', key: cause.measuredAt, title, body }];
}

export const air: Rule = { needs: () => ['air'], due };
