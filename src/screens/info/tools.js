export const infoTools = {};
