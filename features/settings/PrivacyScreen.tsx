import { Fragment, type ReactNode } from 'react';

import { Page } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';

const TOPICS = ['location', 'requests', 'map', 'device'] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Page title={t('about.privacy.title')}>
      <Text size="value" style={{ marginTop: 12 }}>
        {t('about.privacy.promise')}
      </Text>
      {TOPICS.map((topic) => (
        <Fragment key={topic}>
          <SectionLabel>{t(`about.privacy.${topic}`)}</SectionLabel>
          <Text>{t(`about.privacy.${topic}Text`)}</Text>
        </Fragment>
      ))}
    </Page>
  );
}
