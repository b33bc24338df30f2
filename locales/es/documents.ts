import type * as en from '../en/documents';

export const attachments: typeof en.attachments = {
  sources: { camera: 'Cámara', photos: 'Fotos', files: 'Archivos' },
  prompts: {
    document: {
      title: 'Añadir foto o PDF',
      message: 'Hasta 20 MB cada uno. Se quedan en este teléfono.',
    },
    receipt: {
      title: 'Añadir un recibo',
      message: 'La foto se queda en este teléfono, sin su ubicación.',
    },
  },
  adding: 'Añadiendo…',
  rejected_one: 'No se ha añadido el archivo',
  rejected_other: 'No se han añadido {{count}} archivos',
  rejections: {
    tooLarge: '{{name}} ocupa más de 20 MB.',
    unsupportedType: '{{name}} no es una foto ni un PDF.',
    unreadable: '{{name}} está dañado o no se ha podido leer.',
    storageFull: '{{name}} no cabe. Libera espacio en el teléfono y vuelve a intentarlo.',
  },
};

export const receipt: typeof en.receipt = {
  title: 'Recibo',
  view: 'Ver recibo',
  viewHint: 'Toca para verlo',
  remove: 'Quitar recibo',
};

export const permissions: typeof en.permissions = {
  camera: {
    title: 'Sin acceso a la cámara',
    message: 'Permite que Leeway use la cámara en los ajustes del teléfono y vuelve a intentarlo.',
  },
  photos: {
    title: 'Sin acceso a las fotos',
    message: 'Permite que Leeway vea tus fotos en los ajustes del teléfono y vuelve a intentarlo.',
  },
  notifications: {
    title: 'Notificaciones desactivadas',
    message:
      'Permite las notificaciones de Leeway en los ajustes del teléfono para recibir avisos.',
  },
};
