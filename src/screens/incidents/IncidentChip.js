export const IncidentChip = () => null;
