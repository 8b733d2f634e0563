test('Russian counts are right on an engine without Intl.PluralRules, as Hermes is', async () => {
  delete Intl.PluralRules;
  const { i18n } = await import('.');

  const phrases = [1, 2, 5, 11, 21, 22].map((count) => i18n.t('time.hours', { count, lng: 'ru' }));
  expect(phrases).toEqual(['1 час', '2 часа', '5 часов', '11 часов', '21 час', '22 часа']);
});
