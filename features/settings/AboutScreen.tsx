import Constants from 'expo-constants';
import { Fragment, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { TextButton } from '@/components/buttons';
import { Page } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { useLocale } from '@/hooks/useLocale';
import { MISSING } from '@/i18n/numbers';

const SECTIONS = [
  { name: 'privacy' },
  { name: 'weather', site: 'www.ilmateenistus.ee' },
  { name: 'roads', site: 'tarktee.ee' },
  { name: 'air', site: 'ohuseire.ee' },
  { name: 'borders' },
  { name: 'design' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Page title={t('about.title')}>
      <Wordmark />
      <Text size="label" tone="muted">
        {t('about.version', { version: Constants.expoConfig?.version ?? MISSING })}
      </Text>
      <Text style={{ marginTop: 20 }}>{t('about.notice')}</Text>
      {SECTIONS.map((section) => (
        <Fragment key={section.name}>
          <SectionLabel>{t(`about.${section.name}`)}</SectionLabel>
          <Text>{t(`about.${section.name}Text`)}</Text>
          {'site' in section && (
            <TextButton
              role="link"
              label={section.site.replace('www.', '')}
              after="external"
              onPress={() => void Linking.openURL(`https://${section.site}/`)}
            />
          )}
        </Fragment>
      ))}
    </Page>
  );
}
