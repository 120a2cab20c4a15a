export const HazardOverlay = () => null;
