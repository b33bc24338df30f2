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
    notImage: '{{name}} no es una foto.',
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

export const documentEditor: typeof en.documentEditor = {
  editTitle: 'Editar documento',
  addFile: 'Añadir foto o PDF',
  fileOptional: 'Es opcional: basta con la fecha de caducidad',
  removeFile: 'Quitar el archivo {{position}}',
  kind: 'Tipo',
  expires: 'Caducidad',
  clearExpiry: 'Quitar la fecha de caducidad',
  contentRequired: 'Añade una foto o un PDF, o elige la fecha de caducidad',
  replacesExpired: 'Sustituye {{document}} que caducó el {{date}}',
  replacesValid: 'Sustituye {{document}} que caduca el {{date}}',
  expiryNeeded: 'Para sustituir {{document}} anterior, elige una caducidad posterior al {{date}}',
  alreadyReplaced: 'Se guarda como sustituido: este coche tiene otro posterior, hasta el {{date}}',
  kindNames: {
    registration: 'al permiso de circulación',
    insurance: 'al seguro',
    inspection: 'a la ITV',
    other: 'al documento',
  },
  save: 'Guardar documento',
  saved: 'Documento guardado',
  delete: 'Eliminar documento',
  deleteTitle: '¿Eliminar este documento?',
  deleteMessage: 'Se eliminarán también sus archivos y avisos. No se puede deshacer.',
  deleted: 'Documento eliminado',
};

export const viewer: typeof en.viewer = {
  title: 'Documento',
  share: 'Compartir',
  edit: 'Editar',
  renew: 'Actualizar fecha y archivos',
  validUntil: 'Hasta el {{date}}',
  wasValidUntil: 'Caducó el {{date}}',
  addedOn: 'Añadido el {{date}}',
  addReplacement: 'Añadir el nuevo',
  openCurrent: 'Ver el actual',
  photo: 'Foto {{position}}',
  position: '{{position}} de {{fileCount}}',
  previousFile: 'Archivo anterior',
  nextFile: 'Archivo siguiente',
  noFileTitle: 'Solo tiene la fecha',
  noFileMessage: 'Edítalo para añadir una foto o un PDF y llevarlo contigo.',
  deletedTitle: 'Este documento se ha eliminado',
  deletedMessage: 'Ya no está en este teléfono.',
  seeDocuments: 'Ver tus documentos',
  errors: {
    locked: {
      title: 'Este PDF está protegido',
      message: 'Tiene contraseña. Compártelo con una app que pueda abrirlo o añade una foto.',
    },
    damaged: {
      title: 'Este archivo está dañado',
      message: 'No se puede mostrar. Vuelve a añadir el original o haz otra foto.',
    },
    missing: {
      title: 'Falta este archivo',
      message: 'Ya no está en este teléfono. Vuelve a añadirlo o restaura una copia que lo tenga.',
    },
  },
};

export const recoveredPhoto: typeof en.recoveredPhoto = {
  title: 'Tu foto sigue aquí',
  message: 'El teléfono cerró Leeway mientras usabas la cámara. ¿Dónde va la foto?',
  addToDocument: 'Añadir como documento',
  addToEntry: 'Añadir como recibo',
  discardTitle: '¿Descartar la foto?',
  discardMessage: 'No se ha guardado en ningún sitio.',
};

export const reminders: typeof en.reminders = {
  title: 'Avisos',
  detail: 'Antes de que venzan papeles, contratos y revisiones',
  denied: 'Las notificaciones están desactivadas en el teléfono',
  failedTitle: 'Guardado, pero no se han podido programar sus avisos',
  failedMessage: 'Leeway volverá a intentarlo la próxima vez que lo abras.',
  document: {
    title_one: '{{document}} de {{car}} caduca mañana',
    title_other: '{{document}} de {{car}} caduca en {{count}} días',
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
