import type { Language } from '@/i18n/languages';
import type { Passages, Period, Wording } from '@/weather/forecast';

import { overHttps, type ReadOptions } from '../source';
import { forecastUrl, readDates } from './forecastFeed';
import { childrenNamed, fieldsOf, type XmlElement } from './xml';

/** An empty line parts paragraphs. Any other break is where the forecaster's editor wrapped. */
function tidy(text = ''): string | undefined {
  return (
    text.replace(/\s+/g, (gap) => (gap.split(/\r\n?|\n/).length > 2 ? '\n' : ' ')) || undefined
  );
}

function readPassages(forecast: XmlElement, period: Period): Passages | undefined {
  const fields = fieldsOf(childrenNamed(forecast, period)[0]);
  const [land, sea, peipsi] = ['text', 'sea', 'peipsi'].map((name) => tidy(fields.get(name)));
  return land || sea || peipsi ? { land, sea, peipsi } : undefined;
}

export function readWording(forecast: XmlElement): Pick<Wording, 'nightWording' | 'dayWording'> {
  return {
    nightWording: readPassages(forecast, 'night'),
    dayWording: readPassages(forecast, 'day'),
  };
}

export function parseWording(reply: string, { now }: ReadOptions): Wording[] {
  return readDates(reply, (forecast, date) => {
    const wording = readWording(forecast);
    if (!wording.nightWording && !wording.dayWording) return undefined;
    return { date, ...wording, fetchedAt: new Date(now).toISOString() };
  });
}

export function fetchWording(options: ReadOptions, language: Language): Promise<Wording[]> {
  return overHttps(forecastUrl(language), parseWording).fetch(options);
}
