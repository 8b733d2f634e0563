import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n, type Locale } from '@/i18n';

import { useSetting } from './useSetting';

const LocaleContext = createContext<Locale | undefined>(undefined);

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const language = useSetting('language');
  const windUnit = useSetting('windUnit');
  const pressureUnit = useSetting('pressureUnit');
  const { t } = useTranslation('translation', { i18n, lng: language });
  const locale = useMemo(
    () => ({ t, language, windUnit, pressureUnit }),
    [t, language, windUnit, pressureUnit],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return use(LocaleContext)!;
}
