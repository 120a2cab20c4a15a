export const RouteOverlay = () => null;
