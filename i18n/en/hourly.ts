export const hourly = { title: 'Next 24 hours' } as const;
