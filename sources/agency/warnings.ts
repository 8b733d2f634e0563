import * as v from 'valibot';

import { instant, validRows } from '@/weather/fields';
import { inTallinn } from '@/weather/time';
import { type Warning, WARNING_LEVELS, WATERS } from '@/weather/warning';

import { FeedError } from '../feedError';
import { getText } from '../http';
import type { ReadOptions, Source } from '../source';
import { findArea, findWarningType } from './warningsCodes';
import { readWarningsPage } from './warningsPage';

export const WARNINGS_URL = 'https://www.ilmateenistus.ee/ilm/prognoosid/hoiatused/';

/** The site writes some numbers and truth values as strings, and some not. */
const word = v.pipe(
  v.union([v.string(), v.number(), v.boolean()]),
  v.transform((value) => String(value).trim()),
  v.nonEmpty(),
);
const keyword = v.pipe(word, v.toLowerCase());
const time = v.pipe(
  word,
  v.isoTimestamp(),
  instant,
  v.transform((text) => new Date(text).toISOString()),
);
const tidy = (text: string): string | undefined => text.replace(/\s+/g, ' ').trim() || undefined;
const prose = v.fallback(v.pipe(v.string(), v.transform(tidy)), () => undefined);

const RowSchema = v.object({
  id: word,
  region_ids: word,
  status: v.pipe(keyword, v.value('public')),
  warning_level: v.pipe(word, v.transform(Number), v.picklist(WARNING_LEVELS)),
  warning_type_eng: prose,
  warning_type_est: prose,
  onset: time,
  expires: time,
  alert_text_est: prose,
  alert_text_eng: prose,
  pre_alert: v.fallback(keyword, 'false'),
});

/** A row that says, readably, that it is no warning. */
const NoWarningSchema = v.union([
  v.object({ status: v.pipe(keyword, v.notValue('public')) }),
  v.object({ warning_level: v.pipe(word, v.value('0')) }),
]);

function recordsOf(row: v.InferOutput<typeof RowSchema>, options: ReadOptions): Warning[] {
  if (row.expires <= row.onset) return [];
  const type = findWarningType(row.warning_type_eng, row.warning_type_est);
  const providersType = row.warning_type_eng ?? row.warning_type_est ?? '';
  if (!type) options.onUnknown?.('warning type', providersType);

  return (row.region_ids.match(/[^,\s]+/g) ?? []).flatMap((code) => {
    const area = findArea(code);
    if (!area) {
      options.onUnknown?.('area', code);
      return [];
    }
    return {
      id: row.id,
      area,
      isSea: WATERS.some((water) => water === area),
      type: type ?? providersType,
      typeEt: type ? undefined : row.warning_type_est,
      level: row.warning_level,
      validFrom: row.onset,
      validTo: row.expires,
      textEt: row.alert_text_est,
      textEn: row.alert_text_eng,
      advance: row.pre_alert === 'true',
      firstSeenAt: new Date(options.now).toISOString(),
      notified: false,
    };
  });
}

function readWarnings(rows: unknown[], options: ReadOptions): Warning[] {
  const published = rows.filter((row) => !v.is(NoWarningSchema, row));
  const readable = validRows(RowSchema, published);
  if (readable.length < published.length) {
    options.onUnknown?.('row format', `${published.length - readable.length} of ${rows.length}`);
  }

  const distinct = new Map<string, Warning>();
  for (const warning of readable.flatMap((row) => recordsOf(row, options))) {
    const key = [warning.id, warning.area, warning.validFrom, warning.validTo].join();
    if (warning.level > (distinct.get(key)?.level ?? 0)) distinct.set(key, warning);
  }

  // A changed format must not read as an all-clear.
  if (distinct.size === 0 && published.length > 0) {
    throw new FeedError('malformed', 'none of the warnings in the reply can be read');
  }
  return [...distinct.values()];
}

export function parseWarnings(reply: string, options: ReadOptions): Warning[] {
  return readWarnings(readWarningsPage(reply).rows, options);
}

/** Unlike a saved reply, a live one must reach today: an old copy says nothing about now. */
async function fetchWarnings(options: ReadOptions): Promise<Warning[]> {
  const { dates, rows } = readWarningsPage(await getText(WARNINGS_URL, { Accept: 'text/html' }));
  const today = inTallinn(options.now).date;
  if (dates.every((date) => date < today)) {
    throw new FeedError('malformed', 'every date in the reply has passed');
  }
  return readWarnings(rows, options);
}

export const warningSources: { warnings: Source<Warning> } = {
  warnings: { fetch: fetchWarnings, parse: parseWarnings },
};
