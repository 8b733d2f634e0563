export const hourly = { title: 'Ближайшие 24 часа' };
