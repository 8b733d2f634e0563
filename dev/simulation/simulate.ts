// A phone's life, half an hour at a time. The app's own code does all but the fetching and parsing.
import { sources } from '@/sources';
import type { Settings } from '@/storage/settings';

import { TEN_STATIONS } from '../browser';
import { type App, Phone } from '../headless/phone';
import { observationsXml } from '../standIn/observations';
import { DAY, iso, MINUTE } from './calendar';
import { Chance } from './chance';
import { isSame, Judge } from './judge';
import { type News, PLACE_OF, trueFallbacks, trueNews } from './oracle';
import { COUNTIES, type Replies, repliesAt, ROAD_IDS } from './world';

const STEP = 30 * MINUTE;
const AIR_ID = '5';
const FEEDS = ['forecast', 'warnings', 'road', 'air'] as const;
const BREAKAGES = [/^setItem/, /^getItem selge.notifications/, /^getItem selge.settings/, /^sched/];

type Feed = (typeof FEEDS)[number];

export interface Report {
  faults: Judge['faults'];
  counts: Record<string, number>;
  peakBytes: { logs: number; all: number };
}

function someSettings(chance: Chance): Partial<Settings> {
  return {
    language: chance.pick(['en', 'et', 'ru']),
    counties: COUNTIES.filter(() => chance.happens(0.5)),
    seaWarnings: chance.happens(0.5),
    warningPushOn: chance.happens(0.85),
    morningOn: chance.happens(0.85),
    morningTime: chance.pick(['03:30', '06:00', '07:15', '09:45', '13:00']),
    frostOn: chance.happens(0.85),
    roadOn: chance.happens(0.85),
    airOn: chance.happens(0.85),
    nearestWeatherId: chance.pick(Object.keys(PLACE_OF)),
    nearestRoadId: chance.pick(ROAD_IDS),
    nearestAirId: AIR_ID,
  };
}

function inAll<T extends News>([first = [], ...rest]: T[][]): T[] {
  return first.filter((item) => rest.every((list) => list.some((other) => isSame(item, other))));
}

class Simulation {
  private readonly chance: Chance;
  private readonly phone: Phone;
  private readonly judge = new Judge();
  private settings: Partial<Settings>;
  /** The replies that the app may hold. After a kill or a failed write there is more than one. */
  private readonly held: Record<Feed, Partial<Replies>[]> = {
    forecast: [{}],
    warnings: [{}],
    road: [{}],
    air: [{}],
  };
  private mayBeBooked: ReturnType<typeof trueFallbacks> = [];
  private mustBeBooked: ReturnType<typeof trueFallbacks> = [];
  /** The app was killed, and has not yet had an undisturbed look at the system. */
  private inDoubt = false;
  readonly report: Report = {
    faults: this.judge.faults,
    counts: {},
    peakBytes: { logs: 0, all: 0 },
  };

  constructor(
    private readonly seed: string,
    private readonly observations: ReturnType<typeof sources.observations.parse>,
  ) {
    this.chance = new Chance(seed);
    this.settings = someSettings(this.chance);
    this.phone = new Phone(TEN_STATIONS, this.settings);
  }

  private count(event: string): void {
    this.report.counts[event] = (this.report.counts[event] ?? 0) + 1;
  }

  private sometimes(probability: number, event: string): boolean {
    const happens = this.chance.happens(probability);
    if (happens) this.count(event);
    return happens;
  }

  private hearArrivals(justified: (at: number) => News[]): void {
    for (const arrival of this.phone.notifications.arrivals.splice(0)) {
      this.count(`${arrival.kind} alerts${arrival.booked ? ', booked' : ''}`);
      this.judge.hear(arrival, justified(arrival.at));
    }
  }

  private waitUntil(time: number): void {
    this.phone.waitUntil(time);
    this.hearArrivals((at) => this.mayBeBooked.filter(({ fallbackAt }) => fallbackAt === at));
    const owed = this.mustBeBooked.filter(({ fallbackAt }) => fallbackAt <= time);
    this.judge.demand(owed, time);
  }

  private expectBookings(undisturbed: boolean): void {
    const { now, notifications } = this.phone;
    const options = this.held.forecast.map(({ forecast }) =>
      trueFallbacks(now, this.settings, forecast),
    );
    this.mayBeBooked = [...(undisturbed ? [] : this.mayBeBooked), ...options.flat()];
    this.mustBeBooked = undisturbed && notifications.granted ? inAll(options) : [];
  }

