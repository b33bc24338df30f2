import type * as en from '../en/attention';

export const attention: typeof en.attention = {
  documentExpired: '{{document}} ha caducado',
  documentExpiring: '{{document}} caduca pronto',
  expiredOn: 'Su último día fue el {{date}}.',
  countdown_zero: 'Hoy es el último día.',
  countdown_one: 'Mañana es el último día.',
  countdown_other: 'Quedan {{count}} días, hasta el {{date}}.',
  openDocument: 'Ver documento',
  overrun: '{{car}} va camino de superar su\u00A0límite',
  overCap: '{{car}} ha superado su límite',
  projection: '{{distance}} previstos',
  earlyProjection: 'Una primera estimación da {{distance}}',
  withCost: '{{excess}}, unos {{cost}} de más.',
  withinTolerance: '{{excess}}, dentro de tu margen gratuito.',
  dailyAdvice: 'Con {{distance}} al día no te pasas.',
  fromReading: 'Calculado con la lectura del {{date}}.',
  seePlan: 'Ver plan',
  seeCar: 'Ver coche',
  termEnding: 'El contrato de {{car}} termina pronto',
  termEnded: 'El contrato de {{car}} ha terminado',
  termEndedMessage:
    'Terminó el {{date}}. ¿Devolviste el coche, lo compraste o prorrogaste el contrato?',
  finalPayment: 'La cuota final es de {{amount}}.',
  answer: 'Responder',
  staleOdometer: '{{car}} necesita una lectura nueva',
  lastReading: 'La última fue de {{distance}}, el {{date}}.',
  financeEnded: '¿Has terminado de pagar {{car}}?',
  financeEndedMessage: 'Su financiación terminó el {{date}}.',
  serviceDue: '{{car}}: {{status}}',
  serviceReading:
    'La última fue de {{distance}}, el {{date}}. Con una nueva se sabe cuándo toca revisión.',
};
