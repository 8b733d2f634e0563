export const road = { title: 'Road' } as const;
