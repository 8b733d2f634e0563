export const air = { title: 'Õhk' };
