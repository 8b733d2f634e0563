import type { TFunction } from 'i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { type Settings, THEMES } from '@/storage/settings';
import { PRESSURE_UNITS, WIND_UNITS } from '@/weather/units';

/** The settings that are one of a few options, in the order of the Settings screen. */
export const CHOICE_KEYS = ['language', 'theme', 'windUnit', 'pressureUnit'] as const;

export type ChoiceKey = (typeof CHOICE_KEYS)[number];

interface ChoiceSetting<Option> {
  path: `/settings/${string}`;
  options: readonly Option[];
  nameOf: (t: TFunction, option: Option) => string;
}

export const CHOICES: { [Key in ChoiceKey]: ChoiceSetting<Settings[Key]> } = {
  language: {
    path: '/settings/language',
    options: LANGUAGES,
    nameOf: (_, language) => LANGUAGE_NAMES[language],
  },
  theme: {
    path: '/settings/theme',
    options: THEMES,
    nameOf: (t, theme) => t(`settings.themes.${theme}`),
  },
  windUnit: {
    path: '/settings/wind',
    options: WIND_UNITS,
    nameOf: (t, unit) => t(`units.${unit}`),
  },
  pressureUnit: {
    path: '/settings/pressure',
    options: PRESSURE_UNITS,
    nameOf: (t, unit) => t(`units.${unit}`),
  },
};
