export const RoadsOverlay = () => null;
