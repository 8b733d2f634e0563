import type { Translation } from '../catalogue';
import type { road as english } from '../en/road';

export const road: Translation<typeof english> = {
  title: 'Дорога',
  credit: 'Транспортный департамент',
  failed: 'Не удалось загрузить данные Транспортного департамента о дорогах.',
  stations: 'Дорожные станции',
  all: 'Дорожное покрытие по станциям',
  change: 'Дорожная станция: {{name}}. Изменить',
  none: 'Выберите дорожную станцию, чтобы увидеть её данные.',
  gone: 'Эта дорожная станция не передаёт данных.',
  pickAnother: 'Выбрать другую',
  surface: 'Дорожное покрытие',
  condition: 'Состояние',
  air: 'Воздух',
  airTemperature: 'Температура воздуха',
  conditions: {
    dry: 'Сухо',
    moist: 'Влажно',
    wet: 'Мокро',
    slippery: 'Скользко',
    ice: 'Гололедица',
    snow: 'Снег',
    unknown: 'Нет данных',
  },
  cameras: {
    title: 'Ближайшие камеры',
    none: 'Рядом с этой станцией нет камер.',
    failed: 'Не удалось загрузить дорожные камеры.',
    camera: 'Дорожная камера',
    named: 'Дорожная камера: {{place}}, {{time}}',
    taken: 'Время снимка: {{time}}',
    undated: 'Время неизвестно',
    broken: 'Снимок недоступен',
    gone: 'С этой камеры сейчас нет снимка.',
    back: 'К данным о дороге',
  },
};
