import { STATIONS } from '@/weather/stations';

import { searchPlaces, searchStations } from './search';

const search = (text) => searchStations(STATIONS, text).map(({ id }) => id);

test.each([
  ['parnu', 'parnu'],
  ['PÄRNU', 'parnu'],
  [' pärnu ', 'parnu'],
  ['pa\u0308rnu', 'parnu'],
  ['Пярну', 'parnu'],
  ['johvi', 'johvi'],
  ['йыхви', 'johvi'],
  ['voru', 'voru'],
  ['vaike maarja', 'vaike-maarja'],
  ['ляене-нигула', 'laane-nigula'],
  ['Kuressaare linn', 'kuressaare-linn'],
])('%j finds %s', (text, id) => {
  expect(search(text)).toEqual([id]);
});

test.each(['[', '.*', '\\', 'zzz'])('%j finds nothing', (text) => {
  expect(search(text)).toEqual([]);
});

test('a blank search lists everything', () => {
  expect(search('  ')).toHaveLength(99);
});

test('the main station comes before the gauge of the same town', () => {
  expect(search('tartu')).toEqual(['tartu-toravere', 'tartu']);
});

test.each(['hiiu', 'Hiiumaa', 'Хийумаа'])('%s finds the county', (text) => {
  expect(search(text)).toEqual(['heltermaa', 'kassari', 'luguse', 'ristna']);
});

test.each([
  ['aasmae', ['Ääsmäe']],
  [' ЭЭСМЯЭ ', ['Ääsmäe']],
  ['мяндьяла', ['Mändjala']],
  ['ma', ['Mändjala', 'Ääsmäe', 'Õismäe']],
  ['Таллин', ['Õismäe']],
  ['harjumaa', ['Ääsmäe', 'Õismäe']],
  ['[', []],
])('among places with only Estonian names, %j finds %j', (text, found) => {
  const places = [
    { names: ['Ääsmäe'], county: 'harju' },
    { names: ['Mändjala'] },
    { names: ['Õismäe', 'Tallinn'], county: 'harju' },
  ];
  expect(searchPlaces(places, text).map(({ names }) => names[0])).toEqual(found);
});
