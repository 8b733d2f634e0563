import type { Catalogue } from '../catalogue';

export const phenomena: Catalogue['phenomena'] = {
  Clear: { label: 'Ясно', sentence: 'Ясно.', local: 'ясно' },
  'Few clouds': { label: 'Малооблачно', sentence: 'Малооблачно.', local: 'малооблачно' },
  'Variable clouds': {
    label: 'Переменная облачность',
    sentence: 'Переменная облачность.',
    local: 'переменная облачность',
  },
  'Cloudy with clear spells': {
    label: 'Облачно с прояснениями',
    sentence: 'Облачно с прояснениями.',
    local: 'облачно с прояснениями',
  },
  Cloudy: { label: 'Облачно', sentence: 'Облачно.', local: 'облачно' },
  Overcast: { label: 'Пасмурно', sentence: 'Пасмурно.', local: 'пасмурно' },
  'Light shower': {
    label: 'Небольшой кратковременный дождь',
    sentence: 'Небольшой кратковременный дождь.',
    local: 'небольшой кратковременный дождь',
  },
  'Moderate shower': {
    label: 'Кратковременный дождь',
    sentence: 'Кратковременный дождь.',
    local: 'кратковременный дождь',
  },
  'Heavy shower': { label: 'Сильный ливень', sentence: 'Сильные ливни.', local: 'сильные ливни' },
  'Light rain': {
    label: 'Небольшой дождь',
    sentence: 'Небольшой дождь.',
    local: 'небольшой дождь',
  },
  'Moderate rain': {
    label: 'Умеренный дождь',
    sentence: 'Умеренный дождь.',
    local: 'умеренный дождь',
  },
  'Heavy rain': { label: 'Сильный дождь', sentence: 'Сильный дождь.', local: 'сильный дождь' },
  'Light sleet': {
    label: 'Небольшой мокрый снег',
    sentence: 'Небольшой мокрый снег.',
    local: 'небольшой мокрый снег',
  },
  'Moderate sleet': { label: 'Мокрый снег', sentence: 'Мокрый снег.', local: 'мокрый снег' },
  'Light snow shower': {
    label: 'Небольшой кратковременный снег',
    sentence: 'Небольшой кратковременный снег.',
    local: 'небольшой кратковременный снег',
  },
  'Moderate snow shower': {
    label: 'Кратковременный снег',
    sentence: 'Кратковременный снег.',
    local: 'кратковременный снег',
  },
  'Heavy snow shower': {
    label: 'Сильный ливневый снег',
    sentence: 'Сильный ливневый снег.',
    local: 'сильный ливневый снег',
  },
  'Light snowfall': {
    label: 'Небольшой снег',
    sentence: 'Небольшой снег.',
    local: 'небольшой снег',
  },
  'Moderate snowfall': {
    label: 'Умеренный снег',
    sentence: 'Умеренный снег.',
    local: 'умеренный снег',
  },
  'Heavy snowfall': {
    label: 'Сильный снегопад',
    sentence: 'Сильный снегопад.',
    local: 'сильный снегопад',
  },
  Snowstorm: { label: 'Метель', sentence: 'Ожидается метель.', local: 'метель' },
  'Blowing snow': { label: 'Метель', sentence: 'Ожидается метель.', local: 'метель' },
  'Drifting snow': { label: 'Позёмок', sentence: 'Ожидается позёмок.', local: 'позёмок' },
  'Risk of glaze': {
    label: 'Возможен гололёд',
    sentence: 'Возможен гололёд.',
    local: 'возможен гололёд',
  },
  Glaze: { label: 'Гололёд', sentence: 'Ожидается гололёд.', local: 'гололёд' },
  Hail: { label: 'Град', sentence: 'Ожидается град.', local: 'град' },
  Mist: { label: 'Дымка', sentence: 'Ожидается дымка.', local: 'дымка' },
  Fog: { label: 'Туман', sentence: 'Ожидается туман.', local: 'туман' },
  Thunder: { label: 'Гроза', sentence: 'Ожидается гроза.', local: 'гроза' },
  Thunderstorm: { label: 'Дождь с грозой', sentence: 'Дождь с грозой.', local: 'дождь с грозой' },
};
