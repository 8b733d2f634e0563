import type { Locale } from '@/i18n';
import { MISSING } from '@/i18n/numbers';

/** One phrase for a screen reader, which would pass over a dash in silence. */
export function aloud({ t }: Locale, ...phrases: (string | undefined)[]): string {
  return phrases.filter(Boolean).join(', ').replaceAll(MISSING, t('common.noData'));
}
