import type * as en from '../en/documents';

export const documents: typeof en.documents = {
  overline: 'En este teléfono',
  add: 'Añadir documento',
  addFirst: 'Añade su primer documento',
  addFirstFor: 'Añade su primer documento, {{car}}',
  archivedCar: '{{car}} · Archivado',
  emptyTitle: 'Tus papeles, siempre a mano',
  emptyMessage:
    'Guarda aquí el seguro, el permiso de circulación y la ITV. Se abren sin conexión y Leeway te avisa antes de que caduquen.',
  noCarMessage: 'Añade un coche y guarda aquí su seguro, su permiso de circulación y su ITV.',
  photoCount_one: '1 foto',
  photoCount_other: '{{count}} fotos',
  pdfCount_one: 'PDF',
  pdfCount_other: '{{count}} PDF',
  statuses: {
    valid: 'En vigor',
    expired: 'Caducado',
    noExpiry: 'No caduca',
    replaced: 'Sustituido',
  },
  daysLeft_zero: 'Último día',
  daysLeft_one: '1 día',
  daysLeft_other: '{{count}} días',
};
