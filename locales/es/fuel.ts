import type * as en from '../en/fuel';

export const fuel: typeof en.fuel = {};
