export const infoScreens = {};
