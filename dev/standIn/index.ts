import { SIZE_LIMIT } from '@/sources/http';

import { STAND_INS } from './feeds';
import type { Fault, Scenario } from './scenario';
import type { Reply } from './standIn';

/** Longer than the app waits. */
const SLOW_MS = 15_000;

const ERROR_PAGE = {
  type: 'text/html',
  body: '<!DOCTYPE html>\n<html><head><title>Error</title></head><body><h1>Try again later</h1></body></html>',
};

/** A key in JSON, or an element in XML. */
const FIELD_NAME = /\w+(?=":)|(?<=<\/?)\w+/g;

const SPOILERS: Record<Fault, (good: Reply) => Reply | undefined> = {
  outage: () => undefined,
  slow: (good) => ({ ...good, delayMs: SLOW_MS }),
  404: () => ({ status: 404, ...ERROR_PAGE }),
  429: () => ({ status: 429, ...ERROR_PAGE }),
  500: () => ({ status: 500, ...ERROR_PAGE }),
  html: () => ({ status: 200, ...ERROR_PAGE }),
  empty: (good) => ({ ...good, status: 200, body: '' }),
  truncated: (good) => ({ ...good, status: 200, body: good.body.slice(0, good.body.length / 2) }),
  shape: (good) => ({ ...good, status: 200, body: good.body.replace(FIELD_NAME, '$&_v2') }),
  oversized: (good) => ({ ...good, status: 200, body: good.body.padEnd(SIZE_LIMIT + 1) }),
};

/** The name of the feed that has this address, if Selge reads one there. */
export function feedAt(url: string): string | undefined {
  const { href } = new URL(url);
  return Object.keys(STAND_INS).find((name) => href.startsWith(STAND_INS[name]!.prefix));
}

/** What the provider would answer in this scenario. Undefined stands for a dropped connection. */
export function sampleReply(
  url: string,
  now: number,
  scenario: Scenario,
  headers: Record<string, string> = {},
): Reply | undefined {
  const name = feedAt(url);
  if (!name) return undefined;
  const request = { url: new URL(url), headers: new Headers(headers), now };
  const good = STAND_INS[name]!.reply(request, scenario);
  const fault = scenario[name] as Fault | undefined;
  return fault ? SPOILERS[fault](good) : good;
}
