import type * as en from '../en/story';

export const story: typeof en.story = {
  overline: 'Mes a mes',
  addEntry: 'Añadir repostaje o gasto',
  addCharge: 'Añadir carga o gasto',
  searchLabel: 'Buscar nota, coche o importe',
  clearSearch: 'Borrar búsqueda',
  reading: 'Lectura',
  partial: 'parcial',
  missed: 'falta el anterior',
  hasReceipt: 'Con recibo',
  exclusions: {
    futureDate: 'Fecha futura, no cuenta',
    earlyDate: 'Revisa el año',
    ignoredReading: 'No se usa',
  },
  milestones: {
    distance: 'Superó los {{distance}}',
    termHalf: 'Mitad del contrato',
    termEnd: 'Fin del contrato',
    paidOff: 'Terminado de pagar',
    added: 'Añadido al garaje',
    returned: 'Devuelto',
    extended: 'Contrato prorrogado',
    bought: 'Comprado',
    sold: 'Vendido',
    leased: {
      termHalf: 'Mitad del renting',
      termEnd: 'Fin del renting',
    },
    subscription: {
      termHalf: 'Mitad de la suscripción',
      termEnd: 'Fin de la suscripción',
    },
  },
  noCarTitle: 'Todo empieza con un coche',
  noCarMessage: 'Aquí se reúnen sus repostajes, gastos e hitos, mes a mes.',
  noEntriesTitle: 'Aún no hay gastos',
  noChargesTitle: 'Aún no hay cargas ni gastos',
  noEntriesMessage: 'Anotarlos es opcional. Los hitos aparecen aquí solos.',
  addFirstEntry: 'Anotar el primero',
  noMatchesMessage:
    'Prueba con una palabra de una nota, un coche, un importe, una tarea o un tipo, como Peaje.',
};
