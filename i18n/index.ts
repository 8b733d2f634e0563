// Hermes has no Intl.PluralRules, and without it i18next picks the wrong Russian forms.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { PressureUnit, WindUnit } from '@/weather/units';

import { en } from './en';
import { et } from './et';
import type { Language } from './languages';
import { ru } from './ru';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  // Getters, so that a start evaluates no catalogue that it does not show.
  resources: {
    en: { translation: en },
    get et() {
      return { translation: et };
    },
    get ru() {
      return { translation: ru };
    },
  },
  initAsync: false,
  // The results are drawn as text and never read as markup.
  interpolation: { escapeValue: false },
});

export interface ReaderChoices {
  language: Language;
  windUnit: WindUnit;
  pressureUnit: PressureUnit;
}

/** All that is needed to word a value for one reader. */
export interface Locale extends ReaderChoices {
  t: TFunction;
}

export function localeFor({ language, windUnit, pressureUnit }: ReaderChoices): Locale {
  return { language, windUnit, pressureUnit, t: i18n.getFixedT(language) };
}
