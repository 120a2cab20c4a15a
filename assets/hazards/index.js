export const hazardImages = {};
