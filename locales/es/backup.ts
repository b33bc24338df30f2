import type * as en from '../en/backup';

export const backup: typeof en.backup = {};
