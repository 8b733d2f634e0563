import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const searchPath: string = process.env.PATH ?? '';

/** The browser named by CHROMIUM, or else the first one on PATH. */
export const executablePath: string | undefined =
  process.env.CHROMIUM ??
  searchPath
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((path) => existsSync(path));
