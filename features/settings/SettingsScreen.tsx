import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TextButton } from '@/components/buttons';
import { Page } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useLocale } from '@/hooks/useLocale';
import { useSetting } from '@/hooks/useSetting';
import { changeSettings } from '@/storage/settings';

import { CHOICE_KEYS, type ChoiceKey, CHOICES } from './choices';
import { NotificationToggles } from './NotificationToggles';

function Row({ label, value, path }: { label: string; value: string; path: string }): ReactNode {
  return (
    <Tap
      label={`${label}: ${value}`}
      onPress={() => router.navigate(path)}
      style={{ paddingVertical: 8 }}
    >
      <Text size="label" tone="muted">
        {label}
      </Text>
      <Text size="value">{value}</Text>
    </Tap>
  );
}

function ChoiceRow<Key extends ChoiceKey>({ setting }: { setting: Key }): ReactNode {
  const { t } = useLocale();
  const { path, nameOf } = CHOICES[setting];
  return (
    <Row
      label={t(`settings.${setting as ChoiceKey}`)}
      value={nameOf(t, useSetting(setting))}
      path={path}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const counties = useSetting('counties').map((county) => t(`counties.${county}`));
  const seaWarnings = useSetting('seaWarnings');

  return (
    <Page title={t('settings.title')}>
      {CHOICE_KEYS.map((setting) => (
        <ChoiceRow key={setting} setting={setting} />
      ))}
      <Row
        label={t('settings.counties')}
        value={counties.join(', ') || t('settings.noCounties')}
        path="/settings/counties"
      />
      <Toggle
        label={t('settings.seaWarnings')}
        on={seaWarnings}
        onChange={(on) => changeSettings({ seaWarnings: on })}
      />
      <SectionLabel>{t('notifications.title')}</SectionLabel>
      <NotificationToggles />
      <TextButton
        label={t('workLog.title')}
        size="value"
        after="forward"
        onPress={() => router.navigate('/settings/work-log')}
        style={{ marginTop: 20 }}
      />
      <TextButton
        label={t('about.title')}
        size="value"
        after="forward"
        onPress={() => router.navigate('/settings/about')}
      />
    </Page>
  );
}
