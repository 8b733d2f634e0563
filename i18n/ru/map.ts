export const map = {
  title: 'Карта',
  picture: 'Карта Эстонии с температурой на станциях. Список станций — под картой.',
  zoomIn: 'Увеличить',
  zoomOut: 'Уменьшить',
  mainStations: 'Основные станции',
  otherStations: 'Другие станции',
  add: 'В избранное',
  remove: 'Удалить',
  open: 'Открыть',
  close: 'Закрыть',
};
