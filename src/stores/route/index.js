export const createRouteStores = () => ({});
