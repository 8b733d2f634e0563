import type { Locale } from '@/i18n';
import {
  datedWarningWindow,
  warningAreas,
  warningLevel,
  warningText,
  warningType,
} from '@/i18n/warningWords';
import type { NotificationRecord } from '@/storage/notificationLog';
import { isOld } from '@/weather/freshness';
import {
  isInForce,
  type Warning,
  WARNING_LEVELS,
  type WarningScope,
  warningsFor,
} from '@/weather/warning';

import type { Alert, Rule, Situation } from './rule';
import { lines } from './wording';

export function watchesAnyArea({ counties, seaWarnings }: WarningScope): boolean {
  return seaWarnings || counties.length > 0;
}

/** Only a recent, good check says what holds now: since an older one, a warning may have gone. */
export function warningsAreChecked({ warnings, now }: Situation): boolean {
  return warnings !== undefined && !warnings.failedSince && !isOld(warnings.checkedAt, now);
}

/** For each id, its first stretch in the list with all the id's areas at that level. */
export function headsOf(sorted: Warning[]): (Warning & { areas: Warning['area'][] })[] {
  return [...new Set(sorted.map(({ id }) => id))].map((id) => {
    const stretches = sorted.filter((row) => row.id === id);
    const head = stretches[0]!;
    const areas = stretches.filter(({ level }) => level === head.level).map(({ area }) => area);
    return { ...head, areas: [...new Set(areas)] };
  });
}

const raisedKey = (id: string, level: number): string => `${id}@${level}`;

/** Zero if the id has not been sent. A record without a level hides no rise. */
function levelSent(id: string, sent: NotificationRecord[]): number {
  const find = (key: string): NotificationRecord | undefined =>
    sent.find((record) => record.kind === 'warning' && record.key === key);
  const first = find(id);
  const raised = WARNING_LEVELS.filter((level) => find(raisedKey(id, level)));
  return Math.max(first ? (first.level ?? 1) : 0, ...raised);
}

function agencyText(locale: Locale, row: Warning): string | undefined {
  const words = warningText(locale, row);
  if (!words || words.language === locale.language) return words?.text;
  return `${locale.t(`warnings.inLanguage.${words.language}`)}: ${words.text}`;
}

function due(situation: Situation): Alert[] {
  const { warnings, settings, locale, sent, now } = situation;
  if (!warnings || !warningsAreChecked(situation)) return [];
  // An advance notice must not use up its id, which the agency may move to other weather.
  const issued = warningsFor(warnings.rows, settings, now).filter(
    (row) => !row.advance || isInForce(row, now),
  );

  return headsOf(issued).flatMap((head) => {
    const { id, level } = head;
    const known = levelSent(id, sent);
    if (level <= known) return [];
    const names = { type: warningType(locale, head), areas: warningAreas(locale, head.areas) };
    return {
      kind: 'warning',
      key: known ? raisedKey(id, level) : id,
      level,
      title: locale.t(`alerts.warning.${known ? 'raised' : 'new'}`, names),
      body: lines(
        warningLevel(locale, level),
        datedWarningWindow(locale, head),
        agencyText(locale, head),
      ),
    };
  });
}

export const warning: Rule = {
  needs: (settings) => (watchesAnyArea(settings) ? ['warnings'] : []),
  due,
};
