import type * as en from '../en/series';

export const series: typeof en.series = {
  section: 'Gastos periódicos',
  title: 'Gasto periódico',
  repeat: 'Repetir',
  never: 'Nunca',
  frequency: {
    monthly: 'Mensual',
    yearly: 'Anual',
  },
  nextOn: 'Próximo: {{date}}',
  ended: 'Terminado',
  stopped: 'Detenido',
  amount: 'Importe a partir de ahora',
  endDate: 'Repetir hasta (opcional)',
  endBeforeStart: 'Elige una fecha posterior a la primera',
  hint: 'Los registros que ya están en Historia conservan su importe.',
  catchUp_one: 'Se añade también el registro pendiente desde entonces',
  catchUp_other: 'Se añaden también los {{count}} registros pendientes desde entonces',
  save: 'Guardar cambios',
  saved: 'Gasto periódico guardado',
  stop: 'Dejar de repetir',
  stoppedMessage: 'Ya no se repetirá',
  resume: 'Volver a repetir',
  resumedMessage: 'Se repite de nuevo desde hoy',
};
