import { hyphenate } from './hyphenate';

const breaks = (text, letters) => hyphenate(text, letters).replaceAll('\u00ad', '|');

test('only a word that is longer than a line gets break points', () => {
  expect(breaks('Небольшой кратковременный снег', 11)).toBe('Небольшой крат|ков|ре|мен|ный снег');
  expect(breaks('Päikeseloojang', 11)).toBe('Päike|se|loo|jang');
  expect(breaks('Päikeseloojang ja päikesetõus', 20)).toBe('Päikeseloojang ja päikesetõus');
});
