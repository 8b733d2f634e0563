// A phone with no screen, on the stand-in's feeds. Times are Tallinn's, in 2027: "05-15 18:30".
import { Phone } from '@/dev/headless/phone';
import { instantOf, wallTime } from '@/dev/simulation/calendar';

import { plain } from './wording';

export const at = (time) => instantOf(`2027-${time.slice(0, 5)}`, time.slice(6));

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.kill()));

export class TestPhone extends Phone {
  constructor(settings, scenario = {}, stations = ['tallinn-harku']) {
    super(stations, { counties: ['harju'], ...settings });
    this.scenario = scenario;
    phones.push(this);
  }

  run(time, trigger = 'system') {
    this.waitUntil(at(time));
    return this.app.refresh(trigger);
  }

  async change(settings) {
    await this.app.openStorage();
    this.app.changeSettings(settings);
    await this.app.rebook();
  }

  /** Changes what a source returns, until the app is killed. */
  edit(name, change) {
    const source = this.app.sources[name];
    const { fetch } = source;
    source.fetch = async (...args) => change(await fetch(...args));
  }

  /** Each notification so far, as "frost 18:30". */
  get arrived() {
    return this.notifications.arrivals.map(({ kind, at }) => `${kind} ${wallTime(at).clock}`);
  }

  get texts() {
    return this.notifications.arrivals.map(({ title, body }) => plain(`${title}\n${body}`));
  }
}
