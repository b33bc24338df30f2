import type * as en from '../en/roadside';

export const roadside: typeof en.roadside = {
  title: 'En carretera',
  summary: 'Matrícula, póliza y a quién llamar',
  noCarMessage: 'Añade un coche para tener aquí su matrícula y su póliza.',
  vin: 'Bastidor {{vin}}',
  policy: 'Póliza',
  expired: 'Esta póliza caducó el {{date}}',
  call: 'Asistencia',
  callFailedTitle: 'No se ha hecho la llamada',
  callFailedMessage: 'Puedes marcar el {{number}} desde cualquier teléfono.',
  share: 'Compartir los datos',
  show: 'Mostrar',
  documents: { insurance: 'Seguro', registration: 'Permiso', licence: 'Carné' },
  add: {
    plate: 'Añadir la matrícula',
    vin: 'Añadir el bastidor',
    policy: 'Añadir aseguradora y póliza',
    provider: 'Añadir la compañía',
    policyNumber: 'Añadir el número de póliza',
    assistancePhone: 'Añadir el teléfono de asistencia',
    expiresAt: 'Añadir la fecha de caducidad',
    insurance: 'Añadir seguro',
    registration: 'Añadir permiso',
    licence: 'Añadir carné',
  },
};
