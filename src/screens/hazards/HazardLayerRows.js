export const HazardLayerRows = () => null;
