import { sources } from '@/sources';
import type { ReadOptions, Source } from '@/sources/source';
import { ageInMinutes } from '@/weather/freshness';

/** Options that note, once each, what the app does not know. */
export function noting(notes: Set<string>): ReadOptions {
  return {
    now: Date.now(),
    onUnknown: (kind, text) => notes.add(`unknown ${kind}: ${JSON.stringify(text)}`),
  };
}

export interface Report {
  ok: boolean;
  text: string;
}

async function check<Row>(
  name: string,
  source: Source<Row>,
  describe: (rows: Row[]) => string,
): Promise<Report> {
  const notes = new Set<string>();
  try {
    const summary = describe(await source.fetch(noting(notes)));
    return { ok: true, text: [`${name}: ${summary}`, ...notes].join('\n  ') };
  } catch (error) {
    return { ok: false, text: `${name}: ${(error as Error).message}` };
  }
}

/** Reads every live feed through the app's own clients. */
export function checkLiveFeeds(): Promise<Report[]> {
  return Promise.all([
    check(
      'observations',
      sources.observations,
      (rows) =>
        `${rows.length} stations, measured about ${ageInMinutes(rows[0]!.measuredAt, Date.now())} min ago`,
    ),
    check(
      'forecast',
      sources.forecast,
      (days) =>
        `${days.length} days, ${days[0]!.date} to ${days.at(-1)!.date} (the feed gives no issue time)`,
    ),
  ]);
}
