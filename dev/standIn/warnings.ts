import { millisecondsInHour } from 'date-fns/constants';
import * as v from 'valibot';

import { WARNINGS_URL } from '@/sources/agency/warnings';
import { AREA_CODES } from '@/sources/agency/warningsCodes';
import { inTallinn, shiftDate } from '@/weather/time';
import { AREAS, WARNING_LEVELS } from '@/weather/warning';

import type { Scenario } from './scenario';
import { numberField, type StandIns } from './standIn';
import { gusts, type SampleWarning, STORM } from './storm';

const DAYS = [0, 1, 2, 3];

function samplesFor(scenario: Scenario): SampleWarning[] {
  const { warningLevel: level, warningInHours: from = -1 } = scenario;
  const set = scenario.warningSet === 'storm' ? STORM : [];
  if (!level) return set;
  return [
    ...set,
    {
      id: scenario.warningId ?? 9001,
      areas: [scenario.warningCounty ?? 'harju'],
      level,
      hours: [from, from + 12],
      advance: scenario.warningStage === 'advance',
      ...gusts(10 + 8 * level),
    },
  ];
}

/** Tallinn's time with its offset, as the agency writes it. */
function stamp(instant: number): string {
  const { date, clock } = inTallinn(instant);
  const offset = (Date.parse(`${date}T${clock}Z`) - instant) / millisecondsInHour;
  return `${date}T${clock}:00.000+0${offset}:00`;
}

interface Row extends Record<string, unknown> {
  id: number | string;
  region_ids: string;
  onset: string;
  expires: string;
}

function rowOf({ id, areas, level, hours, type, text, advance }: SampleWarning, now: number): Row {
  const inHours = (count: number): string =>
    stamp((Math.floor(now / millisecondsInHour) + count) * millisecondsInHour);
  return {
    id,
    onset: inHours(hours[0]),
    expires: inHours(hours[1]),
    status: 'PUBLIC',
    region_ids: areas.map((area) => AREA_CODES[area]).join(),
    warning_level: String(level),
    warning_type_eng: type[0],
    warning_type_est: type[1],
    alert_text_eng: text[0],
    alert_text_est: text[1],
    pre_alert: String(advance ?? false),
  };
}

/** A row stands under each date that it touches. */
function dayOf(date: string, rows: Row[]): object {
  const entries: Record<string, { HEADER: object; ROWS: Row[] }> = {};
  for (const row of rows) {
    if (date < row.onset.slice(0, 10) || date > row.expires.slice(0, 10)) continue;
    entries[row.id] ??= { HEADER: { region_ids: row.region_ids, warning_id: row.id }, ROWS: [] };
    entries[row.id]!.ROWS.push(row);
  }
  return Object.keys(entries).length > 0 ? { DATA: entries } : [];
}

export function warningsHtml(now: number, scenario: Scenario = {}): string {
  const rows = samplesFor(scenario).map((sample) => rowOf(sample, now));
  const dates = DAYS.map((days) => shiftDate(inTallinn(now).date, days));
  const data = Object.fromEntries(dates.map((date) => [date, dayOf(date, rows)]));
  return `<!DOCTYPE html>
<html lang="et"><head><meta charset="UTF-8"><title>Hoiatused</title></head>
<body><h1>Hoiatused</h1><div id="warnings"></div>
<script>
var _var = {};
_var["warningsData"] = ${JSON.stringify(data).replaceAll('/', '\\/')};
</script></body></html>
`;
}

export const warningsFields = {
  /** Gives one wind warning of twelve hours, issued and in force unless the fields below differ. */
  warningLevel: v.optional(v.pipe(numberField.wrapped, v.picklist(WARNING_LEVELS))),
  warningId: v.optional(v.union([v.number(), v.string()])),
  /** A county, or one of the waters. */
  warningCounty: v.optional(v.picklist(AREAS)),
  warningInHours: v.optional(v.pipe(numberField.wrapped, v.integer('must be whole'))),
  warningStage: v.optional(v.picklist(['issued', 'advance'])),
  warningSet: v.optional(v.picklist(['storm'])),
};

export const warningsStandIns: StandIns = {
  warnings: {
    prefix: WARNINGS_URL,
    reply: ({ now }, scenario) => ({
      status: 200,
      type: 'text/html; charset=utf-8',
      body: warningsHtml(now, scenario),
    }),
  },
};
