export const workLog = { title: 'Töölogi' };
