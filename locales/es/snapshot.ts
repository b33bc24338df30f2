import type * as en from '../en/snapshot';

export const snapshot: typeof en.snapshot = {
  prompts: {
    firstChoice: {
      title: 'Tus datos solo están en este teléfono',
      detail: 'Elige cómo guardar una copia',
    },
    exportReminder: {
      title: 'Seis meses sin exportar',
      detail: 'Tus últimos cambios solo están en este teléfono',
    },
  },
  question: 'Si cambias o pierdes el teléfono',
  choices: {
    snapshot: {
      label: 'Incluir en la copia del teléfono',
      detail: 'Va a tu propia cuenta de iCloud o de Google.',
      confirmation: 'Leeway guardará una copia',
    },
    export: {
      label: 'Exportaré yo los archivos',
      detail: 'Leeway te lo recuerda tras seis meses con cambios sin exportar.',
      confirmation: 'Exporta desde Ajustes cuando quieras',
    },
    none: {
      label: 'Sin copia',
      detail: 'Leeway no volverá a preguntar.',
      confirmation: 'Puedes cambiarlo en Ajustes',
    },
  },
  exportNow: 'Exportar una copia ahora',
  section: 'Teléfono nuevo o perdido',
  madeAt: 'Copia creada el {{date}}, {{time}}',
  notMade: 'Aún no hay copia',
  making: 'Creando la copia',
  current: 'No ha cambiado nada desde entonces.',
  laterChanges: 'Se renueva una vez al día. Toca para añadir ya tus últimos cambios.',
  makeNow: 'Toca para crearla ahora.',
  failedTitle: 'No se ha podido crear tu copia',
  failed: 'No se ha podido crear la copia. {{cause}}',
  omitted:
    'Para no pasar de {{maxSize}}, no incluye: {{files}}. Exporta una copia para conservar todos los archivos.',
  files: {
    document_one: '1 archivo de documento',
    document_other: '{{count}} archivos de documentos',
    receipt_one: '1 recibo',
    receipt_other: '{{count}} recibos',
    carPhoto_one: '1 foto de coche',
    carPhoto_other: '{{count}} fotos de coches',
  },
  overLimit:
    'Ocupa más de {{maxSize}}, así que Android la deja fuera de su copia. Exporta también una copia.',
  systemNotice:
    'Leeway no puede saber si el teléfono hace su copia de seguridad. Comprueba en sus ajustes que está activada. Android también necesita un bloqueo de pantalla y la versión 9 o posterior.',
  sharedSpace:
    'La otra copia de arriba ocupa parte de ese espacio. Restáurala o descártala para hacer sitio.',
  turnOff: {
    title: '¿Borrar tu copia?',
    message:
      'Sin ella, si pierdes el teléfono o se dañan tus datos, solo podrás restaurar una copia que hayas exportado.',
    failureMessage: 'Ahora mismo Leeway no puede crear otra copia, aunque vuelvas a activarla.',
    action: 'Desactivar y borrar',
  },
  found: {
    title: 'Copia del {{date}}',
    restore: 'Restaurar copia',
    reading: 'Leyendo una copia de tus datos',
    newerTitle: 'Una copia de un Leeway más reciente',
    newerDetail: 'Actualiza la app para restaurarla.',
    unreadableTitle: 'Una copia que no se puede leer',
    unreadableDetail: 'Se conserva hasta que la descartes.',
    discard: 'Descartar esta copia',
    discardMessage: 'Puede ser la única copia de esos datos, y descartarla no se puede deshacer.',
    keep: 'Conservarla',
    discarded: 'Copia descartada',
  },
  missingFiles_one:
    '1 foto o PDF no está en esta copia. Su registro se restaura sin el archivo. Si aún tienes tu teléfono anterior, es mejor exportar una copia desde él.',
  missingFiles_other:
    '{{count}} fotos o PDF no están en esta copia. Sus registros se restauran sin los archivos. Si aún tienes tu teléfono anterior, es mejor exportar una copia desde él.',
};
