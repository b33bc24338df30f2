import type * as en from '../en/permissions';

export const permissions: typeof en.permissions = {
  camera: {
    title: 'Sin acceso a la cámara',
    message: 'Permite que Leeway use la cámara en los ajustes del teléfono y vuelve a intentarlo.',
  },
  photos: {
    title: 'Sin acceso a las fotos',
    message: 'Permite que Leeway vea tus fotos en los ajustes del teléfono y vuelve a intentarlo.',
  },
  location: {
    title: 'Sin acceso a la ubicación',
    message:
      'Permítelo en los ajustes del teléfono para ver a qué distancia está cada gasolinera. Tu ubicación nunca sale de este teléfono.',
  },
  notifications: {
    title: 'Notificaciones desactivadas',
    message:
      'Permite las notificaciones de Leeway en los ajustes del teléfono para recibir avisos.',
  },
};
