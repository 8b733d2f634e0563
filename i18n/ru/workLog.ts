export const workLog = { title: 'Журнал обновлений' };
