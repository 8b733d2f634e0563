// What the providers would answer at any time. The weather hovers around every rule's threshold.
import { type AirReading, airReading } from '@/weather/air';
import { type ForecastDay, PLACES } from '@/weather/forecast';
import { ROAD_CONDITIONS, type RoadReading } from '@/weather/road';
import type { Warning } from '@/weather/warning';

import { addDays, HOUR, iso, MINUTE, wallTime } from './calendar';
import { Chance } from './chance';

export const ROAD_IDS = ['Kanama', 'Tiksoja'];
export const COUNTIES = ['harju', 'tartu', 'saare'] as const;

export interface Replies {
  forecast: ForecastDay[];
  warnings: Warning[];
  road: RoadReading[];
  air: AirReading[];
}

/** Revised every six hours. Like the agency's, it drops today at noon and has places for one date. */
function forecast(seed: string, now: number): ForecastDay[] {
  const chance = new Chance(`${seed}/forecast/${Math.floor(now / (6 * HOUR))}`);
  const { date, clock } = wallTime(now);
  return [0, 1, 2, 3].map((index) => {
    const nightMinC = chance.between(-2, 4);
    const places = PLACES.filter(() => index === 0 && chance.happens(0.9));
    return {
      date: addDays(date, clock < '12:00' ? index : index + 1),
      nightMinC,
      dayMinC: 8,
      dayMaxC: 14,
      regions: places.map((place) => ({
        place,
        period: 'night',
        tempMinC: nightMinC + chance.between(-1, 7),
      })),
      issuedAt: iso(now),
      fetchedAt: iso(now),
    };
  });
}

/** One may be published every eight hours. It changes its level, and lingers after its end. */
function warning(seed: string, slot: number, now: number): Warning[] {
  const chance = new Chance(`${seed}/warning/${slot}`);
  const after = (hours: number): number => (slot * 8 + chance.between(0, hours)) * HOUR;
  const [from, issued, withdrawn] = [after(24), after(30), after(72)];
  const to = from + chance.between(1, 30) * HOUR;
  if (now >= withdrawn) return [];
  const level = new Chance(`${seed}/level/${slot}/${Math.floor(now / (7 * HOUR))}`).pick([
    1, 1, 1, 2, 2, 3,
  ]);
  const areas = ([...COUNTIES, 'peipsi'] as const).filter(() => chance.happens(0.35));
  return areas.map((area) => ({
    id: String(slot),
    area,
    isSea: area === 'peipsi',
    type: 'Wind',
    level,
    validFrom: iso(from),
    validTo: iso(to),
    textEt: `[${slot}/${level}]`,
    advance: now < issued,
    firstSeenAt: iso(now),
    notified: false,
  }));
}

export function repliesAt(seed: string, now: number, airId: string): Replies {
  const chance = new Chance(`${seed}/readings/${now}`);
  const slot = Math.floor(now / (8 * HOUR));
  const particles = {
    pollutant: 'pm25',
    value: chance.happens(0.05) ? chance.pick([25, 40, 80]) : chance.pick([3, 24.9]),
    measuredAt: iso(now - chance.pick([20, 90, 180, 181, 300]) * MINUTE),
  } as const;
  return {
    forecast: forecast(seed, now),
    warnings: Array.from({ length: 10 }, (_, age) => warning(seed, slot - age, now)).flat(),
    road: ROAD_IDS.map((stationId) => ({
      stationId,
      measuredAt: iso(now - chance.pick([5, 20, 59, 60, 130]) * MINUTE),
      condition: chance.happens(0.5) ? 'dry' : chance.pick(ROAD_CONDITIONS),
      cameraUrls: [],
    })),
    air: [airReading(airId, [particles])],
  };
}
