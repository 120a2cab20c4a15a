export const DocumentPicker = () => null;
