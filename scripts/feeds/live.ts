import { type Checks, noting } from './check';
import { airChecks } from './checks/air';
import { archiveChecks } from './checks/archive';
import { forecastChecks } from './checks/forecast';
import { hourlyChecks } from './checks/hourly';
import { observationsChecks } from './checks/observations';
import { roadChecks } from './checks/road';
import { warningsChecks } from './checks/warnings';

const CHECKS: Checks = {
  ...observationsChecks,
  ...forecastChecks,
  ...warningsChecks,
  ...hourlyChecks,
  ...roadChecks,
  ...airChecks,
  ...archiveChecks,
};

export interface Report {
  ok: boolean;
  text: string;
}

/** Reads every live feed through the app's own clients. */
export function checkLiveFeeds(): Promise<Report[]> {
  return Promise.all(
    Object.entries(CHECKS).map(async ([name, check]) => {
      const notes = new Set<string>();
      try {
        const summary = await check(noting(notes));
        return { ok: true, text: [`${name}: ${summary}`, ...notes].join('\n  ') };
      } catch (error) {
        return { ok: false, text: `${name}: ${(error as Error).message}` };
      }
    }),
  );
}
