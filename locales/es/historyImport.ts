import type * as en from '../en/historyImport';

export const historyImport: typeof en.historyImport = {};
