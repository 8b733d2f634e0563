import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Remedy } from '@/components/Remedy';
import { useLocale } from '@/hooks/useLocale';
import { WARNINGS_URL } from '@/sources/agency/warnings';

/** Another try would bring the same reply, so the remedy is the agency's own page. */
export function Unread(): ReactNode {
  const { t } = useLocale();
  return (
    <Remedy
      message={t('warnings.unread')}
      action={t('warnings.openSite')}
      icon="external"
      onPress={() => void Linking.openURL(WARNINGS_URL)}
    />
  );
}
