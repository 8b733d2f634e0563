import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as wait } from 'node:timers/promises';

import sirv from 'sirv';
import * as v from 'valibot';

import { get } from '@/sources/http';

import { providerUrl } from './liveGateway';
import { scenarioPage } from './scenarioPage';
import { feedAt, sampleReply } from './standIn';
import { STAND_INS } from './standIn/feeds';
import { type Scenario, ScenarioSchema } from './standIn/scenario';
import type { Reply } from './standIn/standIn';

interface Options {
  /** A web export of the app. */
  folder: string;
  port: number;
  /** Relay to the providers in place of serving samples. */
  live?: boolean;
}

const plain = (status: number, body: string): Reply => ({
  status,
  body,
  type: 'text/plain; charset=utf-8',
});

/** The headers that the app's clients depend on. */
const REQUEST_HEADERS = ['accept', 'if-modified-since'];
const REPLY_HEADERS = ['expires', 'last-modified'];

function pick(
  names: string[],
  read: (name: string) => string | null | undefined,
): Record<string, string> {
  return Object.fromEntries(names.filter(read).map((name) => [name, read(name)!]));
}

/** Serves the app, its feeds under /feeds/HOST/PATH, and the scenario form, on loopback only. */
export async function startServer({ folder, port, live }: Options): Promise<Server> {
  const serveApp = sirv(folder, { single: true, dev: true });
  let scenario: Scenario = {};

  async function feed(path: string, request: IncomingMessage): Promise<Reply | undefined> {
    const url = providerUrl(path);
    const name = feedAt(url);
    if (!name) return plain(404, 'Not a feed that Selge reads.');
    const asked = pick(REQUEST_HEADERS, (header) => request.headers[header]?.toString());
    if (!live) return sampleReply(url, Date.now(), scenario, asked);
    if (STAND_INS[name]!.picture) return { ...plain(302, ''), headers: { location: url } };

    const reply = await get(url, asked);
    const headers = pick(REPLY_HEADERS, (header) => reply.headers.get(header));
    return { ...plain(reply.status, reply.text), headers };
  }

  async function form(request: IncomingMessage): Promise<Reply> {
    if (request.method === 'POST') {
      const fields = [...new URLSearchParams(await text(request))]
        .map(([name, value]) => [name, value.trim()])
        .filter(([, value]) => value !== '');
      const result = v.safeParse(ScenarioSchema, Object.fromEntries(fields));
      if (!result.success)
        return plain(400, `${v.getDotPath(result.issues[0])}: ${result.issues[0].message}\n`);
      scenario = result.output;
    }
    return { status: 200, type: 'text/html', body: scenarioPage(scenario) };
  }

  async function send(
    response: ServerResponse,
    pending: Promise<Reply | undefined>,
  ): Promise<void> {
    const reply = await pending.catch((error: Error) => plain(502, error.message));
    if (!reply) return void response.destroy();
    if (reply.delayMs) await wait(reply.delayMs);
    response
      .writeHead(reply.status, {
        ...reply.headers,
        'content-type': reply.type,
        'cache-control': 'no-store',
      })
      .end(reply.body);
  }

  const server = createServer((request, response) => {
    const path = request.url ?? '/';
    if (path.startsWith('/feeds/')) void send(response, feed(path, request));
    else if (path === '/scenario' && !live) void send(response, form(request));
    else serveApp(request, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}

export function addressOf(server: Server): string {
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
