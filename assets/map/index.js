export const mapImages = {};
