import { spawnSync } from 'node:child_process';

/** What `npm run feeds -- ...args` does. */
export const feeds = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/feeds/index.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, FORCE_COLOR: '0' },
  });
