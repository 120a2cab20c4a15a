export const createRegionStores = () => ({});
