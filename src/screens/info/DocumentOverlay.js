export const DocumentOverlay = () => null;
