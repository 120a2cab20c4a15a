export const createIncidentStores = () => ({});
