import type { Locale } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { type AlertNote, OUTCOMES, type SourceNote, type WorkNote } from '@/storage/workLog';
import { inTallinn } from '@/weather/time';

/** "14:32", with its date unless that is today. */
export function logTime(locale: Locale, instant: string, now: number): string {
  const { date, clock } = inTallinn(instant);
  return date === inTallinn(now).date ? clock : `${formatDate(locale, date)}, ${clock}`;
}

function sourceLines({ t }: Locale, sources: SourceNote[]): string[] {
  const names = (notes: SourceNote[]): string =>
    notes.map(({ source }) => t(`workLog.sources.${source}`)).join(', ');
  const causeOf = ({ failure, status = 0 }: SourceNote): string =>
    failure ? t(`workLog.causes.${failure}`, { status }) : '';

  // Sorted, so that what has no cause of failure comes first.
  return [...new Set(sources.map(causeOf))].sort().map((cause) => {
    const list = names(sources.filter((note) => causeOf(note) === cause));
    return cause ? t('workLog.notUpdated', { list, cause }) : t('workLog.updated', { list });
  });
}

function alertLines(locale: Locale, alerts: AlertNote[], now: number): string[] {
  const { t } = locale;
  const nameOf = ({ kind, bookedFor }: AlertNote): string =>
    t(`workLog.alerts.${kind}`) + (bookedFor ? ` (${logTime(locale, bookedFor, now)})` : '');

  return OUTCOMES.flatMap((outcome) => {
    const names = alerts.filter((note) => note.outcome === outcome).map(nameOf);
    const counted = [...new Set(names)].map((name) => {
      const times = names.filter((other) => other === name).length;
      return times > 1 ? `${name}\u00a0×${times}` : name;
    });
    return names.length > 0 ? t(`workLog.outcomes.${outcome}`, { list: counted.join(', ') }) : [];
  });
}

/** What a run did, a sentence a line. */
export function noteLines(locale: Locale, note: WorkNote, now: number): string[] {
  const { t } = locale;
  const { sources, alerts, unknownRoadWord: word, fault } = note;
  const sentences = [
    ...sourceLines(locale, sources),
    ...alertLines(locale, alerts, now),
    ...(word ? [t('workLog.unknownRoadWord', { word })] : []),
    ...(fault ? [t(`workLog.faults.${fault}`)] : []),
  ];
  return sentences.length > 0 ? sentences : [t('workLog.nothingNeeded')];
}
