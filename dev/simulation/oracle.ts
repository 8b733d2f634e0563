// The alerts as docs/notifications.md states them. It shares no code with the app's rules.
import type { Settings } from '@/storage/settings';

import { addDays, DAY, HOUR, instantOf, MINUTE, wallTime } from './calendar';
import type { Replies } from './world';

export const PLACE_OF: Record<string, string> = {
  'tallinn-harku': 'Harku',
  'tartu-toravere': 'Tartu',
  narva: 'Jõhvi',
  kihnu: 'Pärnu',
};

/** What a notification tells the user. `about` is a warning's id or a date. */
export interface News {
  kind: string;
  about: string;
  level: number;
}

const news = (kind: string, about: string, level = 1): News => ({ kind, about, level });

/** The summary and the frost alert of a date, each with when it is due and when it falls back. */
function dailyNews(
  date: string,
  { morningOn, morningTime = '07:00', frostOn, nearestWeatherId = '' }: Partial<Settings>,
  forecast: Replies['forecast'],
  now: number,
): (News & { clock: string; fallbackAt: number })[] {
  const night = forecast.find((day) => day.date === addDays(date, 1));
  const local = night?.regions.find(({ place }) => place === PLACE_OF[nearestWeatherId])?.tempMinC;
  const freezes = (local ?? 1) <= 0 || ((night?.nightMinC ?? 1) <= 0 && (local ?? 0) < 5);
  const month = Number(date.slice(5, 7));
  const usable = forecast[0] && now - Date.parse(forecast[0].fetchedAt) <= DAY;

  const summary = {
    ...news('morning', date),
    clock: morningTime,
    fallbackAt: instantOf(date, morningTime) + 30 * MINUTE,
  };
  const frost = { ...news('frost', date), clock: '18:00', fallbackAt: instantOf(date, '20:00') };
  return [
    ...(usable && morningOn ? [summary] : []),
    ...(usable && frostOn && freezes && month >= 4 && month <= 10 ? [frost] : []),
  ];
}

/** What a run at `now` has reason to say, given one source's reply. */
export function trueNews(
  now: number,
  settings: Partial<Settings>,
  { forecast = [], warnings = [], road = [], air = [] }: Partial<Replies>,
): News[] {
  const { date, clock } = wallTime(now);
  const age = (instant: string): number => now - Date.parse(instant);
  const counties: string[] = settings.counties ?? [];
  return [
    ...(forecast[0] ? dailyNews(date, settings, forecast, now) : []).filter(
      (item) => clock >= item.clock,
    ),
    ...warnings
      .filter(({ isSea, area }) => (isSea ? settings.seaWarnings : counties.includes(area)))
      .filter(({ validTo }) => settings.warningPushOn && age(validTo) < 0)
      .filter(({ advance, validFrom }) => !advance || age(validFrom) >= 0)
      .map(({ id, level }) => news('warning', id, level)),
    ...road
      .filter(({ stationId }) => settings.roadOn && stationId === settings.nearestRoadId)
      .filter(({ condition }) => ['ice', 'slippery'].includes(condition))
      .filter(({ measuredAt }) => /^0[678]/.test(clock) && age(measuredAt) < HOUR)
      .map(() => news('road', date)),
    ...air
      .filter(({ pm25 = 0, measuredAt }) => pm25 >= 25 && age(measuredAt) <= 3 * HOUR)
      .flatMap(() => (settings.airOn ? news('air', '') : [])),
  ];
}

/** What the system should deliver by itself if the app does nothing after `lastActive`. */
export function trueFallbacks(
  lastActive: number,
  settings: Partial<Settings>,
  forecast: Replies['forecast'] = [],
): (News & { fallbackAt: number })[] {
  const today = wallTime(lastActive).date;
  return [today, addDays(today, 1)]
    .flatMap((date) => dailyNews(date, settings, forecast, lastActive))
    .filter(({ fallbackAt }) => fallbackAt > lastActive)
    .filter(
      ({ about, clock }) => instantOf(about, clock) - Date.parse(forecast[0]!.fetchedAt) <= DAY,
    );
}
