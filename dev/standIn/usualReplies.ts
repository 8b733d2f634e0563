// A usual reply of each source, taken apart into rows for the fuzzing and the benchmark.
import { millisecondsInDay } from 'date-fns/constants';

import type { SourceName } from '@/sources';
import { readWarningsPage } from '@/sources/agency/warningsPage';
import { inTallinn, shiftDate } from '@/weather/time';

import { STAND_INS } from './feeds';

export interface UsualReply {
  rows: string[];
  /** A whole reply of these rows. */
  join: (rows: string[]) => string;
  /** The nth copy of a row, changed so that a parser does not skip it as a repeat. */
  copy: (row: string, n: number) => string;
}

type Parts = Omit<UsualReply, 'copy'>;

function ofXml(reply: string, tag: string): Parts {
  const rows = reply.match(new RegExp(`<${tag}[ >].*?</${tag}>\n`, 'gs'))!;
  const [head, tail] = reply.split(rows.join(''));
  return { rows, join: (some) => head + some.join('') + tail };
}

function ofJson(rows: unknown[], head = '', tail = ''): Parts {
  return {
    rows: rows.map((row) => JSON.stringify(row)),
    join: (some) => `${head}[${some.join()}]${tail}`,
  };
}

const laterDates: UsualReply['copy'] = (row, n) =>
  row.replace(/\d{4}-\d\d-\d\d/g, (date) => shiftDate(date, 4 * n));

export function usualReplies(now: number): Record<SourceName, UsualReply> {
  // Node cannot load its own Headers under --jitless, where the benchmark runs.
  const headers = new Map() as unknown as Headers;
  const text = (name: SourceName, query = ''): string => {
    const { prefix, reply } = STAND_INS[name]!;
    return reply({ url: new URL(prefix + query), headers, now }, { warningSet: 'storm' }).body;
  };
  const layer = (name: SourceName): UsualReply => ({
    ...ofJson(JSON.parse(text(name)).features, '{"features":', '}'),
    copy: (row, n) => row.replace(/(?:site_name|_station)":"|\d\//g, `$&${n}x`),
  });
  const hours = JSON.parse(text('hourly', '?lat=59.3981&lon=24.6029')).properties.timeseries;
  const year = new Date(now - 400 * millisecondsInDay).getUTCFullYear();
  const days = `?jaam_kood=in.(AJHARK01,AJTART01,AJNARV01)&aasta=in.(${year})&kuu=in.(1)&paev=in.(5,6,7)`;

  return {
    // There are only so many stations, so a copy is matched to its station and then left out.
    observations: { ...ofXml(text('observations'), 'station'), copy: (row) => row },
    forecast: { ...ofXml(text('forecast', '?lang=eng'), 'forecast'), copy: laterDates },
    warnings: {
      ...ofJson(
        readWarningsPage(text('warnings')).rows,
        `<script>_var["warningsData"] = {"${inTallinn(now).date}":{"DATA":{"1":{"ROWS":`,
        '}}}};</script>',
      ),
      copy: laterDates,
    },
    hourly: { ...ofJson(hours, '{"properties":{"timeseries":', '}}'), copy: laterDates },
    road: layer('road'),
    cameras: layer('cameras'),
    air: {
      ...ofJson(JSON.parse(text('air', '?stations=8&indicators=23'))),
      copy: (row, n) => row.replace(/"station":\d+/, `$&${n}`),
    },
    archive: {
      ...ofJson(JSON.parse(text('archive', days))),
      copy: (row, n) => row.replace(String(year), String(year - n)),
    },
  };
}

/** That many rows: the usual ones, and then copies of them. */
export function manyRows({ rows, copy }: UsualReply, count: number): string[] {
  return Array.from({ length: count }, (_, at) =>
    copy(rows[at % rows.length]!, Math.floor(at / rows.length)),
  );
}
