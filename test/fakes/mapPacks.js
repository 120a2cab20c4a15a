export const createMapPacks = () => ({ removeAll: async () => {} });
