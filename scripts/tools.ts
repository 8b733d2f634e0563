import { spawnSync } from 'node:child_process';

const ENTRY_POINTS = {
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest',
  playwright: '@playwright/test/cli',
};

/** Runs one of the project's tools to its end, and throws if it fails. */
export function run(
  tool: keyof typeof ENTRY_POINTS,
  args: string[],
  env: Record<string, string | undefined> = {},
  quiet = false,
): void {
  const { status } = spawnSync(process.execPath, [require.resolve(ENTRY_POINTS[tool]), ...args], {
    stdio: ['ignore', quiet ? 'ignore' : 'inherit', 'inherit'],
    env: { ...process.env, ...env },
  });
  if (status !== 0) throw new Error(`${tool} ${args.join(' ')} failed`);
}

/** `expo export`, with no network. It is a release build unless `feeds` is given. */
export function exportApp(args: string[], feeds?: 'sample' | 'live'): void {
  run(
    'expo',
    ['export', ...args],
    { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SELGE_FEEDS: feeds },
    true,
  );
}

/** Runs a command's body. A failure is one line and exit status 1. */
export function main(body: () => Promise<void>): void {
  body().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
