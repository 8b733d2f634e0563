import { MISSING } from '@/i18n/numbers';

import type { Kind } from './homeScreen';
import { bar, column, gap, type Part, row, text, type TextPart } from './parts';
import type { Shown } from './shown';
import type { DayWords, Notice, PeriodWords, Reading } from './snapshot';

/** The layouts are set for the smallest widgets of any iPhone, and scaled from there. */
export const CANVAS: Record<Kind, { width: number; height: number }> = {
  small: { width: 141, height: 141 },
  wide: { width: 292, height: 141 },
  large: { width: 292, height: 311 },
  road: { width: 141, height: 141 },
};
export const PADDING = 13;

/** With one line under the figure, and with two. The mark of old data takes one more. */
const HERO_SIZES = [
  { fresh: 42, old: 42 },
  { fresh: 38, old: 26 },
];
const PROSE = 13;
const LABEL = 11;

/** How many letters of the widest script a line of the large widget holds. */
const LONG_LINE = 36;
/** The same, once the text has shrunk as far as it should. */
const FULL_LINE = 40;

function icon(glyph: string, size: number, width: TextPart['width']): Part {
  return text(glyph, size, { face: 'icons', align: 'center', width });
}

function detail({ text: words, level }: Reading['details'][number]): Part {
  const line = text(words, PROSE);
  return level ? row(19, [bar(level, PROSE), gap(6), line]) : line;
}

function reading(shown: Shown['weather']): Part[] {
  const { station, glyph, temperature, details, oldMark, time = MISSING } = shown;
  const size = HERO_SIZES[details.length - 1]![oldMark ? 'old' : 'fresh'];
  const figure = text(temperature, size, { tone: oldMark ? 'muted' : 'ink' });
  return [
    text(station, PROSE),
    gap('free'),
    row(figure.height, glyph ? [icon(glyph, size * 0.62, 'own'), gap(6), figure] : [figure]),
    gap('free'),
    ...details.map(detail),
    ...(oldMark ? [text(oldMark, LABEL)] : []),
    text(time, LABEL, { tone: 'muted' }),
  ];
}

function period({ name, glyph, range }: PeriodWords): Part {
  return row(24, [
    text(name, PROSE, { width: 35 }),
    glyph ? icon(glyph, 15, 24) : gap(24),
    text(range, PROSE, { align: 'right' }),
  ]);
}

function nextPeriods({ forecast, weather }: Shown): Part[] {
  const { periods, absent, oldMark, time = MISSING } = forecast;
  if (periods.length === 0) return [text(absent, LABEL, { tone: 'muted' })];
  const rows = periods.slice(0, 2).map(period);
  // One mark is enough, unless the forecast is older than it says.
  const covered = weather.oldMark && forecast.stamp!.at >= weather.stamp!.at;
  return oldMark && !covered
    ? [...rows, text(oldMark, LABEL), text(time, LABEL, { tone: 'muted' })]
    : rows;
}

function nowAndNext(shown: Shown, height: number | 'free'): Part {
  return row(height, [
    column(reading(shown.weather)),
    gap(14),
    column([
      text(shown.wind.label, LABEL, { tone: 'muted' }),
      text(shown.wind.value, PROSE),
      gap('free'),
      ...nextPeriods(shown),
    ]),
  ]);
}

/** As many whole sentences as there is room for. A tap opens the rest. */
function sentences({ outlook, shortOutlook }: PeriodWords, mostLines: number): Part {
  const room = mostLines * FULL_LINE;
  const words = outlook.length <= room ? outlook : shortOutlook;
  const end = `${words} `.lastIndexOf('. ', room);
  const kept = words.slice(0, end + 1);
  return text(kept, PROSE, { lines: Math.min(Math.ceil(kept.length / LONG_LINE), mostLines) });
}

function day({ name, glyph, high, low }: DayWords): Part {
  return column([
    text(name, LABEL, { tone: 'muted', align: 'center' }),
    gap('free'),
    glyph ? icon(glyph, 17, 'free') : text(MISSING, PROSE, { align: 'center' }),
    gap('free'),
    row(16, [
      gap('free'),
      text(high, 12, { width: 'own' }),
      gap(3),
      text(low, 12, { width: 'own', tone: 'muted' }),
      gap('free'),
    ]),
  ]);
}

function notice({ level, title, detail: when }: Notice): Part {
  return row(33, [
    bar(level, 28),
    gap(8),
    column([text(title, PROSE), text(when, LABEL, { tone: 'muted' })]),
  ]);
}

function large(shown: Shown): Part[] {
  const { periods, days } = shown.forecast;
  const below = [
    periods[0] && sentences(periods[0], shown.warning ? 4 : 6),
    days[0] && row(58, days.slice(0, 4).map(day)),
    shown.warning && notice(shown.warning),
  ];
  return [
    nowAndNext(shown, CANVAS.wide.height - 2 * PADDING),
    ...below.flatMap((part) => (part ? [gap('free'), part] : [])),
  ];
}

export const LAYOUTS: Record<Kind, (shown: Shown) => Part[]> = {
  small: ({ weather }) => reading(weather),
  wide: (shown) => [nowAndNext(shown, 'free')],
  large,
  road: ({ road }) => reading(road),
};

export function invite(words: string): Part[] {
  return [gap('free'), text(words, 15, { align: 'center' }), gap('free')];
}
