export const AlarmBanner = () => null;
