import type { ReactNode } from 'react';

import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useLocale } from '@/hooks/useLocale';
import { useSetting } from '@/hooks/useSetting';
import { sortByName } from '@/i18n/names';
import { changeSettings } from '@/storage/settings';
import { COUNTIES } from '@/weather/counties';

export function CountyToggles(): ReactNode {
  const { t, language } = useLocale();
  const chosen = useSetting('counties');
  return (
    <>
      <Text size="label" tone="muted" style={{ marginBottom: 8 }}>
        {t('settings.countiesHint')}
      </Text>
      {sortByName(language, COUNTIES, (county) => t(`counties.${county}`)).map((county) => (
        <Toggle
          key={county}
          label={t(`counties.${county}`)}
          on={chosen.includes(county)}
          onChange={(on) =>
            changeSettings({
              counties: on ? [...chosen, county] : chosen.filter((other) => other !== county),
            })
          }
        />
      ))}
    </>
  );
}

export function CountiesScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Page title={t('settings.counties')}>
      <CountyToggles />
    </Page>
  );
}
