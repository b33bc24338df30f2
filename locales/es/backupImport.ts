import type * as en from '../en/backupImport';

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
