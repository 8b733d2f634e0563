export const warnings = { title: 'Предупреждения' };
