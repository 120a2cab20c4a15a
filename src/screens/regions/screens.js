export const regionsScreens = {};
