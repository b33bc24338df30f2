import type * as en from '../en/reminders';

export const reminders: typeof en.reminders = {
  title: 'Avisos',
  detail: 'Antes de que venzan papeles, contratos y revisiones',
  denied: 'Las notificaciones están desactivadas en el teléfono',
  blockedTitle: 'Guardado. No recibirás avisos',
  blockedLink: 'Activar las notificaciones en ajustes',
  failedTitle: 'Guardado, pero no se han podido programar sus avisos',
  failedMessage: 'Leeway volverá a intentarlo la próxima vez que lo abras.',
  document: {
    title_one: '{{document}} caduca mañana',
    title_other: '{{document}} caduca en {{count}} días',
    body: 'Su último día es el {{date}}.',
  },
  term: {
    title_other: 'El contrato de {{car}} termina en {{count}} días',
    body: 'Su último día es el {{date}}.',
  },
  service: {
    title_zero: '{{car}}: hoy toca {{jobs}}',
    title_other: '{{car}}: en {{count}} días toca {{jobs}}',
    body: 'La fecha prevista es el {{date}}.',
  },
  estimatedService: {
    title: '{{car}}: probablemente toque {{jobs}}',
    body: 'Es una estimación según tu ritmo habitual. Actualiza el kilometraje para confirmarlo.',
  },
  reading: {
    title: '{{car}} necesita una lectura nueva',
    body: 'Actualiza el kilometraje para saber cuánto te queda.',
  },
};
