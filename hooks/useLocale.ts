import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n, type Locale } from '@/i18n';

import { useSetting } from './useSetting';

export function useLocale(): Locale {
  const language = useSetting('language');
  const windUnit = useSetting('windUnit');
  const pressureUnit = useSetting('pressureUnit');
  const { t } = useTranslation('translation', { i18n, lng: language });
  return useMemo(
    () => ({ t, language, windUnit, pressureUnit }),
    [t, language, windUnit, pressureUnit],
  );
}
