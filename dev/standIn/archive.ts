import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { ARCHIVE_URL } from '@/sources/agency/archive';
import { type Station, STATIONS } from '@/weather/stations';
import { inTallinn, isCalendarDate } from '@/weather/time';
import { round } from '@/weather/units';

import { sampleWeather } from './climate';
import type { Scenario } from './scenario';
import { json, numberField, type SampleRequest, type StandIns } from './standIn';

/** A UTC day is published at this hour of the next morning, Tallinn time. */
const BATCH_HOUR = 5;

/** The values of a filter such as `paev=in.(28,29)`. */
function listed(url: URL, column: string): string[] {
  return url.searchParams.get(column)?.slice('in.('.length, -1).split(',') ?? [];
}

function publishedDates({ url, now }: SampleRequest): string[] {
  const padded = (column: string): string[] =>
    listed(url, column).map((value) => value.padStart(2, '0'));
  const firstUnpublished = inTallinn(now - BATCH_HOUR * millisecondsInHour).date;
  return padded('aasta')
    .flatMap((year) => padded('kuu').map((month) => `${year}-${month}`))
    .flatMap((month) => padded('paev').map((day) => `${month}-${day}`))
    .filter((date) => isCalendarDate(date) && date < firstUnpublished);
}

function dayRows(station: Station, date: string, fixedC: number | undefined): object[] {
  const [aasta, kuu, paev] = date.split('-').map(Number);
  return Array.from({ length: 24 }, (_, tund) => {
    const { tempC } = sampleWeather(Date.parse(date) + tund * millisecondsInHour, station);
    const vaartus = fixedC ?? round(tempC, 1);
    return { jaam_kood: station.archiveCode, aasta, kuu, paev, tund, vaartus };
  });
}

function archiveRows(request: SampleRequest, { yesterdayC, yearAgoC }: Scenario): object[] {
  const codes = listed(request.url, 'jaam_kood');
  const isRecent = (date: string): boolean =>
    request.now - Date.parse(date) < 180 * millisecondsInDay;
  return STATIONS.filter(({ archiveCode }) => archiveCode && codes.includes(archiveCode)).flatMap(
    (station) =>
      publishedDates(request).flatMap((date) =>
        dayRows(station, date, isRecent(date) ? yesterdayC : yearAgoC),
      ),
  );
}

export const archiveFields = { yesterdayC: numberField, yearAgoC: numberField };

export const archiveStandIns: StandIns = {
  archive: {
    prefix: ARCHIVE_URL,
    reply: (request, scenario) => json(archiveRows(request, scenario)),
  },
};
