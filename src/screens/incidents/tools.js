export const incidentsTools = {};
