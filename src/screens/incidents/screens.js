export const incidentsScreens = {};
