import type { Translation } from '../catalogue';
import type { widgets as english } from '../en/widgets';

export const widgets: Translation<typeof english> = {
  open: 'Откройте Selge',
  old: 'Данные устарели',
  oldForecast: 'Прогноз устарел',
  noForecast: 'Нет прогноза',
  night: 'Ночь',
  wind: '{{speed}}, порывы {{gust}}',
  daytime: {
    mon: 'В понедельник днём',
    tue: 'Во вторник днём',
    wed: 'В среду днём',
    thu: 'В четверг днём',
    fri: 'В пятницу днём',
    sat: 'В субботу днём',
    sun: 'В воскресенье днём',
  },
  highAndLow: 'максимум {{high}}, минимум {{low}}',
  warning: '{{type}}, уровень\u00a0{{level}}',
  until: '{{areas}} · до {{time}}',
  roadStation: '{{name}}, дорога',
};
