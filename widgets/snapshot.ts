import * as v from 'valibot';

import { instant } from '@/weather/fields';
import { WARNING_LEVELS } from '@/weather/warning';

const words = v.string();
/** A character of the icon font. */
const glyph = v.optional(v.string());
const level = v.picklist(WARNING_LEVELS);

/** A time in both its wordings: which one is true depends on when it is drawn. */
const StampSchema = v.object({ at: instant, clock: words, dated: words, oldMark: words });
const stamp = v.optional(StampSchema);

const ReadingSchema = v.object({
  station: words,
  glyph,
  temperature: words,
  details: v.pipe(
    v.array(v.object({ text: words, level: v.optional(level) })),
    v.minLength(1),
    v.maxLength(2),
  ),
  stamp,
  spoken: words,
});

const PeriodSchema = v.object({
  endsAt: v.number(),
  name: words,
  glyph,
  range: words,
  outlook: words,
  /** Without the wind, which would crowd out the hazards that follow it. */
  shortOutlook: words,
  spoken: words,
});

const DaySchema = v.object({
  endsAt: v.number(),
  name: words,
  glyph,
  high: words,
  low: words,
  spoken: words,
});

const NoticeSchema = v.object({
  validFrom: instant,
  validTo: instant,
  level,
  title: words,
  detail: words,
  spoken: words,
});

const ContentSchema = v.object({
  weather: ReadingSchema,
  wind: v.object({ label: words, value: words, spoken: words }),
  forecast: v.object({
    periods: v.array(PeriodSchema),
    days: v.array(DaySchema),
    stamp,
    absent: words,
  }),
  /** The highest level first. */
  warnings: v.array(NoticeSchema),
  road: ReadingSchema,
});

/** All that the widgets show, already in words. It holds nothing that time makes untrue. */
export const SnapshotSchema = v.object({
  /** Absent when the widgets follow the system. */
  scheme: v.optional(v.picklist(['light', 'dark'])),
  invitation: words,
  /** Absent until there is a favourite. */
  content: v.optional(ContentSchema),
});

export type Stamp = v.InferOutput<typeof StampSchema>;
export type Reading = v.InferOutput<typeof ReadingSchema>;
export type PeriodWords = v.InferOutput<typeof PeriodSchema>;
export type DayWords = v.InferOutput<typeof DaySchema>;
export type Notice = v.InferOutput<typeof NoticeSchema>;
export type Content = v.InferOutput<typeof ContentSchema>;
export type Snapshot = v.InferOutput<typeof SnapshotSchema>;
