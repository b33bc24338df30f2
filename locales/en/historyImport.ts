export const historyImport = {};
