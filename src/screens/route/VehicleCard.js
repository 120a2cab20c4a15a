export const VehicleCard = () => null;
