export const PlaceAdminRows = () => null;
