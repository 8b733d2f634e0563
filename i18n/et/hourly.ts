export const hourly = { title: 'Järgmised 24 tundi' };
