import type * as en from '../en/documentKinds';

export const documentKinds: typeof en.documentKinds = {
  registration: 'Permiso de circulación',
  insurance: 'Seguro',
  inspection: 'ITV',
  licence: 'Carné de conducir',
  roadTax: 'Impuesto',
  contract: 'Contrato',
  breakdown: 'Asistencia',
  other: 'Otro',
};
