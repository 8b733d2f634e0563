import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Display, useDisplaySize } from '@/components/Display';
import { Text } from '@/components/Text';
import { HAZARD_COLOURS, useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';
import { MISSING } from '@/i18n/numbers';
import { AIR_CLASSES, AIR_HAZARDS, type AirClass } from '@/weather/air';

const WORD_SIZE = 64;
const LETTER_EMS = 0.62;

/** The class in words, over the five steps. With no class, no step is marked. */
export function Quality({ grade }: { grade: AirClass | undefined }): ReactNode {
  const { t } = useLocale();
  const { colours, stacked, lineWidth } = useTheme();
  const words = grade ? t(`air.classes.${grade}`) : MISSING;
  // In large text, two words on one line would be smaller than the advice under them.
  const lines = stacked ? words.split(' ') : [words];
  const size = useDisplaySize(
    WORD_SIZE,
    LETTER_EMS * Math.max(...lines.map(({ length }) => length)),
  );
  const level = grade && AIR_HAZARDS[grade];
  const marked = { height: 8, backgroundColor: level ? HAZARD_COLOURS[level] : colours.ink };
  const end = { size: 'label', tone: 'muted', indent: lineWidth / 2 } as const;
  const spoken = grade
    ? t('air.graded', {
        grade: words,
        position: AIR_CLASSES.indexOf(grade) + 1,
        total: AIR_CLASSES.length,
      })
    : `${t('air.quality')}: ${t('common.noData')}`;

  return (
    <View accessible role="group" aria-label={spoken} style={styles.block}>
      <Text size="label" tone="muted" centred>
        {t('air.quality')}
      </Text>
      <View style={styles.words}>
        {lines.map((line) => (
          <Display key={line} size={size}>
            {line}
          </Display>
        ))}
      </View>
      <View style={styles.scale}>
        {AIR_CLASSES.map((step) => (
          <View
            key={step}
            style={[styles.step, { backgroundColor: colours.ink }, step === grade && marked]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.ends}>
        <Text {...end}>{t('air.classes.very_good')}</Text>
        <Text {...end} style={styles.right}>
          {t('air.classes.very_poor')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: 20, marginBottom: 24 },
  words: { minHeight: 106, alignItems: 'center', justifyContent: 'center', paddingVertical: 12 },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 4, height: 8 },
  step: { flex: 1, height: 1 },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: 8, marginTop: 6 },
  right: { textAlign: 'right' },
});
