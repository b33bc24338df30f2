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
    title_zero: 'A {{car}} le toca revisión hoy',
    title_other: 'A {{car}} le toca revisión en {{count}} días',
    body: 'La fecha prevista es el {{date}}.',
  },
};
