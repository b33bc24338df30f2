import type * as en from '../en/cars';

export const cars: typeof en.cars = {
  count_zero: 'Tus coches',
  count_one: '1 coche',
  count_other: '{{count}} coches',
  add: 'Añadir coche',
  addOne: 'Añadir un coche',
  emptyTitle: 'Tu garaje está vacío',
  emptyMessage: 'Añade un coche propio, de renting, financiado, de suscripción o prestado.',
  archivedSection: 'Archivados ({{carCount}})',
  ownership: {
    owned: 'Propio',
    leased: 'Renting',
    financed: 'Financiado',
    subscription: 'Suscripción',
    borrowed: 'Prestado',
  },
  fuelType: {
    petrol: 'Gasolina',
    diesel: 'Diésel',
    electric: 'Eléctrico',
    hybrid: 'Híbrido',
    lpg: 'GLP',
  },
  paymentsLeft_zero: 'No quedan cuotas',
  paymentsLeft_one: 'Queda 1 cuota',
  paymentsLeft_other: 'Quedan {{count}} cuotas',
  noLimit: 'Sin límite',
  lastChargeOn: 'Última carga: {{date}}',
  lastFillOn: 'Último repostaje: {{date}}',
};
