export const air = { title: 'Воздух' };
