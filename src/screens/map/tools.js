export const mapTools = {};
