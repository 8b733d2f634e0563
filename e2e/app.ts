import { test as base, expect } from '@playwright/test';

import { answerWithSample, seedStorage } from '@/dev/browser';
import { providerUrl } from '@/dev/liveGateway';
import { addressOf, startServer } from '@/dev/server';
import { feedAt } from '@/dev/standIn';

export { expect };

export const THURSDAY = '2027-01-07T14:32:00+02:00';

/** A web build in a page, with the stand-in answering at the providers' URLs and under /feeds/. */
class App {
  scenario = {};
  /** Replies to give in place of the stand-in's, by source. */
  bodies = {};
  requests = [];
  logs = [];
  offline = false;
  /** Leaves /feeds/ to the loopback server, which has its own clock and scenario. */
  usesServer = false;

  constructor(page, address) {
    Object.assign(this, { page, address });
  }

  /** With `stations: null` it is a fresh install. */
  async open(path = '/', { stations = ['tallinn-harku'], settings = {}, now = THURSDAY } = {}) {
    if (stations) await seedStorage(this.page, stations, settings);
    this.now = Date.parse(now);
    await this.page.clock.install({ time: this.now });
    this.page.on('console', (message) => this.logs.push(message.text()));
    await this.page.route(
      (url) =>
        url.origin !== this.address || (!this.usesServer && url.pathname.startsWith('/feeds/')),
      (route) => this.#answer(route),
    );
    await this.go(path);
  }

  async #answer(route) {
    const url = providerUrl(route.request().url());
    this.requests.push(url);
    const feed = feedAt(url);
    if (!feed || this.offline) return route.abort();
    return answerWithSample(route, this.now, this.scenario, this.bodies[feed]);
  }

  /** How many requests went to these feeds. */
  asked(...feeds) {
    return this.requests.filter((url) => feeds.includes(feedAt(url))).length;
  }

  /** Waits until the cache on the device holds these sources. */
  async expectCached(...names) {
    await expect
      .poll(async () => (await this.stored('cache'))?.map(({ key }) => key[0]))
      .toEqual(expect.arrayContaining(names));
  }

  go(path) {
    return this.page.goto(this.address + path);
  }

  /** Starts the app again with no network. Its own files still load, as on a phone. */
  async restartOffline(now) {
    await this.expectCached('observations', 'forecast');
    this.offline = true;
    await this.page.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
    );
    if (now) await this.page.clock.setSystemTime(now);
    await this.page.reload();
  }

  stored(name) {
    return this.page.evaluate(
      (key) => JSON.parse(localStorage.getItem(key))?.data,
      `selge.${name}`,
    );
  }

  async favouriteIds() {
    return (await this.stored('favourites')).map(({ stationId }) => stationId);
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  text(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  /** The label-over-value pair with this label. */
  pair(label) {
    return this.role('group', new RegExp(`^${label} `));
  }

  async press(...names) {
    for (const name of names) await this.role('button', name).first().click();
  }

  /** From a tab: changes one setting, and stays in Settings. */
  async choose(setting, option) {
    await this.press('Settings', new RegExp(`^${setting}:`));
    await this.role('radio', option).click();
  }

  /** A finger's drag from the middle of an element. */
  async drag(locator, dx, dy, holdMs = 0) {
    await locator.click({ trial: true });
    const box = await locator.boundingBox();
    const devTools = await this.page.context().newCDPSession(this.page);
    const at = (share) => [
      { x: box.x + box.width / 2 + dx * share, y: box.y + box.height / 2 + dy * share },
    ];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= 20; step++) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: at(step / 20),
      });
    }
    await this.page.waitForTimeout(holdMs);
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}

export const test = base.extend({
  build: ['dist', { option: true }],
  app: async ({ page, build }, provide) => {
    const server = await startServer({ folder: build, port: 0 });
    const app = new App(page, addressOf(server));
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(app);

    expect(crashes).toEqual([]);
    expect(app.requests.filter((url) => !feedAt(url))).toEqual([]);
    server.close();
  },
});
