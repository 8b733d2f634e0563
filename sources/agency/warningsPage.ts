import * as v from 'valibot';

import { isCalendarDate } from '@/weather/time';

import { FeedError } from '../feedError';
import { parseJson } from '../json';
import { limited } from '../rowLimit';

const ASSIGNMENT = /["']warningsData["']\s*\]\s*=\s*\{/;

export interface WarningsPage {
  /** The Tallinn dates that the page covers. */
  dates: string[];
  /** Unchecked, and repeated under each date that they touch. */
  rows: unknown[];
}

/** The object that opens at `start`, found by matching braces outside strings. */
function objectAt(text: string, start: number): string {
  let depth = 0;
  let inString = false;
  for (let at = start; at < text.length; at++) {
    const character = text[at];
    if (character === '\\') at++;
    else if (character === '"') inString = !inString;
    else if (inString) continue;
    else if (character === '{') depth++;
    else if (character === '}' && --depth === 0) return text.slice(start, at + 1);
  }
  throw new FeedError('malformed', 'the reply is cut short: warningsData does not end');
}

function dataIn(reply: string): string {
  const text = reply.trim();
  if (text === '') throw new FeedError('malformed', 'the reply is empty');
  if (text.startsWith('{')) return text;
  const found = ASSIGNMENT.exec(text);
  if (!found) throw new FeedError('malformed', 'the reply holds no warningsData');
  return objectAt(text, found.index + found[0].length - 1);
}

// A warning or a day in another shape counts as one unreadable row.
const UNREADABLE = [null];

const EntrySchema = v.fallback(v.object({ ROWS: v.array(v.unknown()) }), { ROWS: UNREADABLE });

const DaySchema = v.union([
  // The site writes an empty object as [].
  v.strictTuple([]),
  v.pipe(
    v.object({ DATA: v.record(v.string(), EntrySchema) }),
    v.transform(({ DATA }) => Object.values(DATA).flatMap(({ ROWS }) => ROWS)),
  ),
]);

const DaysSchema = v.record(v.string(), v.fallback(DaySchema, UNREADABLE));

/** Takes the agency's page, or the bare value of its `warningsData`. Nothing is evaluated. */
export function readWarningsPage(reply: string): WarningsPage {
  const days = parseJson(DaysSchema, dataIn(reply), 'warnings by date');
  const dates = Object.keys(days).filter(isCalendarDate);
  if (dates.length === 0) throw new FeedError('malformed', 'the reply covers no date');
  // A day under a damaged date still has its warnings. Any other field beside the dates has none.
  const rows = Object.entries(days).flatMap(([key, day]) =>
    day !== UNREADABLE || isCalendarDate(key) ? day : [],
  );
  return { dates, rows: limited(rows) };
}
