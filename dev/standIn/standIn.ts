import * as v from 'valibot';

import type { Scenario } from './scenario';

export interface Reply {
  status: number;
  type: string;
  body: string;
  headers?: Record<string, string>;
  delayMs?: number;
}

export interface SampleRequest {
  url: URL;
  headers: Headers;
  now: number;
}

/** One feed, in its provider's wire format. */
export interface StandIn {
  /** How every address of the feed starts. */
  prefix: string;
  /** A browser loads a picture without CORS headers, so it needs no relay. */
  picture?: boolean;
  reply: (request: SampleRequest, scenario: Scenario) => Reply;
}

/** By the feed's name, which is also the scenario field that breaks it. */
export type StandIns = Record<string, StandIn>;

export const xml = (body: string): Reply => ({
  status: 200,
  type: 'text/xml; charset=utf-8',
  body,
});

export const json = (value: unknown): Reply => ({
  status: 200,
  type: 'application/json; charset=utf-8',
  body: JSON.stringify(value),
});

export const textField = v.optional(v.string());

export const numberField = v.optional(
  v.pipe(v.union([v.number(), v.string()]), v.transform(Number), v.finite('must be a number')),
);
