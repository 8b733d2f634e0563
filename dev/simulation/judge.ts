import type { Arrival } from '../headless/notifications';
import { HOUR, iso, wallTime } from './calendar';
import type { News } from './oracle';

/** Read from what the user sees, and not from the app's keys or logs. */
function newsIn({ kind, body, at }: Arrival): News {
  if (kind !== 'warning') return { kind, about: kind === 'air' ? '' : wallTime(at).date, level: 1 };
  const [, id = '', level] = /\[(\d+)\/(\d)]/.exec(body) ?? [];
  return { kind, about: id, level: Number(level) };
}

export const isSame = (a: News, b: News): boolean =>
  a.kind === b.kind && a.about === b.about && a.level === b.level;

/** Holds what arrived against what was true. */
export class Judge {
  readonly faults = { duplicate: [] as string[], false: [] as string[], missed: [] as string[] };
  private readonly told = new Map<string, { level: number; at: number }>();

  private knows({ kind, about, level }: News, at: number): boolean {
    const last = this.told.get(`${kind} ${about}`);
    if (!last) return false;
    return kind === 'air' ? at - last.at < 6 * HOUR : level <= last.level;
  }

  private blame(fault: keyof Judge['faults'], { kind, about, level }: News, at: number): void {
    this.faults[fault].push(`${iso(at)} ${kind} ${about} level ${level}`);
  }

  hear(arrival: Arrival, justified: News[]): void {
    const { at } = arrival;
    const item = newsIn(arrival);
    if (this.knows(item, at)) this.blame('duplicate', item, at);
    if (!justified.some((other) => isSame(item, other))) this.blame('false', item, at);
    this.told.set(`${item.kind} ${item.about}`, { level: item.level, at });
  }

  demand(owed: News[], at: number): void {
    for (const item of owed) if (!this.knows(item, at)) this.blame('missed', item, at);
  }
}
