export const alerts = {
  warning: { new: '{{type}}: {{areas}}', raised: '{{type}}, уровень повышен: {{areas}}' },
  morning: {
    title: 'Погода в Эстонии: {{date}}',
    local: 'В {{place}} до {{value}}.',
    warning: '{{type}}, {{level}}-й\u00a0уровень опасности: {{areas}}. {{window}}.',
    unchecked: 'Проверить предупреждения не удалось.',
    openForWarnings: 'Актуальные предупреждения смотрите в Selge.',
  },
  frost: {
    title: 'Ночью ожидаются заморозки',
    both: '{{night}} в {{place}} до {{local}}, минимум по Эстонии {{national}}.',
    local: '{{night}} в {{place}} до {{local}}.',
    national: '{{night}} местами по Эстонии до {{national}}.',
  },
  road: {
    ice: 'На дороге гололедица: {{station}}',
    slippery: 'На дороге скользко: {{station}}',
    temperatures: 'Покрытие {{surface}}, воздух {{air}}.',
  },
  air: {
    poor: 'Плохое качество воздуха: {{station}}',
    very_poor: 'Очень плохое качество воздуха: {{station}}',
  },
  when: { today: 'в {{clock}}', dated: 'в {{clock}} ({{date}})' },
  dataTime: {
    forecast: 'Прогноз получен {{when}}.',
    warnings: 'Последняя проверка предупреждений была {{when}}.',
    reading: 'Измерено {{when}}.',
  },
};
