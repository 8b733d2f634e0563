import type { Translation } from '../catalogue';
import type { air as english } from '../en/air';

export const air: Translation<typeof english> = {
  title: 'Õhk',
  failed: 'Keskkonnauuringute Keskuse õhuseire andmeid ei õnnestunud laadida.',
  stations: 'Õhuseirejaamad',
  change: 'Õhuseirejaam: {{name}}. Vaheta',
  none: 'Õhukvaliteedi nägemiseks vali seirejaam.',
  silent: 'See jaam ei ole täna ega eile andmeid saatnud.',
  quality: 'Õhukvaliteet',
  graded: 'Õhukvaliteet: {{grade}}, aste {{position}}, kokku {{total}}',
  ungraded: 'Viimase kolme tunni kohta andmeid ei ole, seega pole õhukvaliteet teada.',
  partial: 'Värske näit puudub ({{pollutants}}), seega võib õhk olla halvem.',
  classes: {
    very_good: 'Väga hea',
    good: 'Hea',
    moderate: 'Keskmine',
    poor: 'Halb',
    very_poor: 'Väga halb',
  },
  advice: {
    very_good: 'Mine õue või tee aken lahti.',
    good: 'Hea aeg õues olemiseks.',
    moderate: 'Enamikule sobib, kuid tundlike hingamisteedega tasub õues rahulikumalt võtta.',
    poor: 'Väldi õues suurt pingutust, eriti südame- või kopsuhaiguse korral.',
    very_poor: 'Püsi võimaluse korral toas ja hoia aknad kinni.',
  },
  pollutants: {
    pm25: 'Eriti peened osakesed',
    pm10: 'Peenosakesed',
    no2: 'Lämmastikdioksiid',
    o3: 'Osoon',
  },
  notMeasured: 'Siin ei mõõdeta: {{pollutants}}',
  only: 'ainult {{pollutants}}',
  unit: 'µg/m³',
  spokenUnit_one: '{{amount}} mikrogramm kuupmeetris',
  spokenUnit_other: '{{amount}} mikrogrammi kuupmeetris',
};
