export const createLibraryStores = () => ({});
