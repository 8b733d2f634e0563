import type { Translation } from '../catalogue';
import type { road as english } from '../en/road';

export const road: Translation<typeof english> = {
  title: 'Tee',
  credit: 'Transpordiamet',
  failed: 'Transpordiameti teeilmaandmeid ei õnnestunud laadida.',
  stations: 'Teeilmajaamad',
  all: 'Teepind jaamade kaupa',
  change: 'Teeilmajaam: {{name}}. Vaheta',
  none: 'Teeolude nägemiseks vali teeilmajaam.',
  gone: 'See teeilmajaam ei saada andmeid.',
  pickAnother: 'Vali teine jaam',
  surface: 'Teepind',
  condition: 'Seisund',
  air: 'Õhk',
  airTemperature: 'Õhutemperatuur',
  conditions: {
    dry: 'Kuiv',
    moist: 'Niiske',
    wet: 'Märg',
    slippery: 'Libe',
    ice: 'Jäine',
    snow: 'Lumine',
    unknown: 'Teadmata',
  },
  cameras: {
    title: 'Lähimad kaamerad',
    none: 'Selle jaama lähedal ei ole kaameraid.',
    failed: 'Teekaameraid ei õnnestunud laadida.',
    camera: 'Teekaamera',
    named: 'Teekaamera: {{place}}, {{time}}',
    taken: 'Pildistatud {{time}}',
    undated: 'Aeg teadmata',
    broken: 'Pilt pole saadaval',
    gone: 'Sellest kaamerast ei ole praegu pilti.',
    back: 'Vaata teeolusid',
  },
};
