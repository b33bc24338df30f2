import type * as en from '../en/counts';

export const counts: typeof en.counts = {
  all: '{{cars}}, {{entries}} y {{documents}}',
  cars_one: '{{number}}\u00A0coche',
  cars_other: '{{number}}\u00A0coches',
  entries_one: '{{number}}\u00A0registro',
  entries_other: '{{number}}\u00A0registros',
  documents_one: '{{number}}\u00A0documento',
  documents_other: '{{number}}\u00A0documentos',
};
