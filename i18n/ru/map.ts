export const map = { title: 'Карта' };
