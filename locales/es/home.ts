import type * as en from '../en/home';

export const home: typeof en.home = {
  allFine: 'Todo bien',
  oneThing: 'Una cosa',
  nothingToday: 'Nada pendiente hoy',
  nothingUpcoming: 'No hay fechas a la vista',
  nextUp: 'Lo próximo: {{event}}, {{date}}',
  nextUpForCar: 'Lo próximo: {{event}} de {{car}}, {{date}}',
  aboutDate: 'hacia el {{date}}',
  events: {
    registration: 'permiso de circulación',
    insurance: 'seguro',
    inspection: 'ITV',
    licence: 'carné de conducir',
    roadTax: 'impuesto de circulación',
    contract: 'contrato',
    breakdown: 'asistencia en carretera',
    other: 'documento',
    termEnd: 'fin del contrato',
    financeEnd: 'última cuota',
  },
  logFill: 'Repostaje',
  logCharge: 'Carga',
  logCost: 'Gasto',
  snooze: 'Posponer',
  snoozed: 'Pospuesto hasta el {{date}}',
  tagline: 'Tu coche, sin preocupaciones',
  addFirstCar: 'Añade tu primer coche',
  benefits: {
    calm: {
      title: 'Una cosa cada vez',
      detail: 'O ninguna, si todo va bien',
    },
    allowance: {
      title: 'Tu kilometraje real disponible',
      detail: 'Lo que no usas se acumula',
    },
    privacy: {
      title: 'Se queda en este teléfono',
      detail: 'Sin cuenta y sin rastreo',
    },
  },
  bringData: 'Restaura una copia o importa de otra app',
  bringDataTitle: 'Trae tus datos',
  restoreBackup: 'Restaurar una copia',
  restoreBackupDetail: 'Un archivo ZIP exportado desde Leeway',
};
