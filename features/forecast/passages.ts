import type { Locale } from '@/i18n';
import { weekdayOf } from '@/i18n/dates';
import { type Language, LANGUAGES } from '@/i18n/languages';
import type { Wording } from '@/weather/forecast';

export interface Passage {
  label: string;
  language: Language;
  paragraphs: string[];
}

/** Words that no forecast in the language is long without. */
const TELLS: Record<Language, RegExp> = {
  en: /\b(?:wind|air|cloudy|dry|and|the|in|to|of|from)\b/gi,
  et: /tuul|\b(?:ilm|puhub|sajab|kuni|ja|kohati|kohta)\b/gi,
  ru: /[а-я]{3,}/gi,
};

/** The feed does not say which language a text is in, and it need not be the one asked for. */
function languageOf(text: string, asked: Language): Language {
  const score = (language: Language): number => text.match(TELLS[language])?.length ?? 0;
  return LANGUAGES.reduce((best, other) => (score(other) > score(best) ? other : best), asked);
}

/** A date's texts in reading order. One that is not in the reader's language says so. */
export function passagesOf(locale: Locale, wording: Wording, asked: Language): Passage[] {
  const { t } = locale;
  const { nightWording: night, dayWording: day } = wording;
  const sea = [...new Set([night?.sea, day?.sea])].filter(Boolean).join('\n');
  const texts: [string, string | undefined][] = [
    [t(`forecast.night.${weekdayOf(wording.date)}`), night?.land],
    [t('forecast.day'), day?.land],
    [t('forecast.wording.peipsi.night'), night?.peipsi],
    [t('forecast.wording.peipsi.day'), day?.peipsi],
    [t('forecast.wording.sea'), sea],
  ];

  return texts.flatMap(([label, text]) => {
    if (!text) return [];
    const language = languageOf(text, asked);
    return {
      label: language === locale.language ? label : t(`forecast.wording.in.${language}`, { label }),
      language,
      paragraphs: text.split('\n'),
    };
  });
}
