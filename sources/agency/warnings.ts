import * as v from 'valibot';

import { inTallinn } from '@/weather/time';
import { type Area, AREAS, type Warning, WARNING_LEVELS, WATERS } from '@/weather/warning';

import { FeedError } from '../feedError';
import { getText } from '../http';
import { timestamp } from '../json';
import { LONGEST_WORD } from '../jsonFields';
import type { ReadOptions } from '../source';
import { findArea, findWarningType } from './warningsCodes';
import { readWarningsPage } from './warningsPage';

export const WARNINGS_URL = 'https://www.ilmateenistus.ee/ilm/prognoosid/hoiatused/';

interface WarningOptions extends ReadOptions {
  /** Hears of the areas that a warning which could not be read may cover. */
  onUnread?: (areas: readonly Area[]) => void;
}

const LONGEST_TEXT = 5000;

/** The site writes some numbers and truth values as strings, and some not. */
const word = v.pipe(
  v.union([v.string(), v.number(), v.boolean()]),
  v.transform((value) => String(value).trim()),
  v.nonEmpty(),
  v.maxLength(LONGEST_WORD),
);
const keyword = v.pipe(word, v.toLowerCase());
const time = v.pipe(
  timestamp,
  v.transform((text) => new Date(text).toISOString()),
);
const tidy = (text: string): string | undefined => text.replace(/\s+/g, ' ').trim() || undefined;
const textUpTo = (length: number): v.GenericSchema<unknown, string | undefined> =>
  v.fallback(
    v.pipe(
      v.string(),
      v.transform(tidy),
      v.check((text = '') => text.length <= length),
    ),
    () => undefined,
  );

const RowSchema = v.object({
  id: word,
  region_ids: word,
  status: v.pipe(keyword, v.value('public')),
  warning_level: v.pipe(word, v.transform(Number), v.picklist(WARNING_LEVELS)),
  warning_type_eng: textUpTo(LONGEST_WORD),
  warning_type_est: textUpTo(LONGEST_WORD),
  onset: time,
  expires: time,
  alert_text_est: textUpTo(LONGEST_TEXT),
  alert_text_eng: textUpTo(LONGEST_TEXT),
  pre_alert: v.fallback(keyword, 'false'),
});

/** A row that says, readably, that it is no warning. */
const NoWarningSchema = v.union([
  v.object({ status: v.pipe(keyword, v.notValue('public')) }),
  v.object({ warning_level: v.pipe(word, v.value('0')) }),
]);

const PlaceSchema = v.object({ region_ids: word });

function codesOf(row: unknown): string[] {
  const place = v.safeParse(PlaceSchema, row);
  return place.success ? [...new Set(place.output.region_ids.match(/[^,\s]+/g))] : [];
}

/** One record for each area, or none if the row cannot be read. */
function recordsOf(unchecked: unknown, areas: Area[], options: ReadOptions): Warning[] {
  const { success, output: row } = v.safeParse(RowSchema, unchecked, { abortEarly: true });
  if (!success || row.expires <= row.onset) {
    options.onUnknown?.('row format for', areas.join() || 'any area');
    return [];
  }
  const type = findWarningType(row.warning_type_eng, row.warning_type_est);
  const providersType = row.warning_type_eng ?? row.warning_type_est ?? '';
  if (!type) options.onUnknown?.('warning type', providersType);

  return areas.map((area) => ({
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
  }));
}

function readRow(row: unknown, options: WarningOptions): Warning[] {
  const codes = codesOf(row);
  const areas = codes.flatMap((code) => {
    const area = findArea(code);
    if (!area) options.onUnknown?.('area', code);
    return area ?? [];
  });
  const records = recordsOf(row, areas, options);
  // An unknown code may be a town, a renumbered county or the whole country.
  if (codes.length === 0 || areas.length < codes.length) options.onUnread?.(AREAS);
  else if (records.length === 0) options.onUnread?.(areas);
  return records;
}

function readWarnings(rows: unknown[], options: WarningOptions): Warning[] {
  const published = rows.filter((row) => !v.is(NoWarningSchema, row));
  const distinct = new Map<string, Warning>();
  for (const warning of published.flatMap((row) => readRow(row, options))) {
    const key = [warning.id, warning.area, warning.validFrom, warning.validTo].join();
    if (warning.level > (distinct.get(key)?.level ?? 0)) distinct.set(key, warning);
  }

  // A changed format must not read as an all-clear.
  if (distinct.size === 0 && published.length > 0) {
    throw new FeedError('malformed', 'none of the warnings in the reply can be read');
  }
  return [...distinct.values()];
}

export function parseWarnings(reply: string, options: WarningOptions): Warning[] {
  return readWarnings(readWarningsPage(reply).rows, options);
}

/** Unlike a saved reply, a live one must reach today: an old copy says nothing about now. */
async function fetchWarnings(options: WarningOptions): Promise<Warning[]> {
  const { dates, rows } = readWarningsPage(await getText(WARNINGS_URL, { Accept: 'text/html' }));
  const today = inTallinn(options.now).date;
  if (dates.every((date) => date < today)) {
    throw new FeedError('malformed', 'every date in the reply has passed');
  }
  return readWarnings(rows, options);
}

export const warningSources = { warnings: { fetch: fetchWarnings, parse: parseWarnings } };
