export const UnlockScreen = () => null;
