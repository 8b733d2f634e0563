import { reader } from '@/test/wording';

import { passagesOf } from './passages';

test('a text in another language than was asked for is marked, and the sea is given once', () => {
  const sea = 'No warnings\nGulf of Finland: west wind 5-10 m/s.';
  const wording = {
    date: '2027-01-08',
    nightWording: { land: 'Облачно. Ветер западный 3-8 м/с.', sea },
    dayWording: { peipsi: 'Puhub läänetuul 2-6 m/s.', sea },
  };
  expect(passagesOf(reader('ru'), wording, 'ru')).toMatchObject([
    { label: 'В ночь на пятницу', language: 'ru' },
    { label: 'На Чудском озере днём · на эстонском', language: 'et' },
    { label: 'На море · на английском', language: 'en', paragraphs: sea.split('\n') },
  ]);
});
