import type * as en from '../en/entries';

export const entries: typeof en.entries = {
  title: 'Repostaje o gasto',
  logFill: 'Anotar repostaje',
  logCost: 'Anotar gasto',
  editFill: 'Editar repostaje',
  editCost: 'Editar gasto',
  saveFill: 'Guardar repostaje',
  saveCost: 'Guardar gasto',
  fillSaved: 'Repostaje guardado',
  costSaved: 'Gasto guardado',
  type: 'Tipo',
  amount: 'Importe',
  amountKind: { free: 'Gratis', unknown: 'No se sabe' },
  amountIsEnough: 'Basta con el importe',
  unitPrice: {
    L: '{{price}} por litro',
    gal: '{{price}} por galón',
    kWh: '{{price}} por kWh',
  },
  quantity: {
    L: 'Litros',
    gal: 'Galones',
    kWh: 'Energía',
  },
  quantityUnit: 'Combustible o electricidad',
  quantityInvalid: 'Escribe un número mayor que 0 con 3 decimales como máximo',
  odometer: 'Lectura (última: {{last}})',
  full: {
    L: 'Depósito lleno',
    kWh: 'Cargado hasta mi límite habitual',
  },
  missedFill: 'Falta el anterior',
  delete: 'Eliminar registro',
  deleteTitle: '¿Eliminar este registro?',
  deleteMessage: 'Desaparecerá de Historia y Análisis. No se puede deshacer.',
  deleted: 'Registro eliminado',
};
