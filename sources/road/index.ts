export const roadSources = {};
