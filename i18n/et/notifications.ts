export const notifications = {
  title: 'Teavitused',
  warningPushOn: 'Uued hoiatused',
  morningOn: 'Hommikune ülevaade',
  frostOn: 'Öökülm',
  roadOn: 'Libedad teed',
  airOn: 'Halb õhk',
  at: 'kell {{clock}}',
  hour: 'Tund',
  minute: 'Minut',
  blocked: 'Selge teavitused on süsteemi seadetes keelatud.',
  noAreas: 'Nende saamiseks vali kodumaakond.',
  phoneOnly: 'Teavitused saabuvad ainult telefonirakenduses.',
};
