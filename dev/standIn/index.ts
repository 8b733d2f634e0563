import type { SourceName } from '@/sources';
import { FORECAST_URL } from '@/sources/agency/forecast';
import { OBSERVATIONS_URL } from '@/sources/agency/observations';

import { forecastXml } from './forecast';
import { observationsXml } from './observations';
import type { Scenario } from './scenario';

export const SOURCE_BY_URL = new Map<string, SourceName>([
  [OBSERVATIONS_URL, 'observations'],
  [FORECAST_URL, 'forecast'],
]);

const WRITERS = { observations: observationsXml, forecast: forecastXml };

/** Longer than the app waits. */
const SLOW_MS = 15_000;

const ERROR_PAGE = {
  type: 'text/html',
  body: '<!DOCTYPE html>\n<html><head><title>Error</title></head><body><h1>Try again later</h1></body></html>',
};

export interface Reply {
  status: number;
  type: string;
  body: string;
  delayMs?: number;
}

/** What the provider would answer in this scenario. Undefined stands for a dropped connection. */
export function sampleReply(
  source: SourceName,
  now: number,
  scenario: Scenario,
): Reply | undefined {
  const good = {
    status: 200,
    type: 'text/xml; charset=utf-8',
    body: WRITERS[source](now, scenario),
  };
  const fault = scenario[source];
  switch (fault) {
    case undefined:
      return good;
    case 'outage':
      return undefined;
    case 'slow':
      return { ...good, delayMs: SLOW_MS };
    case '429':
    case '500':
      return { status: Number(fault), ...ERROR_PAGE };
    case 'html':
      return { status: 200, ...ERROR_PAGE };
    case 'empty':
      return { ...good, body: '' };
    case 'truncated':
      return { ...good, body: good.body.slice(0, good.body.length / 2) };
  }
}
