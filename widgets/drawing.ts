import type { Kind } from './homeScreen';
import { invite, LAYOUTS, PADDING } from './layouts';
import { type Drawing, scaled } from './parts';
import { type Shown, shownAt } from './shown';
import type { Snapshot } from './snapshot';

const ROUTES: Record<Kind, string> = { small: '', wide: '', large: 'forecast', road: 'road' };

/** A screen reader hears a widget as one passage. */
function speak(kind: Kind, { weather, wind, forecast, warning, road }: Shown): string {
  const { spoken, oldMark, time } = kind === 'road' ? road : weather;
  const phrases = [spoken, oldMark, time];
  if (kind === 'wide' || kind === 'large') {
    phrases.push(wind.spoken, ...forecast.periods.slice(0, 2).map((period) => period.spoken));
    if (forecast.periods.length === 0) phrases.push(forecast.absent);
    else if (forecast.oldMark) phrases.push(forecast.oldMark, forecast.time);
  }
  if (kind === 'large') {
    phrases.unshift(warning?.spoken);
    phrases.push(forecast.periods[0]?.outlook, ...forecast.days.map((day) => day.spoken));
  }
  return phrases.flatMap((phrase) => (phrase ? phrase.replace(/\.?$/, '.') : [])).join(' ');
}

/** Android calls this as it draws, and iOS for each entry of a timeline. */
export function drawingAt(snapshot: Snapshot, kind: Kind, now: number, scale: number): Drawing {
  const { content, invitation } = snapshot;
  const shown = content && shownAt(content, now);
  return {
    link: `selge:///${shown ? ROUTES[kind] : ''}`,
    spoken: shown ? speak(kind, shown) : invitation,
    padding: Math.floor(PADDING * scale),
    parts: (shown ? LAYOUTS[kind](shown) : invite(invitation)).map((part) => scaled(part, scale)),
  };
}
