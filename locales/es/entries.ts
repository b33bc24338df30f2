import type * as en from '../en/entries';

export const entries: typeof en.entries = {};
