export const useMode = {};
