import type { Translation } from '../catalogue';
import type { widgets as english } from '../en/widgets';

export const widgets: Translation<typeof english> = {
  open: 'Ava Selge',
  old: 'Aegunud',
  oldForecast: 'Vana prognoos',
  noForecast: 'Prognoos puudub',
  night: 'Öö',
  wind: '{{speed}}, puhanguti {{gust}}',
  daytime: {
    mon: 'Esmaspäeval',
    tue: 'Teisipäeval',
    wed: 'Kolmapäeval',
    thu: 'Neljapäeval',
    fri: 'Reedel',
    sat: 'Laupäeval',
    sun: 'Pühapäeval',
  },
  highAndLow: 'kõrgeim {{high}}, madalaim {{low}}',
  warning: '{{type}}, {{level}}.\u00a0tase',
  until: '{{areas}} · kuni {{time}}',
  roadStation: '{{name}}, tee',
};
