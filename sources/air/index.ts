export const airSources = {};
