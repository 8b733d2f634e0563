export const warnings = { title: 'Hoiatused' };
