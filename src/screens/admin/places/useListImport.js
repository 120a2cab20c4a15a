export const useListImport = () => () => {};
