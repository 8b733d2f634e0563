export const alerts = {
  warning: { new: '{{type}}: {{areas}}', raised: '{{type}}, level raised: {{areas}}' },
  morning: {
    title: 'Weather in Estonia, {{date}}',
    local: 'Up to {{value}} in {{place}}.',
    warning: '{{type}}, level\u00a0{{level}} warning: {{areas}}. {{window}}.',
    unchecked: 'Warnings could not be checked.',
    openForWarnings: 'Open Selge for the latest warnings.',
  },
  frost: {
    title: 'Frost tonight',
    both: '{{night}}, down to {{local}} in {{place}}; the lowest in Estonia is {{national}}.',
    local: '{{night}}, down to {{local}} in {{place}}.',
    national: '{{night}}, down to {{national}} in parts of Estonia.',
  },
  road: {
    ice: 'Ice on the road: {{station}}',
    slippery: 'Slippery road: {{station}}',
    temperatures: 'Road surface {{surface}}, air {{air}}.',
  },
  air: {
    poor: 'Poor air quality: {{station}}',
    very_poor: 'Very poor air quality: {{station}}',
  },
  when: { today: 'at {{clock}}', dated: '{{date}} at {{clock}}' },
  dataTime: {
    forecast: 'Forecast received {{when}}.',
    warnings: 'Warnings last checked {{when}}.',
    reading: 'Measured {{when}}.',
  },
} as const;
