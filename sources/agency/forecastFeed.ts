import type { Language } from '@/i18n/languages';
import { isCalendarDate } from '@/weather/time';

import { FeedError } from '../feedError';
import { limited } from '../rowLimit';
import { childrenNamed, readRoot, type XmlElement } from './xml';

/** The feed has four, and the prose of each takes a while to read. */
const MOST_DATES = 100;

const QUERIES: Record<Language, string> = { en: '?lang=eng', et: '', ru: '?lang=rus' };

export function forecastUrl(language: Language): string {
  return `https://www.ilmateenistus.ee/ilma_andmed/xml/forecast.php${QUERIES[language]}`;
}

/** One row a date, in order. A date that is bad, repeated or empty is dropped. */
export function readDates<Row extends { date: string }>(
  reply: string,
  readRow: (forecast: XmlElement, date: string) => Row | undefined,
): Row[] {
  const forecasts = childrenNamed(readRoot(reply, 'forecasts'), 'forecast');
  const byDate = new Map<string, Row>();
  for (const forecast of limited(forecasts, MOST_DATES)) {
    const date = forecast.attributes.date?.trim() ?? '';
    const row = isCalendarDate(date) && !byDate.has(date) && readRow(forecast, date);
    if (row) byDate.set(date, row);
  }
  if (byDate.size === 0) throw new FeedError('malformed', 'the reply has no forecast for any date');
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}
