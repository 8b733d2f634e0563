import type { Catalogue } from '../catalogue';

export const forecastText: Catalogue['forecastText'] = {
  temperature: 'Температура {{range}}.',
  upTo: 'до {{value}}',
  atLeast: 'не ниже {{value}}',
  directions: {
    N: 'северный',
    NE: 'северо-восточный',
    E: 'восточный',
    SE: 'юго-восточный',
    S: 'южный',
    SW: 'юго-западный',
    W: 'западный',
    NW: 'северо-западный',
  },
  wind: {
    one: 'ветер {{a}}',
    two: 'ветер {{a}} и {{b}}',
    three: 'ветер {{a}}, {{b}} и {{c}}',
    variable: 'ветер переменных направлений',
  },
  inland: {
    directionAndSpeed: 'Вдали от моря {{wind}}, {{speed}}',
    direction: 'Вдали от моря {{wind}}',
    speed: 'Вдали от моря скорость ветра {{speed}}',
    withGusts: '{{steady}}, порывы до {{gust}}.',
    gustsAlone: 'Вдали от моря порывы ветра до {{gust}}.',
  },
  places: {
    Harku: 'Харку',
    Jõhvi: 'Йыхви',
    Tartu: 'Тарту',
    Pärnu: 'Пярну',
    Kuressaare: 'Курессааре',
    Türi: 'Тюри',
  },
  list: '{{others}} и {{last}}',
  localSky: 'В {{places}} {{weather}}.',
  colder: 'В {{places}} холоднее, {{range}}.',
  warmer: 'В {{places}} теплее, {{range}}.',
  skyAnd: {
    colder: 'В {{places}} {{weather}}, там будет холоднее, {{range}}.',
    warmer: 'В {{places}} {{weather}}, там будет теплее, {{range}}.',
  },
  nothing: 'На это время агентство не дало прогноза.',
};
