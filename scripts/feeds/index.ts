import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { type Locale, localeFor } from '@/i18n';
import { writeParagraph } from '@/i18n/forecastWriter';
import { LANGUAGES } from '@/i18n/languages';
import { type SourceName, sources } from '@/sources';
import { checkSize } from '@/sources/http';
import type { Parser } from '@/sources/source';
import { type ForecastDay, halfDay, PERIODS } from '@/weather/forecast';
import { WIND_UNITS } from '@/weather/units';

import { main } from '../tools';
import { noting } from './check';
import { checkLiveFeeds } from './live';

const USAGE =
  'Usage: npm run feeds [-- SOURCE FILE | -- forecast FILE --text en|et|ru [--wind ms|kmh]]';

function oneOf<Word extends string>(what: string, words: readonly Word[], given: string): Word {
  const word = words.find((candidate) => candidate === given.trim().toLowerCase());
  if (!word)
    throw new Error(`${what} must be one of ${words.join(', ')}, not ${JSON.stringify(given)}`);
  return word;
}

function readSaved<Row>(source: { parse: Parser<Row> }, file: string): Row[] {
  // npm runs a script from the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const notes = new Set<string>();
  try {
    checkSize(statSync(path).size);
    const rows = source.parse(readFileSync(path, 'utf8'), noting(notes));
    notes.forEach((note) => console.error(note));
    return rows;
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`);
  }
}

function paragraphs(locale: Locale, days: ForecastDay[]): string[] {
  return days.flatMap((day) =>
    PERIODS.map(
      (period) => `${day.date} ${period}: ${writeParagraph(locale, halfDay(day, period))}`,
    ),
  );
}

main(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { text: { type: 'string' }, wind: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);

  if (process.argv.length === 2) {
    const reports = await checkLiveFeeds();
    if (!reports.every(({ ok }) => ok)) process.exitCode = 1;
    return console.log(reports.map(({ text }) => text).join('\n'));
  }

  const [given, file] = positionals;
  if (!given || !file || positionals.length > 2) throw new Error(USAGE);
  const name = oneOf('SOURCE', Object.keys(sources) as SourceName[], given);

  if (values.text === undefined && values.wind === undefined) {
    return console.log(JSON.stringify(readSaved<unknown>(sources[name], file), null, 2));
  }

  if (name !== 'forecast' || values.text === undefined) throw new Error(USAGE);
  const locale = localeFor({
    language: oneOf('--text', LANGUAGES, values.text),
    windUnit: oneOf('--wind', WIND_UNITS, values.wind ?? 'ms'),
    pressureUnit: 'hpa',
  });
  console.log(paragraphs(locale, readSaved(sources.forecast, file)).join('\n'));
});
