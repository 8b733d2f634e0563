// `npm test`. With --full: in three time zones, with the phone bundles, and with nothing skipped.
import { parseArgs } from 'node:util';

import { checkRelease } from './checkRelease';
import { executablePath } from './chromium';
import { exportApp, main, run } from './tools';

const ZONES = ['Europe/Tallinn', 'Europe/Berlin', 'America/Los_Angeles'];

main(async () => {
  const { full } = parseArgs({ options: { full: { type: 'boolean' } } }).values;
  const zones = full ? ZONES : [process.env.TZ];
  if (full && !executablePath)
    throw new Error('--full needs Chromium on PATH, or its path in CHROMIUM.');

  for (const TZ of zones) run('jest', [], { TZ });
  if (!executablePath) return console.log('Browser tests skipped: there is no Chromium on PATH.');

  exportApp(['--platform', 'web', '--output-dir', 'build/sample'], 'sample');
  exportApp(['--platform', 'web']);
  zones.forEach((TZ, index) => {
    console.log(`Browser tests, in ${TZ ?? 'local'} time`);
    // Layout does not depend on the zone.
    run('playwright', ['test', ...(index > 0 ? ['--grep-invert', '@layout'] : [])], { TZ });
  });
  if (full) checkRelease();
});
