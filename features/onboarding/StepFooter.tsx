import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/buttons';
import { Dots } from '@/components/Dots';
import { useTheme } from '@/components/theme';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  index: number;
  count: number;
  /** Whether the step has what it needs. */
  ready: boolean;
  onContinue: () => void;
}

export function StepFooter({ index, count, ready, onContinue }: Props): ReactNode {
  const { t } = useLocale();
  const { gutter } = useTheme();
  return (
    <View style={[styles.row, { paddingHorizontal: gutter }]}>
      <View
        accessible
        role="group"
        aria-label={t('onboarding.step', { position: index + 1, total: count })}
      >
        <Dots count={count} index={index} />
      </View>
      <TextButton
        label={t('onboarding.continue')}
        size="value"
        after="forward"
        tone={ready ? 'ink' : 'muted'}
        disabled={!ready}
        onPress={onContinue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 12,
  },
});
