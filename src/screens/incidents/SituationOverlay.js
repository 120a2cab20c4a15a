export const SituationOverlay = () => null;
