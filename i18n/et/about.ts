export const about = {
  title: 'Rakendusest',
  version: 'Versioon {{version}}',
  notice:
    'Selge on andmete avaldajatest sõltumatu. Prognoosid ja hoiatused on üksnes informatiivsed.',
  privacy: 'Privaatsus',
  privacyText:
    'Ei mingit kontot, reklaami ega jälgimist. Asukohta loetakse ainult siis, kui puudutad nuppu „Leia lähim“, ning seda ei salvestata ega saadeta kuhugi.',
  weather: 'Vaatlused ja prognoos',
  weatherText:
    'Keskkonnaagentuur, CC BY 4.0. Prognoosi teksti koostab Selge agentuuri andmete põhjal.',
  roads: 'Teeilmajaamad',
  roadsText: 'Transpordiamet, Tark Tee, CC BY-SA 3.0 EE.',
  air: 'Õhuseirejaamad',
  airText: 'Eesti Keskkonnauuringute Keskus.',
  borders: 'Maakonnapiirid',
  bordersText: 'Maa-amet, 1. september 2018, lihtsustatud.',
  design: 'Kiri ja ikoonid',
  designText:
    'Libre Franklin (Impallari Type) ja Weather Icons (Erik Flowers), mõlemad SIL OFL 1.1. Material Icons (Google), Apache 2.0.',
};
