export const LANGUAGES = ['en', 'et', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  et: 'Eesti',
  ru: 'Русский',
};

export function findLanguage(code: string | null | undefined): Language | undefined {
  return LANGUAGES.find((language) => language === code?.trim().toLowerCase());
}
