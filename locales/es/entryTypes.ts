import type * as en from '../en/entryTypes';

export const entryTypes: typeof en.entryTypes = {
  fill: 'Repostaje',
  charge: 'Carga',
  service: 'Taller',
  insurance: 'Seguro',
  tax: 'Impuesto',
  toll: 'Peaje',
  parking: 'Aparcamiento',
  payment: 'Cuota',
  other: 'Otro',
};
