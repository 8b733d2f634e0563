// Runs the app's background code in Node, for the tests, the simulation and the benchmark.
// The code is bundled, so that each start is a process of its own, with nothing kept in memory.
import { buildSync } from 'esbuild';

import { pack, unpack } from '@/storage/format';
import type { Settings } from '@/storage/settings';

import { feedAt, sampleReply } from '../standIn';
import type { Scenario } from '../standIn/scenario';
import { NotificationSystem } from './notifications';

export type App = typeof import('./app');

const STORAGE = '@react-native-async-storage/async-storage';

let program: ((...globals: unknown[]) => void) | undefined;

function compile(): NonNullable<typeof program> {
  const { outputFiles } = buildSync({
    entryPoints: ['dev/headless/app.ts'],
    external: [STORAGE, 'expo-localization', 'expo-notifications', 'react-native'],
    bundle: true,
    format: 'cjs',
    write: false,
  });
  const globals = ['module', 'require', 'Date', 'fetch', 'setTimeout'];
  return new Function(...globals, outputFiles[0]!.text) as NonNullable<typeof program>;
}

export class Phone {
  now = 0;
  scenario: Scenario = {};
  languageCode: string | null = null;
  disk = new Map<string, string>();
  notifications = new NotificationSystem(() => this.now);
  requests: { feed?: string; bytes: number }[] = [];
  /** Makes the native calls that it matches fail, such as "setItem selge.notifications". */
  broken?: RegExp;
  private process?: { app: App; killed: Promise<void>; kill: () => void };
  private callsLeft = Infinity;

  constructor(stationIds: string[], settings: Partial<Settings>) {
    this.disk.set('selge.favourites', pack(stationIds.map((stationId) => ({ stationId }))));
    this.disk.set('selge.settings', pack({ onboarded: true, ...settings }));
  }

  /** The running app, started if need be. */
  get app(): App {
    return (this.process ??= this.start()).app;
  }

  kill(): void {
    this.process?.kill();
    this.process = undefined;
  }

  /** Does the work, but kills the app after that many native calls. False if it ended sooner. */
  async killAfter(calls: number, work: (app: App) => Promise<unknown>): Promise<boolean> {
    const { app, killed } = (this.process ??= this.start());
    this.callsLeft = calls;
    await Promise.race([killed, work(app)]);
    this.callsLeft = Infinity;
    return this.process === undefined;
  }

  /** Sets the clock, and delivers the bookings whose time has come. */
  waitUntil(time: number): void {
    this.now = time;
    this.notifications.deliverBookings();
  }

  stored(name: string): unknown {
    return unpack(this.disk.get(`selge.${name}`) ?? null);
  }

  private async fetch(url: string): Promise<Response> {
    const reply = sampleReply(url, this.now, this.scenario);
    this.requests.push({ feed: feedAt(url), bytes: Buffer.byteLength(reply?.body ?? '') });
    if (!reply) throw new TypeError('Network request failed');
    return reply.delayMs ? new Promise(() => {}) : new Response(reply.body, reply);
  }

  private start(): NonNullable<Phone['process']> {
    let alive = true;
    let kill = (): void => {};
    const timers = new Set<NodeJS.Timeout>();
    const killed = new Promise<void>((resolve) => {
      kill = () => {
        alive = false;
        timers.forEach(clearTimeout);
        resolve();
      };
    });

    const guard =
      (name: string, call: (...args: unknown[]) => unknown) =>
      async (...args: unknown[]): Promise<unknown> => {
        if (alive && this.callsLeft-- <= 0) this.kill();
        if (!alive) return new Promise(() => {});
        if (this.broken?.test(`${name} ${args[0]}`)) throw new Error(`${name} failed`);
        return call(...args);
      };
    const native = (module: object): object =>
      Object.fromEntries(
        Object.entries(module).map(([name, member]) => [
          name,
          typeof member === 'function' ? guard(name, member) : member,
        ]),
      );

    const modules: Record<string, object> = {
      [STORAGE]: native({
        getItem: (key: string) => this.disk.get(key) ?? null,
        setItem: (key: string, value: string) => void this.disk.set(key, value),
      }),
      'expo-localization': { getLocales: () => [{ languageCode: this.languageCode }] },
      'expo-notifications': native(this.notifications.module),
      'react-native': { Platform: { OS: 'android' } },
    };
    const module = { exports: {} as App };
    (program ??= compile())(
      module,
      (name: string) => modules[name],
      Object.assign(class extends Date {}, { now: () => this.now }),
      (url: string) => this.fetch(url),
      (callback: () => void, delayMs: number) => {
        const timer = setTimeout(callback, delayMs);
        timers.add(timer);
        return timer;
      },
    );
    return { app: module.exports, killed, kill };
  }
}
