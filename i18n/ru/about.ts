export const about = {
  title: 'О приложении',
  version: 'Версия {{version}}',
  notice:
    'Selge не связано с поставщиками данных. Прогнозы и предупреждения носят справочный характер.',
  privacy: 'Ваши данные',
  privacyText:
    'Без учётной записи, рекламы и слежки. Геопозиция определяется, только когда вы нажимаете «Найти ближайшую», не сохраняется и никуда не отправляется.',
  weather: 'Наблюдения и прогноз',
  weatherText:
    'Агентство окружающей среды Эстонии (Keskkonnaagentuur), CC BY 4.0. Текст прогноза Selge составляет по данным агентства.',
  roads: 'Дорожные станции',
  roadsText: 'Транспортный департамент Эстонии (Transpordiamet), Tark Tee, CC BY-SA 3.0 EE.',
  air: 'Станции мониторинга воздуха',
  airText: 'Эстонский центр исследований окружающей среды (Eesti Keskkonnauuringute Keskus).',
  borders: 'Границы уездов',
  bordersText: 'Земельный департамент Эстонии (Maa-amet), 1 сентября 2018 г., упрощены.',
  design: 'Шрифт и значки',
  designText:
    'Libre Franklin (Impallari Type) и Weather Icons (Erik Flowers), SIL OFL 1.1. Material Icons (Google), Apache 2.0.',
};
