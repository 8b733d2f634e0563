export const forecast = {
  title: 'Prognoos',
  day: 'Päeval',
  noWind: 'Selle aja kohta Selgel tuuleandmeid ei ole.',
  expired: 'Salvestatud prognoos on aegunud.',
  night: {
    mon: 'Ööl vastu esmaspäeva',
    tue: 'Ööl vastu teisipäeva',
    wed: 'Ööl vastu kolmapäeva',
    thu: 'Ööl vastu neljapäeva',
    fri: 'Ööl vastu reedet',
    sat: 'Ööl vastu laupäeva',
    sun: 'Ööl vastu pühapäeva',
  },
  anyNight: 'Öösel',
};
