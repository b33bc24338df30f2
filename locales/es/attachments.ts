import type * as en from '../en/attachments';

export const attachments: typeof en.attachments = {
  sources: { camera: 'Cámara', photos: 'Fotos', files: 'Archivos' },
  prompts: {
    document: {
      title: 'Añadir foto o PDF',
      message: 'Hasta 20 MB cada uno. Se quedan en este teléfono.',
    },
    car: {
      title: 'Añadir una foto del coche',
      message: 'Se queda en este teléfono, sin su ubicación.',
    },
    receipt: {
      title: 'Añadir un recibo',
      message: 'Una foto, sin su ubicación, o un PDF. Se queda en este teléfono.',
    },
  },
  addAsDocument: 'Añadir como documento',
  addAsReceipt: 'Añadir como recibo',
  adding: 'Añadiendo…',
  rejected_one: 'No se ha añadido el archivo',
  rejected_other: 'No se han añadido {{count}} archivos',
  rejections: {
    tooLarge: '{{name}} ocupa más de 20 MB.',
    unsupportedType: '{{name}} no es una foto ni un PDF.',
    notPhoto: '{{name}} no es una foto.',
    unreadable: '{{name}} está dañado o no se ha podido leer.',
    storageFull: '{{name}} no cabe. Libera espacio en el teléfono y vuelve a intentarlo.',
  },
};
