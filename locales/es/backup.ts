import type * as en from '../en/backup';

export const backup: typeof en.backup = {
  tasks: {
    exporting: {
      title: 'Preparando tu copia',
      message: 'No cierres Leeway. En cuanto esté lista, eliges dónde guardarla.',
    },
    checking: {
      title: 'Comprobando la copia',
      message: 'Se revisa cada registro y cada archivo. Aún no cambia nada en este teléfono.',
    },
    restoring: {
      title: 'Restaurando',
      message: 'No cierres Leeway. Tus datos actuales se conservan hasta que la copia esté entera.',
    },
  },
  summary: {
    carCount: 'Coches',
    entryCount: 'Registros',
    documentCount: 'Documentos',
    receiptCount: 'Recibos',
    latestEntryDate: 'Último registro',
  },
  counts: {
    all: '{{cars}}, {{entries}} y {{documents}}',
    cars_one: '{{number}}\u00A0coche',
    cars_other: '{{number}}\u00A0coches',
    entries_one: '{{number}}\u00A0registro',
    entries_other: '{{number}}\u00A0registros',
    documents_one: '{{number}}\u00A0documento',
    documents_other: '{{number}}\u00A0documentos',
  },
  receiptsOmitted: 'Esta copia se hizo sin las fotos de los recibos.',
  missingFiles_one: 'Ya faltaba 1 foto o PDF en el teléfono, así que no está en esta copia.',
  missingFiles_other:
    'Ya faltaban {{count}} fotos o PDF en el teléfono, así que no están en esta copia.',
  failureDetail: 'Detalles: {{detail}}',
  keepData: 'Conservar mis datos',
};

