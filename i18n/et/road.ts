export const road = { title: 'Tee' };
