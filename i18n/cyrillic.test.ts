import { AIR_STATIONS } from '@/weather/airStations';
import { BUNDLED_ROAD_STATIONS } from '@/weather/roadStations';
import { FEED_STATIONS } from '@/weather/stations';

import { toCyrillic } from './cyrillic';
import { airStationName, placeName } from './names';

test.each([
  ['Õismäe', 'Ыйсмяэ'],
  ['Kohtla-Järve', 'Кохтла-Ярве'],
  ['Kiviõli', 'Кивиыли'],
  ['Sillamäe', 'Силламяэ'],
  ['Liivalaia', 'Лийвалайя'],
  ['Ääsmäe', 'Ээсмяэ'],
  ['Jüri', 'Юри'],
  ['Märjamaa', 'Мярьямаа'],
  ['Mõisaküla', 'Мыйзакюла'],
  ['Tabasalu', 'Табасалу'],
  ['Lööne', 'Лёэне'],
  ['Kanama2', 'Канама2'],
  ['V-Rakke', 'В-Ракке'],
  ['JÕHVI rist (km 3)', 'ЙЫХВИ рист (км 3)'],
])('%s is %s', (name, cyrillic) => {
  expect(toCyrillic(name)).toBe(cyrillic);
});

test("the rules give the weather stations' one-word names, but for two set by custom", () => {
  const others = FEED_STATIONS.filter(
    ({ name, nameRu }) => !name.includes(' ') && toCyrillic(name) !== nameRu,
  );
  expect(others.map(({ nameRu }) => nameRu)).toEqual(['Лаймъяла', 'Отепя']);
});

test('no road or air station keeps a small Latin letter', () => {
  const names = [...BUNDLED_ROAD_STATIONS.map(({ id }) => id), ...AIR_STATIONS.map((s) => s.name)];
  expect(names.map(toCyrillic).filter((name) => /[a-zõäöü]/.test(name))).toEqual([]);
});

test('only Russian changes the script', () => {
  expect(['en', 'et', 'ru'].map((language) => placeName({ language }, 'Mäo'))).toEqual([
    'Mäo',
    'Mäo',
    'Мяо',
  ]);
  expect(airStationName({ language: 'ru' }, '8')).toBe('Тарту');
});
