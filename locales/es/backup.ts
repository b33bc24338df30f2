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
  receiptsOmitted: 'Esta copia se hizo sin los recibos.',
  missingFiles_one: 'Ya faltaba 1 foto o PDF en el teléfono, así que no está en esta copia.',
  missingFiles_other:
    'Ya faltaban {{count}} fotos o PDF en el teléfono, así que no están en esta copia.',
  failureDetail: 'Detalles: {{detail}}',
  keepData: 'Conservar mis datos',
};
