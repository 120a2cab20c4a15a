export const routeTools = {};
