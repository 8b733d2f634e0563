export const archiveSources = {};
