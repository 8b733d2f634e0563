import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { TextButton } from '@/components/buttons';
import { Page } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { useLocale } from '@/hooks/useLocale';
import { MISSING } from '@/i18n/numbers';

const LINKS = {
  'ilmateenistus.ee': 'https://www.ilmateenistus.ee/',
  'met.no': 'https://www.met.no/en',
  'tarktee.ee': 'https://tarktee.ee/',
  'ohuseire.ee': 'https://ohuseire.ee/',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
  'SIL OFL 1.1': 'https://openfontlicense.org/',
  'Apache 2.0': 'https://www.apache.org/licenses/LICENSE-2.0',
};

const CREDITS = [
  { name: 'weather', links: ['ilmateenistus.ee'] },
  { name: 'hourly', links: ['met.no', 'CC BY 4.0'] },
  { name: 'norms', links: [] },
  { name: 'roads', links: ['tarktee.ee'] },
  { name: 'air', links: ['ohuseire.ee'] },
  { name: 'borders', links: [] },
  { name: 'design', links: ['SIL OFL 1.1', 'Apache 2.0'] },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Page title={t('about.title')}>
      <Wordmark />
      <Text size="label" tone="muted">
        {t('about.version', { version: Constants.expoConfig?.version ?? MISSING })}
      </Text>
      <Text style={{ marginVertical: 20 }}>{t('about.notice')}</Text>
      <TextButton
        role="link"
        label={t('about.privacy.title')}
        size="value"
        after="forward"
        onPress={() => router.push('/settings/privacy')}
      />
      {CREDITS.map(({ name, links }) => (
        <Fragment key={name}>
          <SectionLabel>{t(`about.${name}`)}</SectionLabel>
          <Text>{t(`about.${name}Text`)}</Text>
          {links.map((link) => (
            <TextButton
              key={link}
              role="link"
              label={link}
              after="external"
              onPress={() => void Linking.openURL(LINKS[link])}
            />
          ))}
        </Fragment>
      ))}
    </Page>
  );
}
