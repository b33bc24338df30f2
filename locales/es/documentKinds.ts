import type * as en from '../en/documentKinds';

export const documentKinds: typeof en.documentKinds = {
  registration: 'Permiso de circulación',
  insurance: 'Seguro',
  inspection: 'ITV',
  other: 'Otro',
};
