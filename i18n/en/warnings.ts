export const warnings = { title: 'Warnings' } as const;
