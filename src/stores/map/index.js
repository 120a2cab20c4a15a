export const createMapStores = () => ({});
