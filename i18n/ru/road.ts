export const road = { title: 'Дорога' };
