import { COUNTIES } from '@/weather/counties';
import { inTallinn, shiftDate, type TallinnTime } from '@/weather/time';
import {
  type Area,
  isInForce,
  type Warning,
  WARNING_TYPES,
  type WarningLevel,
  type WarningScope,
  type WarningWindow,
  WATERS,
} from '@/weather/warning';

import type { Locale } from '.';
import { formatDate } from './dates';
import type { Language } from './languages';
import { capitalised } from './typography';

const MOST_NAMED = 3;

/** The agency's own words, which may not be in the reader's language. */
export interface ProviderText {
  text: string;
  language: Language;
}

/** "Glazed ice". A type that the app does not know keeps the agency's words. */
export function warningType(
  { t, language }: Locale,
  { type, typeEt }: Pick<Warning, 'type' | 'typeEt'>,
): string {
  const known = WARNING_TYPES.find((candidate) => candidate === type);
  if (known) return t(`warnings.types.${known}`);
  return (language !== 'en' && typeEt) || type || t('warnings.anyType');
}

/** "Level 2, dangerous" */
export function warningLevel({ t }: Locale, level: WarningLevel): string {
  return t(`warnings.levels.${level}`);
}

/** "Harju County, Pärnu County", or "All counties" in place of fifteen names. */
export function warningAreas({ t }: Locale, areas: readonly Area[]): string {
  const counties = COUNTIES.filter((county) => areas.includes(county));
  const waters = WATERS.filter((water) => areas.includes(water));
  const land =
    counties.length === COUNTIES.length
      ? [t('warnings.allCounties')]
      : counties.map((county) => t('warnings.county', { name: t(`counties.${county}`) }));
  return [...land, ...waters.map((water) => t(`warnings.waters.${water}`))].join(', ');
}

/** "Harju, Pärnu, sea", or "5 counties" where the names would fill the line. */
export function warningScope({ t }: Locale, { counties, seaWarnings }: WarningScope): string {
  const land =
    counties.length > MOST_NAMED
      ? [t('warnings.counties', { count: counties.length })]
      : counties.map((county) => t(`counties.${county}`));
  return capitalised((seaWarnings ? [...land, t('warnings.sea')] : land).join(', '));
}

/** The text in the reader's language, or else the Estonian original, or else the English. */
export function warningText(
  { language: wanted }: Pick<Locale, 'language'>,
  { textEt, textEn, textRu }: Pick<Warning, 'textEt' | 'textEn' | 'textRu'>,
): ProviderText | undefined {
  const texts = { et: textEt, en: textEn, ru: textRu };
  const language = ([wanted, 'et', 'en'] as const).find((candidate) => texts[candidate]);
  return language && { text: texts[language]!, language };
}

/** Midnight ends the day before it, so that a warning for Monday does not name Tuesday. */
function endOf({ validTo }: WarningWindow): TallinnTime {
  const end = inTallinn(validTo);
  return end.clock === '00:00' ? { date: shiftDate(end.date, -1), clock: '24:00' } : end;
}

function dayKind(date: string, today?: string): 'today' | 'tomorrow' | 'dated' {
  if (date === today) return 'today';
  return shiftDate(date, -1) === today ? 'tomorrow' : 'dated';
}

function phrase(
  locale: Locale,
  form: 'at' | 'until',
  { date, clock }: TallinnTime,
  today?: string,
): string {
  return locale.t(`warnings.${form}.${dayKind(date, today)}`, {
    date: formatDate(locale, date),
    clock,
  });
}

function span(locale: Locale, window: WarningWindow, today?: string): string {
  const [start, end] = [inTallinn(window.validFrom), endOf(window)];
  const at = (time: TallinnTime): string => phrase(locale, 'at', time, today);
  return start.date === end.date
    ? at({ date: start.date, clock: `${start.clock}–${end.clock}` })
    : `${at(start)}\u00a0– ${at(end)}`;
}

/** For a screen: "Today 09:00–21:00", "Until tomorrow 06:00", "Sat 9 Jan, 03:00–12:00". */
export function warningWindow(locale: Locale, window: WarningWindow, now: number): string {
  const today = inTallinn(now).date;
  const end = endOf(window);
  const endOnly = isInForce(window, now) && inTallinn(window.validFrom).date !== end.date;
  return capitalised(endOnly ? phrase(locale, 'until', end, today) : span(locale, window, today));
}

/** For a widget or notification, true on any day: "Thu 7 Jan, 21:00 – Fri 8 Jan, 06:00". */
export function datedWarningWindow(locale: Locale, window: WarningWindow): string {
  return capitalised(span(locale, window));
}

/** For a screen: "Wind, until 21:00", or "Fog, tomorrow 03:00–12:00" before it begins. */
export function warningHeadline(locale: Locale, warning: Warning, now: number): string {
  const today = inTallinn(now).date;
  const time = isInForce(warning, now)
    ? phrase(locale, 'until', endOf(warning), today)
    : span(locale, warning, today);
  return `${warningType(locale, warning)}, ${time}`;
}
