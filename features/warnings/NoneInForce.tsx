import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedFailure } from '@/components/feedStates';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';

import type { WarningsFeed } from './useWarnings';

interface Props {
  feed: WarningsFeed;
  hasHome: boolean;
  /** No warning is upcoming either. */
  alone: boolean;
}

/** In place of the active warnings. It is an all-clear only when that is known. */
export function NoneInForce({ feed, hasHome, alone }: Props): ReactNode {
  const { t } = useLocale();
  const { knowledge } = feed;
  if (knowledge === 'certain' && !hasHome) return null;

  return (
    <View style={[styles.block, alone && styles.middle]}>
      {knowledge === 'unknown' ? (
        <FeedFailure feed={feed} message={t('warnings.unchecked')} />
      ) : (
        <View style={styles.sentence}>
          {knowledge === 'certain' && alone && <Icon name="check" size={48} />}
          <Text centred>{t(knowledge === 'certain' ? 'warnings.none' : 'common.loading')}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { justifyContent: 'center' },
  middle: { flexGrow: 1 },
  sentence: { alignItems: 'center', gap: 8, paddingTop: 24, paddingBottom: 4 },
});
