import { et } from '@/i18n/et';
import type { Language } from '@/i18n/languages';
import { ru } from '@/i18n/ru';
import type { Period } from '@/weather/forecast';
import { findPhenomenon } from '@/weather/phenomena';
import { round } from '@/weather/units';
import { compassPoint } from '@/weather/wind';

import type { SampleWeather } from './climate';

export const DIRECTIONS = {
  N: 'North',
  NE: 'Northeast',
  E: 'East',
  SE: 'Southeast',
  S: 'South',
  SW: 'Southwest',
  W: 'West',
  NW: 'Northwest',
};

interface Situation {
  period: Period;
  phenomenon: string;
  minC: number;
  maxC: number;
  inland: SampleWeather;
  coast: SampleWeather;
  /** Inland, at the end of the night or day. */
  later: SampleWeather;
}

type Sentence = Record<Language, string> | false;

function sky({ phenomenon, inland }: Situation): Sentence {
  const code = findPhenomenon(phenomenon);
  if (!code) return false;
  const [inEstonian, inRussian] = [et.phenomena[code], ru.phenomena[code]];
  if (!/^(Light|Moderate|Heavy)/.test(code)) {
    const dry = /cl(ear|oud)/i.test(code);
    return {
      en: `${code}.${dry ? ' Mainly dry.' : ''}`,
      et: `${inEstonian.sentence}${dry ? ' Olulise sajuta.' : ''}`,
      ru: `${inRussian.sentence}${dry ? ' Без существенных осадков.' : ''}`,
    };
  }
  const wide = inland.cloud > 0.75;
  return {
    en: `Cloudy with clear spells. ${wide ? 'In many places' : 'Locally'} ${code.toLowerCase()}.`,
    et: `Pilves selgimistega ilm. ${wide ? 'Mitmel pool' : 'Kohati'} ${inEstonian.local}.`,
    ru: `Облачно с прояснениями. ${wide ? 'Во многих районах' : 'Местами'} ${inRussian.local}.`,
  };
}

function wind({ windDeg, windMs }: SampleWeather, coast?: SampleWeather): Record<Language, string> {
  const [from, to] = [compassPoint(windDeg - 22.5), compassPoint(windDeg + 22.5)];
  const [inEstonian, inRussian] = [et.forecastText.directions, ru.forecastText.directions];
  const speed = `${round(windMs * 0.7)}-${round(windMs * 1.6)}`;
  const gust = round(Math.max(windMs, coast?.windMs ?? 0) * 2.3);
  return {
    en: `${DIRECTIONS[from]}, ${DIRECTIONS[to].toLowerCase()} wind ${speed}, ${coast ? 'on coast ' : ''}in gusts up to ${gust} m/s.`,
    et: `Puhub ${inEstonian[from]}- ja ${inEstonian[to]}tuul ${speed}, ${coast ? 'rannikul ' : ''}puhanguti kuni ${gust} m/s.`,
    ru: `Ветер ${inRussian[from]}, ${inRussian[to]} ${speed}, ${coast ? 'на побережье ' : ''}порывами до ${gust} м/с.`,
  };
}

function trend({ period, inland, later }: Situation): Sentence {
  const rising = later.windMs > inland.windMs;
  const night = period === 'night';
  return (
    Math.abs(later.windMs - inland.windMs) > 0.7 && {
      en: `${night ? 'By morning' : 'In the evening'} wind is ${rising ? 'increasing' : 'decreasing'}.`,
      et: `${night ? 'Hommikuks' : 'Õhtul'} tuul ${rising ? 'tugevneb' : 'nõrgeneb'}.`,
      ru: `${night ? 'К утру' : 'Вечером'} ветер ${rising ? 'усилится' : 'ослабеет'}.`,
    }
  );
}

/** At night the sea keeps the coast at the top of the range. */
function temperature({ period, minC, maxC }: Situation): Sentence {
  const signed = (tempC: number): string => (minC <= 0 && tempC > 0 ? `+${tempC}` : `${tempC}`);
  const split = period === 'night' && maxC - minC > 4;
  const range = `${minC}..${signed(split ? maxC - 2 : maxC)}`;
  const coast = (words: string): string => (split ? `, ${words} ${signed(maxC)}` : '');
  return {
    en: `Air temperature ${range}${coast('on coast up to')}°C.`,
    et: `Õhutemperatuur on ${range}${coast('rannikul kuni')}°C.`,
    ru: `Температура воздуха ${range}${coast('на побережье до')}°C.`,
  };
}

function hazard({ period, minC, inland }: Situation): Sentence {
  if (inland.wet && minC <= 0) {
    return { en: 'Risk of slippery roads!', et: 'Libeduseoht!', ru: 'Возможна гололедица!' };
  }
  return (
    period === 'night' &&
    inland.cloud < 0.3 && {
      en: 'After midnight locally fog.',
      et: 'Pärast südaööd tekib kohati udu.',
      ru: 'После полуночи местами туман.',
    }
  );
}

function water({ windMs, wet }: SampleWeather, metresPerMs: number): Sentence {
  const height = `${round(windMs * metresPerMs, 1)}`;
  return {
    en: `Wave height up to ${height} m. Visibility ${wet ? 'moderate or poor' : 'good'}.`,
    et: `Laine kõrgus on kuni ${height.replace('.', ',')} m. Nähtavus on ${wet ? 'mõõdukas või halb' : 'hea'}.`,
    ru: `Высота волны до ${height.replace('.', ',')} м. Видимость ${wet ? 'умеренная или плохая' : 'хорошая'}.`,
  };
}

/** The sample weather as a forecaster would put it. */
export function sampleProse(
  language: Language,
  situation: Situation,
): Record<'land' | 'sea' | 'peipsi', string> {
  const { inland, coast } = situation;
  const open = { ...coast, windMs: coast.windMs * 1.2 };
  const say = (...sentences: Sentence[]): string =>
    sentences.flatMap((sentence) => (sentence ? sentence[language] : [])).join(' ');

  const baltic = { en: 'Northern Baltic.', et: 'Läänemere põhjaosa.', ru: 'Северная Балтика.' };
  const gulf = { en: 'Gulf of Finland.', et: 'Soome laht.', ru: 'Финский залив.' };
  return {
    land: say(
      sky(situation),
      wind(inland, coast),
      trend(situation),
      temperature(situation),
      hazard(situation),
    ),
    sea: `${say(baltic, wind(open), water(open, 0.25))}\n\n${say(gulf, wind(coast), water(coast, 0.2))}`,
    peipsi: say(wind(inland), water(inland, 0.12)),
  };
}