export const backupExport: typeof en.backupExport = {
  lastExport: 'Última exportación',
  never: 'Nunca',
  introduction:
    'Tus datos no se copian solos. Un solo archivo lo guarda todo, también contratos y ajustes.',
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

export const backupImport: typeof en.backupImport = {
  title: 'Recupera tus datos',
  introduction:
    'Elige un archivo ZIP exportado desde Leeway. Su nombre empieza por «Leeway-backup».',
  checkedFirst: 'Primero se comprueba',
  checkedFirstDetail: 'Un archivo dañado o incompleto nunca toca tus datos.',
  youDecide: 'Después decides tú',
  youDecideDetail: 'Ves qué contiene antes de que sustituya lo que hay en este teléfono.',
  pick: 'Elegir la copia',
  pickAgain: 'Elegir un archivo',
  backupFrom: 'Copia del',
  checked: 'Comprobada',
  checkedMessage: 'El archivo está intacto. Nada ha cambiado aún.',
  storedColumn: 'Teléfono',
  backupColumn: 'Copia',
  comparisonRow: '{{label}}: {{stored}} en este teléfono, {{backup}} en la copia',
  noEntry: 'Ninguno',
  replaceWarning: 'Al restaurar se sustituyen todos tus datos de este teléfono. No se combinan.',
  newerEntriesWarning:
    'Este teléfono tiene registros más recientes que la copia. Al restaurar se sustituyen todos tus datos, así que se perderán.',
  restore: 'Restaurar esta copia',
  confirmTitle: '¿Sustituir todos tus datos?',
  confirmMessage:
    'La copia del {{date}} sustituirá {{contents}} de este teléfono. No se puede deshacer.',
  confirm: 'Sustituir mis datos',
  restoredTitle: 'Copia restaurada',
  restoredMessage: 'Ya tienes tus coches, tu historial y tus ajustes.',
  goHome: 'Ir a Inicio',
  failures: {
    notZip: {
      title: 'No es un archivo ZIP',
      message:
        'Una copia es un solo archivo cuyo nombre acaba en .zip. Elige ese, no uno de los que contiene.',
    },
    foreignZip: {
      title: 'No es una copia de Leeway',
      message:
        'Puede que este ZIP sea de otra app. Si tu copia es un ZIP que va dentro, descomprímelo antes.',
    },
    encryptedZip: {
      title: 'Este ZIP tiene contraseña',
      message: 'Elige la copia original o vuelve a comprimirla sin contraseña.',
    },
    unsupportedZip: {
      title: 'Leeway no abre este tipo de ZIP',
      message:
        'Usa ZIP64 o una compresión poco habitual. Elige la copia original o vuelve a comprimirla con los ajustes normales.',
    },
    multipleBackups: {
      title: 'Este ZIP contiene varias copias',
      message: 'Descomprímelo, comprime solo la copia que quieres y elige ese archivo.',
    },
    corrupted: {
      title: 'Esta copia está dañada',
      message:
        'El archivo está incompleto o se ha alterado por el camino. Vuelve a descargarlo o copiarlo, o elige otra copia.',
    },
    invalidJson: {
      title: 'No se pueden leer los registros',
      message:
        'El archivo de registros se ha editado y ya no es un JSON válido en UTF-8. Elige la copia original.',
    },
    newerFormat: {
      title: 'Leeway necesita actualizarse',
      message:
        'Esta copia se hizo con una versión más reciente. Actualiza la app y vuelve a importarla.',
    },
    missingFile: {
      title: 'A esta copia le falta un archivo',
      message: 'Se ha quitado un documento o un recibo del ZIP. Elige la copia original.',
    },
    invalidRecord: {
      title: 'La copia tiene un registro no válido',
      message:
        'Un valor falta, está repetido o no se admite. Elige la copia original o exporta una nueva.',
    },
    unsafeName: {
      title: 'No es seguro abrir este ZIP',
      message:
        'El nombre de uno de sus archivos apunta fuera de la copia, algo que Leeway nunca hace. Elige la copia original.',
    },
    tooLarge: {
      title: 'El archivo es demasiado grande',
      message:
        'Una copia puede ocupar hasta {{maxSize}}, comprimida o no. Comprueba que has elegido el archivo correcto.',
    },
    tooManyRecords: {
      title: 'La copia tiene demasiados registros',
      message: 'Leeway puede restaurar hasta {{maxRecordCount}} registros. Elige otra copia.',
    },
    storageFull: {
      title: 'No hay espacio suficiente',
      message: 'La copia no cabe en este teléfono. Libera espacio y vuelve a elegir el archivo.',
    },
    unexpected: {
      title: 'No se ha podido importar',
      message: 'Vuelve a elegir el archivo. Si se repite, cierra Leeway y ábrelo de nuevo.',
    },
  },
};

export const erase: typeof en.erase = {
  title: 'Borrar todos los datos',
  confirmTitle: '¿Borrar todos los datos?',
  confirmMessage:
    'Se borrarán {{contents}} de este teléfono, con todas las fotos, los avisos y los ajustes. No se puede deshacer.',
  confirmSettingsMessage:
    'No hay coches en este teléfono. Se restablecerán los ajustes y se borrarán los archivos que queden.',
  confirm: 'Borrar todo',
  exportFirst: 'Exportar antes',
  erasing: 'Borrando',
  erased: 'Datos borrados',
  incomplete:
    'Tus registros se han borrado, pero quedan restos. Abre Leeway de nuevo y vuelve a borrar.',
};

export const privacy: typeof en.privacy = {
  overline: 'Tus datos se quedan',
  headline: 'En tu teléfono',
  introduction:
    'Leeway no tiene cuentas, servidor, anuncios ni rastreo. Nunca vemos tus coches, gastos ni documentos.',
  sections: {
    outgoing: 'Qué sale del teléfono',
    permissions: 'Solo si lo permites',
    control: 'En tus manos',
  },
  topics: {
    province: {
      title: 'Tu provincia, en España',
      detail:
        'Se envía al servicio de precios de carburantes del Ministerio, que también ve tu dirección IP, como cualquier web.',
    },
    directions: {
      title: 'La gasolinera a la que quieres ir',
      detail: 'Al pedir la ruta, tu app de mapas recibe dónde está.',
    },
    sharing: {
      title: 'Los archivos que compartes',
      detail:
        'Las copias, hojas de cálculo y documentos solo van adonde tú los envías. No llevan contraseña.',
    },
    location: {
      title: 'Ubicación',
      detail:
        'Se usa en este teléfono para buscar gasolineras cercanas. Nunca se guarda ni se envía.',
    },
    photos: {
      title: 'Cámara y fotos',
      detail: 'Leeway solo guarda las que eliges, sin el lugar donde se hicieron.',
    },
    reminders: {
      title: 'Avisos',
      detail:
        'Se programan en este teléfono. Nunca muestran notas, importes ni el número de bastidor.',
    },
    backups: {
      title: 'Sin copia en la nube',
      detail:
        'Tus datos quedan fuera de las copias de iCloud y de Google. Expórtalos para tener una.',
    },
    erasing: {
      title: 'Bórralos cuando quieras',
      detail:
        '«Borrar todos los datos», en Ajustes, lo elimina todo, salvo los archivos que ya hayas compartido.',
    },
  },
  reviewPermissions: 'Revisar permisos',
};
