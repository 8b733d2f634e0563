import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { Display, useDisplaySize } from './Display';
import { Text } from './Text';
import { HERO_SIZE } from './theme';

export function Wordmark(): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Display role="heading" size={useDisplaySize(HERO_SIZE, 2.8)}>
        Selge
      </Display>
      <Text>{t('common.tagline')}</Text>
    </>
  );
}
