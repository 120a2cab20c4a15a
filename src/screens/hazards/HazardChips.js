export const HazardChips = () => null;
