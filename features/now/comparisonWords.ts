import type { Locale } from '@/i18n';
import { formatTenths } from '@/i18n/numbers';
import type { Basis, Difference } from '@/weather/comparisons';

/** "Yesterday at this time" is untrue of an old reading, so its lines count from the reading. */
const FROM_THE_READING = { yesterday: 'dayEarlier', yearAgo: 'yearEarlier', norm: 'norm' } as const;

export function writeComparison(
  locale: Locale,
  basis: Basis,
  { verdict, degrees }: Difference,
  old: boolean,
): string {
  return locale.t(`comparisons.${old ? FROM_THE_READING[basis] : basis}.${verdict}`, {
    degrees: formatTenths(locale, degrees),
  });
}
