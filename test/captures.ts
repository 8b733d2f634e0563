import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Saved replies of the providers. They are kept outside the repository, and may be absent. */
const FOLDER = resolve(process.env.SELGE_CAPTURES ?? '../shared/captures');

export const hasCaptures = existsSync(FOLDER);

export const capturePath = (name) => resolve(FOLDER, name);
export const readCapture = (name) => readFileSync(capturePath(name), 'utf8');
