import type { ReactNode } from 'react';

import { Choice } from '@/components/Choice';
import { goBack } from '@/components/navigation';
import { Page } from '@/components/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useSetting } from '@/hooks/useSetting';
import { changeSettings } from '@/storage/settings';

import { type ChoiceKey, CHOICES } from './choices';

export function SettingChoice<Key extends ChoiceKey>({
  setting,
  onChosen,
}: {
  setting: Key;
  onChosen?: () => void;
}): ReactNode {
  const { t } = useLocale();
  const { options, nameOf } = CHOICES[setting];
  return (
    <Choice
      label={t(`settings.${setting as ChoiceKey}`)}
      options={options}
      selected={useSetting(setting)}
      nameOf={(option) => nameOf(t, option)}
      onSelect={(option) => {
        changeSettings({ [setting]: option });
        onChosen?.();
      }}
    />
  );
}

export function ChoiceScreen({ setting }: { setting: ChoiceKey }): ReactNode {
  const { t } = useLocale();
  return (
    <Page title={t(`settings.${setting}`)}>
      <SettingChoice setting={setting} onChosen={goBack} />
    </Page>
  );
}
