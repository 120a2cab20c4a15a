export const GetReadyPrompt = () => null;
