export const alerts = {
  warning: { new: '{{type}}: {{areas}}', raised: '{{type}}, ohutase tõusis: {{areas}}' },
  morning: {
    title: 'Ilm Eestis: {{date}}',
    local: '{{place}} on kuni {{value}}.',
    warning: '{{type}}, {{level}}.\u00a0taseme hoiatus: {{areas}}. {{window}}.',
    unchecked: 'Hoiatusi ei õnnestunud kontrollida.',
    openForWarnings: 'Värskeid hoiatusi vaata Selgest.',
  },
  frost: {
    title: 'Oodata on öökülma',
    both: '{{night}} on madalaim temperatuur {{place}} {{local}}, kogu Eestis {{national}}.',
    local: '{{night}} on madalaim temperatuur {{place}} {{local}}.',
    national: '{{night}} on madalaim temperatuur Eestis {{national}}.',
  },
  road: {
    ice: 'Tee on jäine: {{station}}',
    slippery: 'Tee on libe: {{station}}',
    temperatures: 'Teepind {{surface}}, õhk {{air}}.',
  },
  air: {
    poor: 'Õhukvaliteet on halb: {{station}}',
    very_poor: 'Õhukvaliteet on väga halb: {{station}}',
  },
  when: { today: 'kell {{clock}}', dated: '{{date}} kell {{clock}}' },
  dataTime: {
    forecast: 'Prognoos saadud {{when}}.',
    warnings: 'Hoiatusi kontrolliti viimati {{when}}.',
    reading: 'Mõõdetud {{when}}.',
  },
};
