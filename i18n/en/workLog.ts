export const workLog = { title: 'Work log' } as const;
