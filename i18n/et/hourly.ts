import type { Translation } from '../catalogue';
import type { hourly as english } from '../en/hourly';

export const hourly: Translation<typeof english> = {
  title: '{{name}}, {{period}}',
  period: 'järgmised 24\u00a0tundi',
  earlier: 'Varasemad tunnid',
  later: 'Hilisemad tunnid',
  windRow: 'Tuul, {{unit}}',
  precipitationRow: 'Sademed, {{unit}}',
  credit: 'Põhineb {{provider}} andmetel',
  updated: 'Uuendatud {{time}}',
  failed: '{{provider}} tunniprognoosi ei õnnestunud laadida.',
  passed: 'Viimane {{provider}} tunniprognoos on aegunud.',
  stale: 'Tunniprognoosi ei õnnestunud uuendada.',
  paused: 'Uuesti saab proovida pärast {{time}}.',
  deprecated: '{{provider}} muudab seda teenust. Vaata, kas Selgele on uuendus.',
  spoken: {
    wind: 'tuul {{speed}}',
    precipitation: 'sademeid {{amount}}',
    dry: 'sademeteta',
    rising:
      'Temperatuurigraafik: madalaim {{low}} ({{lowAt}}), seejärel kõrgeim {{high}} ({{highAt}}).',
    falling:
      'Temperatuurigraafik: kõrgeim {{high}} ({{highAt}}), seejärel madalaim {{low}} ({{lowAt}}).',
    flat: 'Temperatuurigraafik: kogu aeg umbes {{value}}.',
  },
  light: 'nõrk {{weather}}',
  heavy: 'tugev {{weather}}',
  symbols: {
    clearsky: 'selge',
    fair: 'vähene pilvisus',
    partlycloudy: 'vahelduv pilvisus',
    cloudy: 'pilves',
    fog: 'udu',
    rain: 'vihm',
    sleet: 'lörts',
    snow: 'lumesadu',
    rainshowers: 'hoovihm',
    sleetshowers: 'hooglörts',
    snowshowers: 'hooglumi',
    rainandthunder: 'vihm ja äike',
    sleetandthunder: 'lörts ja äike',
    snowandthunder: 'lumesadu ja äike',
    rainshowersandthunder: 'hoovihm ja äike',
    sleetshowersandthunder: 'hooglörts ja äike',
    snowshowersandthunder: 'hooglumi ja äike',
  },
};
