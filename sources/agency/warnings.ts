export const warningSources = {};
