export const about = {
  title: 'Rakendusest',
  version: 'Versioon {{version}}',
  notice:
    'Selge on andmete avaldajatest sõltumatu. Prognoosid ja hoiatused on üksnes informatiivsed.',
  privacy: {
    title: 'Privaatsus',
    promise: 'Ei mingit kontot, reklaami ega jälgimist. Selgel pole serverit ja ta ei kogu midagi.',
    location: 'Asukoht',
    locationText:
      'Asukohta loetakse üks kord, kui puudutad nuppu „Leia lähim“. Seda ei salvestata ega saadeta kuhugi. Meelde jäetakse ainult lähimad jaamad.',
    requests: 'Ilmaandmed',
    requestsText:
      'Telefon küsib andmeid otse nende avaldajatelt. Nad näevad telefoni IP-aadressi ning tunniprognoosi, varasemate temperatuuride ja õhukvaliteedi puhul ka seda, milliste jaamade kohta küsiti. MET Norway logib mõlemat. Transpordiamet näeb, milliseid kaamerapilte laaditakse.',
    map: 'Kaart',
    mapText:
      'Kui kuvatakse Google’i kaarti, saab Google oma privaatsuspõhimõtete alusel sinu IP-aadressi, seadme andmed ja vaadatava ala. Kaart ei kasuta kunagi sinu asukohta.',
    device: 'Selles telefonis',
    deviceText:
      'Seaded, lemmikud, salvestatud ilmaandmed ja logid jäävad telefoni ning teavitused koostatakse siinsamas. Rakenduse eemaldamine kustutab need.',
  },
  weather: 'Vaatlused, prognoos ja hoiatused',
  weatherText:
    'Keskkonnaagentuur, CC BY 4.0. Prognoosi teksti koostab Selge agentuuri andmete põhjal.',
  hourly: 'Järgmised 24 tundi',
  hourlyText: 'Põhineb MET Norway andmetel.',
  norms: 'Keskmised',
  normsText:
    'Aastate 1991–2020 kuunormid: Keskkonnaagentuur, WMO ja NOAA NCEI vahendusel. Päeva ja tunni väärtused on nende põhjal hinnatud.',
  roads: 'Teeilmajaamad ja kaamerad',
  roadsText: 'Transpordiamet, Tark Tee, CC BY-SA 3.0 EE.',
  air: 'Õhuseirejaamad',
  airText: 'Eesti Keskkonnauuringute Keskus.',
  borders: 'Maakonnapiirid',
  bordersText: 'Maa-amet, 1. september 2018, lihtsustatud.',
  design: 'Kiri ja ikoonid',
  designText:
    'Libre Franklin (Impallari Type) ja Weather Icons (Erik Flowers), mõlemad SIL OFL 1.1. Material Icons (Google), Apache 2.0.',
};
