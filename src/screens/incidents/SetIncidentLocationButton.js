export const SetIncidentLocationButton = () => null;
