import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/Figure';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';
import { useMinute } from '@/hooks/useMinute';
import { BASES, compare, type Difference } from '@/weather/comparisons';
import { isOld } from '@/weather/freshness';
import type { Observation } from '@/weather/observation';
import type { Station } from '@/weather/stations';

import { writeComparison } from './comparisonWords';
import { usePast } from './usePast';

/** Never shown: it gives an awaited sentence its length. */
const ANY_DIFFERENCE: Difference = { verdict: 'colder', degrees: 0 };
/** A browser would still find and copy text that is only transparent. */
const UNSEEN = { opacity: 0, visibility: 'hidden' };

/** Splitting on it leaves "1991–2020" at the odd place. */
const YEARS = /(\d+–\d+)/;

function Sentence({ sentence }: { sentence: string }): ReactNode {
  return (
    <Text testID="comparison">
      {sentence.split(YEARS).map((part, at) => (at % 2 ? <Figure key={at} text={part} /> : part))}
    </Text>
  );
}

/** Keeps the room of a sentence that is on its way, so that nothing moves when it comes. */
function Awaited({ sentence, note }: { sentence: string; note: string | false }): ReactNode {
  return (
    <View aria-hidden>
      <Text style={UNSEEN}>{sentence}</Text>
      <Text tone="muted" style={StyleSheet.absoluteFill}>
        {note}
      </Text>
    </View>
  );
}

interface Props {
  station: Station;
  observation: Observation;
}

export function Comparisons({ station, observation }: Props): ReactNode {
  const locale = useLocale();
  const { stacked } = useTheme();
  const old = isOld(observation.measuredAt, useMinute());
  const past = usePast(observation);

  const archiveAwaited = station.hasArchive && !past.archiveAsked;
  const lines = BASES.map((basis) => ({
    basis,
    difference: compare(observation, basis, past),
  })).filter(({ basis, difference }) => difference || (archiveAwaited && basis !== 'norm'));
  const firstAwaited = lines.find(({ difference }) => !difference)?.basis;
  if (lines.length === 0) return null;

  return (
    <View style={{ marginTop: 24, gap: stacked ? 20 : 8 }}>
      {lines.map(({ basis, difference }) => {
        const sentence = writeComparison(locale, basis, difference ?? ANY_DIFFERENCE, old);
        const note = basis === firstAwaited && locale.t('common.loading');
        return difference ? (
          <Sentence key={basis} sentence={sentence} />
        ) : (
          <Awaited key={basis} sentence={sentence} note={note} />
        );
      })}
    </View>
  );
}
