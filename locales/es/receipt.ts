import type * as en from '../en/receipt';

export const receipt: typeof en.receipt = {
  title: 'Recibo',
  view: 'Ver recibo',
  viewHint: 'Toca para verlo',
  remove: 'Quitar recibo',
};