  private async changeSettings(): Promise<void> {
    const { app } = this.phone;
    this.settings = someSettings(this.chance);
    await app.openStorage();
    app.changeSettings(this.settings);
    await app.rebook();
    this.expectBookings(true);
  }

  /** Returns the set that the app's successful requests are noted in. */
  private connect(app: App, replies: Replies, down: Set<Feed>): Set<Feed> {
    const answered = new Set<Feed>();
    const measuredAt = iso(this.phone.now);
    app.sources.observations.fetch = async () =>
      this.observations.map((row) => ({ ...row, measuredAt }));
    for (const feed of FEEDS) {
      Object.assign(app.sources[feed], {
        fetch: async () => {
          if (down.has(feed)) throw new app.FeedError('network', 'the provider is down');
          answered.add(feed);
          return replies[feed];
        },
      });
    }
    return answered;
  }

  private async run(down: Set<Feed>): Promise<void> {
    const { phone, chance, held } = this;
    const { now } = phone;
    const replies = repliesAt(this.seed, now, AIR_ID);
    const answered = this.connect(phone.app, replies, down);
    const triggers = this.sometimes(0.1, 'overlapping runs')
      ? (['system', 'widget', 'app'] as const)
      : (['system'] as const);

    this.count('runs');
    if (this.sometimes(0.04, 'runs with a device fault')) phone.broken = chance.pick(BREAKAGES);
    const killed = await phone.killAfter(
      chance.happens(0.15) ? chance.between(0, 32) : Infinity,
      (app) => Promise.all(triggers.map((trigger) => app.refresh(trigger))),
    );
    if (killed) this.count('killed runs');
    const undisturbed = !killed && !phone.broken;
    phone.broken = undefined;
    this.inDoubt = killed || (this.inDoubt && !undisturbed);

    const reasons = FEEDS.map((feed) => {
      const reply = { [feed]: replies[feed] };
      // A stored warning is no reason: it may have been withdrawn.
      if (answered.has(feed) && feed !== 'warnings') {
        held[feed] = undisturbed ? [reply] : [...held[feed], reply];
      }
      const available = down.has(feed) ? held[feed] : [reply];
      return available.map((one) => trueNews(now, this.settings, one));
    });
    const { granted } = phone.notifications;
    this.hearArrivals(() => (granted ? reasons.flat(2) : []));
    if (undisturbed && granted) this.judge.demand(reasons.flatMap(inAll), now);
    this.expectBookings(undisturbed);
  }

  private weighStorage(): void {
    const { peakBytes } = this.report;
    const weigh = (pattern: RegExp): number =>
      [...this.phone.disk]
        .filter(([key]) => pattern.test(key))
        .reduce((sum, [, text]) => sum + Buffer.byteLength(text), 0);
    peakBytes.logs = Math.max(peakBytes.logs, weigh(/notifications|workLog/));
    peakBytes.all = Math.max(peakBytes.all, weigh(/./));
  }

  async live(from: number, until: number): Promise<void> {
    const { phone, chance } = this;
    const { notifications } = phone;
    const ends = { sleep: 0, denial: 0, forecast: 0, warnings: 0, road: 0, air: 0 };

    for (let slot = from; slot < until; slot += STEP) {
      const after = (steps: number): number => slot + chance.between(1, steps) * STEP;
      this.waitUntil(slot + chance.pick([0, 0, 1, 7, 14]) * MINUTE);
      if (this.sometimes(0.02, 'gaps of up to 15 hours')) ends.sleep = after(30);
      if (this.sometimes(0.003, 'spells without permission')) ends.denial = after(48);
      for (const feed of FEEDS) if (this.sometimes(0.006, 'outages')) ends[feed] = after(60);
      notifications.granted = slot >= ends.denial;

      // Not after a kill: that is the one known repeat, which docs/notifications.md describes.
      if (!this.inDoubt && chance.happens(0.5)) notifications.shown.clear();
      if (this.sometimes(0.2, 'restarts')) phone.kill();
      if (this.sometimes(0.02, 'changes of settings')) await this.changeSettings();
      if (slot >= ends.sleep) await this.run(new Set(FEEDS.filter((feed) => slot < ends[feed])));
      this.weighStorage();
    }
    phone.kill();
  }
}

export async function simulate(seed: string, firstDate: string, days: number): Promise<Report> {
  const from = Date.parse(firstDate);
  const observations = sources.observations.parse(observationsXml(from), { now: from });
  const simulation = new Simulation(seed, observations);
  await simulation.live(from, from + days * DAY);
  return simulation.report;
}
