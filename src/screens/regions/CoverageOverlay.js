export const CoverageOverlay = () => null;
