import type * as en from '../en/backupExport';

export const backupExport: typeof en.backupExport = {
  lastExport: 'Última exportación',
  never: 'Nunca',
  introduction: 'Un solo archivo lo guarda todo, también fotos, PDF, contratos y ajustes.',
  emptyTitle: 'Aún no hay nada que exportar',
  emptyMessage:
    'Cuando añadas un coche, podrás guardar su historial y sus documentos en un solo archivo.',
  contents: 'Qué incluye',
  notEncrypted: 'El archivo no lleva contraseña: guárdalo en un sitio privado.',
  start: 'Crear copia',
  yourBackup: 'Tu copia',
  ready: 'Lista',
  readyMessage: 'Comprueba que el archivo ha llegado a su destino. Si no, vuelve a compartirlo.',
  shareAgain: 'Volver a compartir',
  tipsTitle: 'Y ahora',
  tips: {
    keepElsewhere: {
      title: 'Guárdala fuera del teléfono',
      detail: 'En un ordenador o en tu nube seguirá a salvo si pierdes el teléfono.',
    },
    newPhone: {
      title: 'En un teléfono nuevo',
      detail: 'Instala Leeway, toca «Restaurar una copia» y elige este archivo.',
    },
  },
  withoutReceipts: 'Exportar sin recibos',
  failures: {
    tooLarge: {
      title: 'La copia sería demasiado grande',
      message:
        'Pasaría de {{maxSize}}, más de lo que Leeway puede restaurar. Lo que más ocupa son las fotos y los PDF: borrar documentos antiguos la reduce.',
    },
    tooManyRecords: {
      title: 'Demasiados registros para una copia',
      message:
        'Leeway puede restaurar hasta {{maxRecordCount}} registros. Exporta el historial de un coche antiguo como hoja de cálculo, elimina ese coche y vuelve a intentarlo.',
    },
    storageFull: {
      title: 'No hay espacio suficiente',
      message: 'La copia no cabe en este teléfono. Libera espacio y vuelve a intentarlo.',
    },
    invalidRecord: {
      title: 'Un registro no se puede copiar',
      message: 'Tiene un valor que Leeway no podría restaurar, así que no se ha creado el archivo.',
    },
    unexpected: {
      title: 'No se ha podido exportar',
      message: 'Vuelve a intentarlo. Si se repite, cierra Leeway y ábrelo de nuevo.',
    },
  },
};
