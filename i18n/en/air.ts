export const air = { title: 'Air' } as const;
