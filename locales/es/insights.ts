import type * as en from '../en/insights';

export const insights: typeof en.insights = {};
