import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportApp } from './tools';

const FOLDER = 'build/release';

/** The source files in a platform's bundles, from their source maps. */
function bundledFiles(platform: string): string[] {
  const folder = join(FOLDER, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(join(folder, name), 'utf8')) as { sources: string[] }).sources,
    );
}

/** Exports all three platforms, and fails if any holds tooling or lacks the real gateway. */
export function checkRelease(): void {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  exportApp(['--platform', 'all', '--source-maps', '--output-dir', FOLDER, ...bytecode]);

  for (const platform of ['ios', 'android', 'web']) {
    const files = bundledFiles(platform);
    const tooling = files.filter((file) => /^\/(dev|e2e|scripts|test)\//.test(file));
    if (tooling.length > 0) throw new Error(`The ${platform} bundle holds ${tooling.join(', ')}`);
    if (!files.includes('/sources/gateway.ts'))
      throw new Error(`The ${platform} bundle lacks sources/gateway.ts`);
    console.log(`${platform}: exported ${files.length} modules, none from dev/`);
  }
}
