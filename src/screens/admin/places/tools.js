export const placesTools = {};
