import * as v from 'valibot';

import { pastHours } from '@/weather/comparisons';
import { validRows } from '@/weather/fields';
import { LIMITS } from '@/weather/limits';
import type { Observation } from '@/weather/observation';
import { STATIONS } from '@/weather/stations';

import { FeedError } from '../feedError';
import { getText } from '../http';
import { parseJson } from '../json';
import { jsonNumber } from '../jsonFields';
import { limited } from '../rowLimit';
import type { ReadOptions } from '../source';

export const ARCHIVE_URL = 'https://keskkonnaandmed.envir.ee/f_kliima_tund';

const whole = (min: number, max: number): v.GenericSchema<unknown, number> =>
  v.pipe(jsonNumber([min, max]), v.number(), v.integer());

/** Station code, then the UTC year, month, day and hour, then the temperature. */
const RowSchema = v.object({
  jaam_kood: v.pipe(v.string(), v.trim(), v.toUpperCase()),
  aasta: whole(1900, 2100),
  kuu: whole(1, 12),
  paev: whole(1, 31),
  tund: whole(0, 23),
  vaartus: jsonNumber(LIMITS.airC),
});

export function parseArchive(reply: string, { now, onUnknown }: ReadOptions): Observation[] {
  const rows = parseJson(v.array(v.unknown()), reply, 'a list of archive rows');
  const ids = new Map(STATIONS.map(({ archiveCode, id }) => [archiveCode, id]));
  const fetchedAt = new Date(now).toISOString();
  const latest = new Map<string, Observation>();

  for (const row of validRows(RowSchema, limited(rows))) {
    const stationId = ids.get(row.jaam_kood);
    const time = new Date(Date.UTC(row.aasta, row.kuu - 1, row.paev, row.tund));
    if (stationId === undefined) {
      onUnknown?.('station', row.jaam_kood);
    } else if (time.getUTCDate() === row.paev) {
      const measuredAt = time.toISOString();
      // A correction comes after the value that it replaces, and may withdraw it.
      latest.set(stationId + measuredAt, { stationId, measuredAt, tempC: row.vaartus, fetchedAt });
    }
  }

  if (rows.length > 0 && latest.size === 0) {
    throw new FeedError('malformed', 'the reply has no archive row from a known station');
  }
  return [...latest.values()].filter(({ tempC }) => tempC !== undefined);
}

/** The table has no date column, so other combinations of these years, months and days come too. */
function archiveUrl(codes: string[], measuredAt: string): string {
  const dates = Object.values(pastHours(measuredAt)).map((hour) => new Date(hour));
  const anyOf = (part: (date: Date) => number): string =>
    `in.(${[...new Set(dates.map(part))].sort((a, b) => a - b).join()})`;
  const filters = [
    'element_kood=eq.TA',
    `jaam_kood=in.(${[...codes].sort().join()})`,
    `aasta=${anyOf((date) => date.getUTCFullYear())}`,
    `kuu=${anyOf((date) => date.getUTCMonth() + 1)}`,
    `paev=${anyOf((date) => date.getUTCDate())}`,
    'select=jaam_kood,aasta,kuu,paev,tund,vaartus',
    'order=jaam_kood,aasta,kuu,paev,tund,avaandmed_ts',
    'limit=5000',
  ];
  return `${ARCHIVE_URL}?${filters.join('&')}`;
}

/** The stations' hourly temperatures on the UTC days a day and a year before `measuredAt`. */
async function fetchArchive(
  options: ReadOptions,
  stationIds: string[],
  measuredAt: string,
): Promise<Observation[]> {
  const codes = STATIONS.filter(({ id }) => stationIds.includes(id)).flatMap(
    ({ archiveCode }) => archiveCode ?? [],
  );
  if (codes.length === 0) return [];
  const reply = await getText(archiveUrl(codes, measuredAt), { Accept: 'application/json' });
  return parseArchive(reply, options);
}

export const archiveSources = { archive: { fetch: fetchArchive, parse: parseArchive } };
