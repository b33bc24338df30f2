import type * as en from '../en/documents';

export const documents: typeof en.documents = {};
