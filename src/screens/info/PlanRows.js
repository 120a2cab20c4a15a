export const PlanRows = () => null;
