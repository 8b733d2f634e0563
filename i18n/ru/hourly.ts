import type { Translation } from '../catalogue';
import type { hourly as english } from '../en/hourly';

export const hourly: Translation<typeof english> = {
  title: '{{name}}, {{period}}',
  period: 'ближайшие 24\u00a0часа',
  earlier: 'Предыдущие часы',
  later: 'Следующие часы',
  windRow: 'Ветер, {{unit}}',
  precipitationRow: 'Осадки, {{unit}}',
  credit: 'По данным {{provider}}',
  updated: 'Обновлено: {{time}}',
  failed: 'Не удалось загрузить почасовой прогноз {{provider}}.',
  passed: 'Последний почасовой прогноз {{provider}} устарел.',
  stale: 'Не удалось обновить почасовой прогноз.',
  paused: 'Повторить можно после {{time}}.',
  deprecated: '{{provider}} меняет этот сервис. Проверьте, нет ли обновления Selge.',
  spoken: {
    wind: 'ветер {{speed}}',
    precipitation: 'осадки {{amount}}',
    dry: 'без осадков',
    rising:
      'График температуры: минимум {{low}} ({{lowAt}}), затем максимум {{high}} ({{highAt}}).',
    falling:
      'График температуры: максимум {{high}} ({{highAt}}), затем минимум {{low}} ({{lowAt}}).',
    flat: 'График температуры: всё время около {{value}}.',
  },
  // Every kind of precipitation is masculine.
  light: 'небольшой {{weather}}',
  heavy: 'сильный {{weather}}',
  symbols: {
    clearsky: 'ясно',
    fair: 'малооблачно',
    partlycloudy: 'переменная облачность',
    cloudy: 'облачно',
    fog: 'туман',
    rain: 'дождь',
    sleet: 'мокрый снег',
    snow: 'снег',
    rainshowers: 'кратковременный дождь',
    sleetshowers: 'кратковременный мокрый снег',
    snowshowers: 'кратковременный снег',
    rainandthunder: 'дождь с грозой',
    sleetandthunder: 'мокрый снег с грозой',
    snowandthunder: 'снег с грозой',
    rainshowersandthunder: 'кратковременный дождь с грозой',
    sleetshowersandthunder: 'кратковременный мокрый снег с грозой',
    snowshowersandthunder: 'кратковременный снег с грозой',
  },
};
