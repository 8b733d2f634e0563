import type { Catalogue } from '../catalogue';

export const forecastText: Catalogue['forecastText'] = {
  temperature: 'Õhutemperatuur on {{range}}.',
  upTo: 'kuni {{value}}',
  atLeast: 'vähemalt {{value}}',
  directions: {
    N: 'põhja',
    NE: 'kirde',
    E: 'ida',
    SE: 'kagu',
    S: 'lõuna',
    SW: 'edela',
    W: 'lääne',
    NW: 'loode',
  },
  wind: {
    one: '{{a}}tuul',
    two: '{{a}}- ja {{b}}tuul',
    three: '{{a}}-, {{b}}- ja {{c}}tuul',
    variable: 'muutliku suunaga tuul',
  },
  inland: {
    directionAndSpeed: 'Sisemaal puhub {{wind}} {{speed}}',
    direction: 'Sisemaal puhub {{wind}}',
    speed: 'Sisemaal on tuule kiirus {{speed}}',
    withGusts: '{{steady}}, puhanguti kuni {{gust}}.',
    gustsAlone: 'Sisemaal on tuulepuhanguid kuni {{gust}}.',
  },
  places: {
    Harku: 'Harkus',
    Jõhvi: 'Jõhvis',
    Tartu: 'Tartus',
    Pärnu: 'Pärnus',
    Kuressaare: 'Kuressaares',
    Türi: 'Türil',
  },
  list: '{{others}} ja {{last}}',
  localSky: '{{places}} {{weather}}.',
  colder: '{{places}} on külmem, {{range}}.',
  warmer: '{{places}} on soojem, {{range}}.',
  skyAnd: {
    colder: '{{places}} {{weather}}, seal on ka külmem, {{range}}.',
    warmer: '{{places}} {{weather}}, seal on ka soojem, {{range}}.',
  },
  nothing: 'Selle aja kohta ei ole agentuur prognoosi andnud.',
};
