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
  notSentYet:
    'See versioon salvestab sinu valikud, kuid ei näita veel hoiatusi ega saada teavitusi.',
};
