export const hourlySources = {};
