export const createHazardStores = () => ({});
