import { type Area, AREAS, type Scope } from '@/weather/forecastFacts';

import type { Locale } from '..';

/** A sentence before it has its capital and full stop. Undefined where there is nothing to say. */
export type Draft = string | undefined;

export function writeList({ t }: Locale, items: string[]): string {
  const last = items.at(-1) ?? '';
  const others = items.slice(0, -1).join(', ');
  return others ? t('forecastText.list', { others, last }) : last;
}

/** A range, or its one known end as "up to 6°". */
export function writeSpan(
  { t }: Locale,
  min: number | undefined,
  max: number | undefined,
  format: (min: number, max: number) => string,
): string | undefined {
  if (min !== undefined && max !== undefined) return format(min, max);
  if (max !== undefined) return t('forecastText.upTo', { value: format(max, max) });
  if (min !== undefined) return t('forecastText.atLeast', { value: format(min, min) });
  return undefined;
}

/** What neighbours share is said once: "on the islands and coast", "Ida- ja Lõuna-Eestis". */
function writeAreas(locale: Locale, areas: Area[]): string {
  const names: string[] = AREAS.filter((area) => areas.includes(area)).map((area) =>
    locale.t(`forecastText.areas.${area}`),
  );
  const shortened = names.map((name, at) => {
    const [stem, ending] = name.split('-');
    const words = name.split(' ');
    if (words.length === 1) return ending && names[at + 1]?.endsWith(ending) ? `${stem}-` : name;
    const before = names[at - 1]?.split(' ') ?? [];
    return words.slice(words.findIndex((word, index) => word !== before[index])).join(' ');
  });
  return writeList(locale, shortened);
}

/** When, where and how widely, for a template's `lead` and `rest`. Either may be empty. */
export function writeScope(
  locale: Locale,
  { when, areas = [], extent: reach }: Scope,
): { lead: string; rest: string } {
  const { t } = locale;
  const time = when && t(`forecastText.times.${when}`);
  const area = writeAreas(locale, areas);
  const extent = reach ? t(`forecastText.extents.${reach}`) : '';
  if (time) return { lead: time, rest: t('forecastText.within', { area, extent }) };
  return area ? { lead: area, rest: extent } : { lead: extent, rest: '' };
}

/** "up to 13° on the coast" */
export function writeFigure(locale: Locale, value: string, scope: Scope): string {
  return locale.t('forecastText.figure', { value, ...writeScope(locale, scope) });
}
