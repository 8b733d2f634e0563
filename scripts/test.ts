// `npm test`. With --full: in three time zones, with the phone bundles, and with nothing skipped.
// With --acceptance: only the twelve acceptance checks, each by name.
import { parseArgs } from 'node:util';

import { checkRelease } from './checkRelease';
import { executablePath } from './chromium';
import { exportApp, main, run } from './tools';

const ZONES = ['Europe/Tallinn', 'Europe/Berlin', 'America/Los_Angeles'];

const ACCEPTANCE = {
  jest: ['widgets/inApp', '--testNamePattern', 'acceptance', '--verbose'],
  playwright: ['acceptance', '--reporter', 'list'],
};

main(async () => {
  const { full, acceptance } = parseArgs({
    options: { full: { type: 'boolean' }, acceptance: { type: 'boolean' } },
  }).values;
  const zones = full ? ZONES : [process.env.TZ];
  const only = acceptance ? ACCEPTANCE : { jest: [], playwright: [] };
  if ((full || acceptance) && !executablePath)
    throw new Error('This run needs Chromium on PATH, or its path in CHROMIUM.');

  for (const TZ of zones) run('jest', only.jest, { TZ });
  if (!executablePath) return console.log('Browser tests skipped: there is no Chromium on PATH.');

  exportApp(['--platform', 'web', '--output-dir', 'build/sample'], 'sample');
  exportApp(['--platform', 'web']);
  zones.forEach((TZ, index) => {
    console.log(`Browser tests, in ${TZ ?? 'local'} time`);
    // Layout does not depend on the zone.
    const skip = index > 0 ? ['--grep-invert', '@layout'] : [];
    run('playwright', ['test', ...only.playwright, ...skip], { TZ });
  });
  if (full) checkRelease();
});
