export const createSearchStores = () => ({});
